import { seedPremium } from '../seed-premium';
import { seedStore } from '../seed-store';
import { captureScreen, t, test } from './fixtures';

const TWO_ROUTE_IDS = ['coastal-westbound', 'degirmendere-airport-bound'];
const PREMIUM_PREFERENCES = {
  followedRoutes: [...TWO_ROUTE_IDS, 'tanjant-eastbound'],
  morningSummary: '07:30',
  snowAlertPlateaus: ['zigana', 'kadirga'],
  reminders: [
    { id: 'work', time: '07:45', days: [1, 2, 3, 4, 5], routeId: 'coastal-westbound' },
    { id: 'school', time: '16:10', days: [2, 4], routeId: 'tanjant-eastbound' },
  ],
};

async function openAlertSettings(page, preferences) {
  await seedStore(page, 'alert-preferences', preferences);
  await page.goto('/alerts');
}

async function captureScreenEnd(page, name) {
  const footnote = page.getByText(t('alerts.timeZoneNote'));
  await footnote.scrollIntoViewIfNeeded();
  await captureScreen(page, name, footnote);
}

test.describe(() => {
  // The failing gateway keeps a recorded push from covering the screen.
  test.use({ initialControls: { push: { permission: 'granted', gateway: 'fail' } } });

  test('alerts: free, with the time picker and the route picker', async ({ page }) => {
    await openAlertSettings(page, { followedRoutes: TWO_ROUTE_IDS });
    await captureScreen(page, 'alerts', page.getByText('Sahil Yolu'));

    await page.getByText('23:00').click();
    await captureScreen(page, 'alerts-time-picker', page.getByText(t('common.actions.cancel')));

    await page.getByText(t('common.actions.cancel')).click();
    await page.getByText(t('alerts.routes.add')).click();
    await captureScreen(page, 'alerts-route-picker', page.getByText('Akçaabat Yolu'));
  });

  test('alerts: premium, with the reminder editor', async ({ page }) => {
    await seedPremium(page);
    await openAlertSettings(page, PREMIUM_PREFERENCES);
    await page.getByRole('switch', { name: /^Tanjant/ }).waitFor();
    await captureScreenEnd(page, 'alerts-premium');

    await page.getByText(/^07:45/).click();
    await captureScreen(page, 'alerts-reminder', page.getByText('Akçaabat Yolu'));
  });

  test('alerts: loading, then unreachable', async ({ page, server }) => {
    server.child.kill('SIGSTOP');
    await openAlertSettings(page, { followedRoutes: TWO_ROUTE_IDS });
    await captureScreen(page, 'alerts-loading', page.getByRole('progressbar'));

    await server.stop('SIGKILL');
    await captureScreen(page, 'alerts-error', page.getByText(t('alerts.sync.title')));
  });
});

test('alerts: empty, with an invalid new reminder', async ({ page }) => {
  await seedPremium(page);
  await page.goto('/alerts');
  await captureScreen(page, 'alerts-empty', page.getByText(t('alerts.routes.emptyTitle')));
  await captureScreenEnd(page, 'alerts-empty-premium');

  await page.getByText(t('alerts.reminders.add')).click();
  await page.getByRole('button', { name: t('alerts.reminders.save') }).click();
  await captureScreen(
    page,
    'alerts-reminder-invalid',
    page.getByText(t('alerts.reminders.routeRequired')),
  );
});

test('alerts: denied, with a paused route', async ({ page, standIn }) => {
  await standIn.setControl('push', { permission: 'denied' });
  await openAlertSettings(page, PREMIUM_PREFERENCES);
  await captureScreen(page, 'alerts-denied-paused', page.getByText('Tanjant'));
});

test('alerts: the permission prompt, then a recorded push', async ({ page }) => {
  await seedStore(page, 'alert-preferences', { hasQuietHours: false });
  await page.goto('/routes/coastal-westbound');
  await page.getByText(t('alerts.follow.title')).click();
  await captureScreen(page, 'alerts-permission', page.getByText(t('alerts.permission.reason')));

  await page.getByText(t('alerts.permission.postpone')).click();
  const banner = page.getByText(t('alerts.permission.hint'));
  await captureScreen(page, 'alerts-permission-postponed', banner);

  await banner.click();
  // The stand-in's next measurement, within 30 seconds, triggers the alert.
  const push = page.getByRole('alert').getByText(/^Sahil Yolu/);
  await push.waitFor({ timeout: 60_000 });
  await captureScreen(page, 'alerts-recorded-push', push);
});
