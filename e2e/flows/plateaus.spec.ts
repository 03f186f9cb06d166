import { expect, test } from '../fixtures';
import { seedPremium } from '../seed-premium';

test('a plateau gains the chains badge when it snows at −1 °C', async ({ page, standIn }) => {
  await page.goto('/plateaus');
  const row = page.getByRole('button', { name: /^Erikbeli/ });
  await expect(row).toContainText('10 km/sa');
  await expect(row).not.toContainText('Zincir gerekebilir');

  await standIn.setControl('weather/erikbeli', { tempC: -1, condition: 'snow' });

  await expect(row).toContainText('Zincir gerekebilir');
});

test('a premium user opens a plateau and sees its snow depth and four days', async ({ page }) => {
  await seedPremium(page);
  await page.goto('/plateaus');

  await page.getByRole('button', { name: /^Zigana.*zincir/ }).click();

  await expect(page.getByText('42 cm')).toBeVisible();
  await expect(page.getByLabel(/en düşük/).filter({ visible: true })).toHaveCount(4);
});
