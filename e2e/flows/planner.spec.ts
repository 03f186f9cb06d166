import { expect, test } from '../fixtures';

const TANJANT_START = { lat: 40.99629, lng: 39.677 };

test.use({ initialControls: { location: { permission: 'granted', position: TANJANT_START } } });

test('the plan switches from the coastal road to Tanjant when the coast jams', async ({
  page,
  standIn,
}) => {
  await page.goto('/planner');
  await page.getByRole('button', { name: 'Varış: Nereye?' }).click();
  await page.getByRole('searchbox').fill('degirmendere');
  await page.getByRole('button', { name: 'Değirmendere', exact: true }).click();
  const legs = page.getByRole('group', { name: 'Güzergâh' }).getByRole('button');
  await expect(legs).toHaveText([/^Sahil Yolu/]);
  // A trial click fails when the sheet has collapsed behind its footer.
  await legs.click({ trial: true });

  await standIn.setControl('routes/coastal-eastbound', { ratio: 3 });

  await expect(legs).toHaveText([/^Tanjant.*12 dk/]);
  await expect(page.getByLabel(/^12 dakika, 6,5 km.*Normalden 3 dk uzun$/)).toBeVisible();
});
