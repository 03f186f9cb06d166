import { expect, test } from '../fixtures';

const ROUTE_PATH = '/routes/coastal-westbound';

function getChart(page) {
  return page.getByLabel('Bugünkü yolculuk süreleri');
}

test('a purchase unlocks the chart and survives a reload', async ({ page }) => {
  await page.goto(ROUTE_PATH);
  await page.getByRole('button', { name: 'Grafiği Premium ile aç' }).click();
  await page.getByRole('button', { name: 'Premium’a geç' }).click();
  await page.getByRole('button', { name: 'Devam et' }).click();
  await expect(getChart(page)).toBeVisible();

  // Without the cached entitlement, only the launch check can unlock the chart.
  await page.evaluate(() => localStorage.removeItem('yoroz.entitlement'));
  await page.reload();

  await expect(getChart(page)).toBeVisible();
});

test('a pending purchase completes when the control page approves it', async ({
  page,
  context,
  standIn,
}) => {
  const controlPage = await context.newPage();
  await controlPage.goto(standIn.url);
  await controlPage.getByLabel('purchaseOutcome').selectOption('pending');
  await page.goto('/premium');
  await page.getByRole('button', { name: 'Premium’a geç' }).click();
  await expect(page.getByText('Ödeme onay bekliyor')).toBeVisible();

  await controlPage.getByLabel('subscription').selectOption('active');

  await expect(page.getByText('Premium aboneliğiniz etkin')).toBeVisible();
});
