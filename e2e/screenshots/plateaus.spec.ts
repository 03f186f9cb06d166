import { seedPremium } from '../seed-premium';
import { captureScreen, t, test } from './fixtures';

const SCREENS = { plateaus: '/plateaus', 'plateau-detail': '/plateaus/zigana' };

function getZiganaWind(page) {
  return page.getByText(t('plateaus.units.speed', { value: 24 }));
}

for (const [name, path] of Object.entries(SCREENS)) {
  test(`${name}: live, then unreachable`, async ({ page, server }) => {
    await seedPremium(page);
    await page.goto(path);
    await captureScreen(page, name, getZiganaWind(page));

    await page.waitForFunction(() =>
      localStorage.getItem('yoroz.query-cache')?.includes('snow_chains'),
    );
    await server.stop();
    await page.reload();
    await captureScreen(page, `${name}-stale`, page.getByText(t('common.freshness.unreachable')));
  });

  test.describe(() => {
    test.use({ initialControls: { 'feeds/weather': { mode: 'empty' } } });

    test(`${name}: no readings`, async ({ page }) => {
      await page.goto(path);
      await captureScreen(page, `${name}-no-data`, page.getByText(t('plateaus.noData.title')));
    });
  });
}

test('plateaus: the end of the list by altitude, for a free user', async ({ page }) => {
  await page.goto('/plateaus');
  await getZiganaWind(page).waitFor();
  await page.getByRole('radio', { name: t('plateaus.sort.altitude') }).click();
  await page.mouse.wheel(0, 3000);
  await captureScreen(page, 'plateaus-scrolled', getZiganaWind(page));
});

test('plateau-detail: locked, with two warnings and with none', async ({ page }) => {
  const unlockButton = page.getByText(t('plateaus.forecast.unlock'));
  await page.goto('/plateaus/uzungol');
  await captureScreen(page, 'plateau-detail-locked', unlockButton);

  await unlockButton.hover();
  await page.mouse.wheel(0, 3000);
  await captureScreen(page, 'plateau-detail-scrolled', unlockButton);

  await page.goto('/plateaus/hackali-baba');
  await captureScreen(page, 'plateau-detail-no-warning', page.getByText(t('plateaus.noWarning')));
});
