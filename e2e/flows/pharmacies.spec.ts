import { expect, test } from '../fixtures';

test.use({ initialControls: { location: { permission: 'granted' } } });

test('the list is sorted by distance, and by district once location is denied', async ({
  page,
  standIn,
}) => {
  const firstPharmacy = page
    .getByLabel(/^\S+ Eczanesi, /)
    .filter({ visible: true })
    .first();
  await page.goto('/pharmacies');
  await expect(firstPharmacy).toHaveText(/Liman Eczanesi.*450 m/);

  await standIn.setControl('location', { permission: 'denied' });
  await page.reload();

  await expect(page.getByRole('button', { name: /^Konum izni kapalı/ })).toBeVisible();
  await expect(firstPharmacy).toContainText('Akçaabat');
});

test('scrolling reaches the pharmacy without a position, which sorts last', async ({ page }) => {
  await page.goto('/pharmacies');
  await page.getByText('Bugünün listesi', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(/^Harita konumu yok/)).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test.describe(() => {
  test.use({ initialControls: { pharmacies: { delayDays: 1 } } });

  test('the previous list has a warning until the source publishes the current one', async ({
    page,
    standIn,
  }) => {
    const warning = page.getByText('Bugünün listesi henüz alınamadı').filter({ visible: true });
    await page.goto('/pharmacies');
    await expect(warning).toBeVisible();

    await standIn.setControl('pharmacies', { delayDays: 0 });

    await expect(page.getByText('Bugünün listesi', { exact: true })).toBeVisible();
    await expect(warning).toBeHidden();
  });
});
