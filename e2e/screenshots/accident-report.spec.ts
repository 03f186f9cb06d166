import { captureScreen, t, test } from './fixtures';

const getButton = (page, key) => page.getByRole('button', { name: t(key), exact: true });

async function submitAndCapture(page, status) {
  await getButton(page, 'incidents.report.send').click();
  await captureScreen(
    page,
    `report-${status}`,
    page.getByText(t(`incidents.outcome.${status}.title`)),
  );
}

async function openConfirmation(page) {
  await page.goto('/traffic');
  await getButton(page, 'incidents.report.action').click();
  await getButton(page, 'incidents.report.send').waitFor();
}

test('report: confirmation, sent, pending on the map, rate limited', async ({ page }) => {
  await openConfirmation(page);
  await captureScreen(page, 'report-confirmation', getButton(page, 'incidents.report.send'));
  await submitAndCapture(page, 'sent');

  await getButton(page, 'incidents.report.done').click();
  await page.getByLabel(t('incidents.status.pending')).click();
  await captureScreen(page, 'report-pending', page.getByText(t('traffic.selection.title')));

  await openConfirmation(page);
  await submitAndCapture(page, 'rate-limited');
});

test('report: outside the province', async ({ page, standIn }) => {
  await standIn.setControl('location', { position: { lat: 39.93, lng: 32.86 } });
  await openConfirmation(page);
  await submitAndCapture(page, 'outside-province');
});

test('report: offline', async ({ page, context }) => {
  await openConfirmation(page);
  await context.setOffline(true);
  await submitAndCapture(page, 'offline');
});

test('report: server unreachable', async ({ page, server }) => {
  await openConfirmation(page);
  await server.stop();
  await submitAndCapture(page, 'failed');
});

test('report: location denied', async ({ page, standIn }) => {
  await standIn.setControl('location', { permission: 'denied' });
  await page.goto('/traffic');
  await captureScreen(page, 'report-denied', getButton(page, 'incidents.report.locationDenied'));
});
