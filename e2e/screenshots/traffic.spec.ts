import { seedPremium } from '../seed-premium';
import { captureScreen, t, test } from './fixtures';

const SCREENS = { home: '/', traffic: '/traffic', 'route-detail': '/routes/coastal-westbound' };

function getWorstDelay(page) {
  return page.getByText(t('routes.delay', { minutes: 8 }));
}

for (const [name, path] of Object.entries(SCREENS)) {
  test(`${name}: live, then unreachable`, async ({ page, server }) => {
    await seedPremium(page);
    await page.goto(path);
    await getWorstDelay(page).last().waitFor();
    await page.waitForFunction(() =>
      localStorage.getItem('yoroz.query-cache')?.includes('"currentMin":18'),
    );
    await captureScreen(page, name, getWorstDelay(page));

    await server.stop();
    await page.reload();
    await captureScreen(page, `${name}-stale`, page.getByText(t('common.freshness.unreachable')));
  });

  test.describe(() => {
    test.use({ initialControls: { 'feeds/traffic': { mode: 'empty' } } });

    test(`${name}: no readings`, async ({ page }) => {
      await seedPremium(page);
      await page.goto(path);
      await captureScreen(page, `${name}-no-data`, page.getByText(t('routes.level.unknown')));
    });
  });
}

test('traffic: selection, all roads and the expanded list', async ({ page }) => {
  await page.goto('/traffic');
  await page
    .getByRole('region')
    .getByText(t('common.units.minutes', { value: 18 }))
    .click();
  await captureScreen(page, 'traffic-selection', page.getByText(t('traffic.selection.title')));

  await page.getByLabel(t('traffic.selection.clear')).click();
  await page.getByLabel(t('traffic.fitAll')).click();
  await captureScreen(page, 'traffic-all-roads', getWorstDelay(page));

  await page.getByLabel(t('common.resizeSheet')).click();
  await captureScreen(page, 'traffic-expanded', getWorstDelay(page));
});
