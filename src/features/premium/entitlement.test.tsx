import { act, screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '@/lib/time';
import { START_TIME } from '@test/clock';
import { createFakeBilling } from '@test/fakes/billing';
import { pressButton } from '@test/press-button';
import { renderApp, terminateApp } from '@test/render-app';

function launchApp(billing) {
  return renderApp('/premium', { services: { billing } });
}

function isPremiumShown() {
  return screen.queryByRole('button', { name: 'Devam et' }) !== null;
}

async function cachePremiumEntitlement() {
  await launchApp(createFakeBilling({ isPremium: true }));
  await terminateApp();
}

it('grants Premium at launch when the store reports a subscription', async () => {
  await launchApp(createFakeBilling({ isPremium: true }));

  expect(isPremiumShown()).toBe(true);
});

it('ends a cached Premium at launch when the subscription has expired', async () => {
  await cachePremiumEntitlement();

  await launchApp(createFakeBilling({ subscription: 'expired' }));

  expect(isPremiumShown()).toBe(false);
});

it('trusts the cached entitlement for 7 days when the check fails', async () => {
  await cachePremiumEntitlement();
  jest.setSystemTime(START_TIME + 7 * DAY_MS);

  await launchApp(createFakeBilling({ storeMode: 'fail' }));

  expect(isPremiumShown()).toBe(true);
});

it('stops trusting the cached entitlement after 7 days', async () => {
  await cachePremiumEntitlement();
  jest.setSystemTime(START_TIME + 7 * DAY_MS + MINUTE_MS);

  await launchApp(createFakeBilling({ storeMode: 'fail' }));

  expect(isPremiumShown()).toBe(false);
});

it('ends Premium when the store reports a refund while the app is open', async () => {
  const billing = createFakeBilling({ isPremium: true });
  await launchApp(billing);

  billing.state.subscription = 'expired';
  await act(async () => billing.emitEntitlementChange());

  expect(isPremiumShown()).toBe(false);
});

it('keeps a purchase when an earlier check answers after it', async () => {
  const billing = createFakeBilling();
  let resolveCheck;
  billing.entitlement = () => new Promise((resolve) => (resolveCheck = resolve));
  await launchApp(billing);
  await pressButton('Premium’a geç');

  await act(async () => resolveCheck({ premium: false, expiresAt: null }));

  expect(isPremiumShown()).toBe(true);
});
