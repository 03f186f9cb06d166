import { expect, test } from '../fixtures';

test('a late estimate from the source is shown as a delay', async ({ page }) => {
  await page.goto('/flights');

  await expect(page.getByText(/\d+ dk rötar/).first()).toBeVisible();
});

test('a selected aircraft moves without a touch', async ({ page }) => {
  await page.goto('/flights');
  await page.getByRole('button', { name: 'Canlı harita' }).click();
  await page.getByRole('button', { name: /^TCHLK, irtifa 450 m/ }).click();
  await expect(page.getByRole('heading', { name: 'TCHLK' })).toBeVisible();
  const marker = page.getByRole('button', { name: 'TCHLK', exact: true });
  const getMarkerBox = () => marker.boundingBox();
  // The first movement can be the map's, which reframes for the selection.
  const selectionBox = await getMarkerBox();
  await expect.poll(getMarkerBox).not.toEqual(selectionBox);

  const initialBox = await getMarkerBox();

  await expect.poll(getMarkerBox).not.toEqual(initialBox);
});
