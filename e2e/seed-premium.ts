import { seedStore } from './seed-store';

/** Makes the user a subscriber from the first frame, whatever the stand-in's billing control says. */
export async function seedPremium(page) {
  await seedStore(page, 'entitlement', { premium: true, checkedAt: new Date().toISOString() });
  await page.route('**/controls/billing', (route) =>
    route.fulfill({ json: { subscription: 'active' } }),
  );
}
