import { DAY_MS, MINUTE_MS } from '@/lib/time';

import { expect } from '../fixtures';
import { captureScreen, t, test } from './fixtures';

const GRANTED = { permission: 'granted' };
const NEAREST_DISTANCE = t('common.units.metres', { value: 450 });

/** The stand-in's controls for each state, and a text that only this state shows. */
const STATES = {
  pharmacies: [{ location: GRANTED }, NEAREST_DISTANCE],
  'pharmacies-not-asked': [{}, t('pharmacies.location.request')],
  'pharmacies-denied': [
    { location: { permission: 'denied' } },
    t('pharmacies.location.denied.title'),
  ],
  'pharmacies-no-fix': [
    { location: { ...GRANTED, position: null } },
    t('pharmacies.location.unavailable.title'),
  ],
  'pharmacies-outdated': [
    { location: GRANTED, pharmacies: { delayDays: 1 } },
    t('pharmacies.outdated.title'),
  ],
  'pharmacies-empty': [{ 'feeds/pharmacy': { mode: 'empty' } }, t('pharmacies.empty.title')],
};

async function captureScrolledTo(page, name, text) {
  const locator = page.getByText(text).filter({ visible: true });
  // The virtualised list mounts a card only near the viewport.
  await page.mouse.move(160, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 800);
    await expect(locator).toBeAttached({ timeout: 500 });
  }).toPass();
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name, locator);
}

/** Moves the stand-in's early end to `offsetMs` after the start of the duty day. */
function setEarlyDutyEnd(page, server, offsetMs) {
  return page.route(`${server.url}/pharmacies`, async (route) => {
    const response = await route.fetch();
    const list = await response.json();
    const dutyEndsAt = new Date(Date.parse(`${list.dutyDate}T08:00:00+03:00`) + offsetMs);
    const items = list.items.map((pharmacy) =>
      pharmacy.name === 'Martı Eczanesi' ? { ...pharmacy, dutyEndsAt } : pharmacy,
    );
    await route.fulfill({ response, json: { ...list, items } });
  });
}

for (const [name, [initialControls, readyText]] of Object.entries(STATES)) {
  test.describe(() => {
    test.use({ initialControls });

    test(name, async ({ page }) => {
      await page.goto('/pharmacies');
      await captureScreen(page, name, page.getByText(readyText));
    });
  });
}

test.describe(() => {
  test.use({ initialControls: { location: GRANTED } });

  test('pharmacies: missing fields, an ended duty, then unreachable', async ({ page, server }) => {
    await setEarlyDutyEnd(page, server, DAY_MS - MINUTE_MS);
    await page.goto('/pharmacies');
    await page.getByText(NEAREST_DISTANCE).filter({ visible: true }).waitFor();
    await captureScrolledTo(page, 'pharmacies-early-end-no-phone', t('pharmacies.call.noNumber'));

    await setEarlyDutyEnd(page, server, 0);
    await page.reload();
    await captureScrolledTo(
      page,
      'pharmacies-ended',
      t('pharmacies.duty.ended', { time: '08:00' }),
    );

    await page.unrouteAll({ behavior: 'wait' });
    await server.stop();
    await page.reload();
    await captureScreen(
      page,
      'pharmacies-stale',
      page.getByText(t('common.freshness.unreachable')),
    );
  });
});
