import { expect, test } from '../fixtures';

const FREE_COLOR = '#22c55e';
const JAMMED_COLOR = '#ef3348';

function getRouteRows(page) {
  return page.getByRole('group', { name: 'Ana yollar' }).getByRole('button');
}

test('a new ratio changes the row and the line without a touch', async ({ page, standIn }) => {
  await page.goto('/traffic');
  const line = page.locator('.line-kanuni-eastbound');
  await expect(line).toHaveAttribute('stroke', FREE_COLOR);
  await expect(getRouteRows(page).first()).toContainText('Sahil Yolu');

  await standIn.setControl('routes/kanuni-eastbound', { ratio: 3 });

  await expect(getRouteRows(page).first()).toHaveText(
    /Kanuni Bulvarı.*Çukurçayır yönü.*Kilit.*33 dk.*\+22 dk/,
  );
  await expect(line).toHaveAttribute('stroke', JAMMED_COLOR);
});

test('the last snapshot is shown as stale after a restart without the server', async ({
  page,
  server,
}) => {
  await page.goto('/traffic');
  await page.waitForFunction(() =>
    localStorage.getItem('yoroz.query-cache')?.includes('"currentMin":18'),
  );

  await server.stop();
  await page.reload();

  await expect(page.getByText('Sunucuya ulaşılamıyor')).toBeVisible();
  await expect(page.getByText(/^Güncel değil/)).toBeVisible();
  await expect(getRouteRows(page).first()).toContainText('18 dk');
});

test('a row opens the route with the incidents of its road', async ({ page }) => {
  await page.goto('/traffic');

  await getRouteRows(page).filter({ hasText: '18 dk' }).click();

  await expect(page.getByText('Yoğun · +8 dk')).toBeVisible();
  await expect(page.getByText('Yol çalışması · Moloz')).toBeVisible();
});
