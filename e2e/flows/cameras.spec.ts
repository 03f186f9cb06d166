import { expect, test } from '../fixtures';
import { seedPremium } from '../seed-premium';
import { seedStore } from '../seed-store';
import { waitUntilCached } from '../wait-until-cached';

/** Longer than a clip, so that playback has to cross a discontinuity. */
const MIN_ADVANCE_SECONDS = 9;
/** Allows for one stall on a busy machine, after which a new player starts again. */
const PLAYBACK_TIMEOUT_MS = 70_000;

function getPositions(page) {
  return page.locator('video').evaluateAll((videos) => videos.map((video) => video.currentTime));
}

function getMutedStates(page) {
  return page.locator('video').evaluateAll((videos) => videos.map((video) => video.muted));
}

function getTiles(page, rowName) {
  return page.getByRole('group', { name: rowName }).getByRole('button', { name: /Yayında$/ });
}

test('four streams advance, and only the chosen one has sound', async ({ page }) => {
  await seedPremium(page);
  await page.goto('/multi-view');
  for (const name of ['Meydan', 'Uzungöl', 'Ganita', 'Boztepe']) {
    await page.getByRole('button', { name: /^Kamera ekle/ }).click();
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('button', { name: `${name},` }).click();
  }
  await expect(page.locator('video')).toHaveCount(4);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const startPositions = await getPositions(page);

  await page.getByLabel('Ganita kamerasının sesini aç').click();

  await expect.poll(() => getMutedStates(page)).toEqual([true, true, false, true]);
  await expect
    .poll(
      async () => {
        const positions = await getPositions(page);
        return Math.min(...startPositions.map((start, index) => positions[index] - start));
      },
      { timeout: PLAYBACK_TIMEOUT_MS },
    )
    .toBeGreaterThan(MIN_ADVANCE_SECONDS);
});

test('watching a camera raises its count and its rank on Home', async ({ page }) => {
  await page.goto('/');
  const tiles = getTiles(page, 'En çok izlenenler');

  await tiles.filter({ hasText: 'Uzungöl' }).click();
  await waitUntilCached(page, '"viewCount":1');
  await page.goBack();

  await expect(tiles.first()).toHaveAccessibleName('Uzungöl, 1 izlenme, Yayında');
  await expect(page.locator('video')).toHaveCount(0);
});

test('an unavailable stream plays by itself when its camera returns', async ({ page, standIn }) => {
  await page.goto('/cameras/tonya');
  await expect(page.getByText('Yayına ulaşılamıyor')).toBeVisible();

  await standIn.setControl('cameras/tonya', { mode: 'online' });

  await expect(page.getByRole('button', { name: 'Tam ekran' })).toBeEnabled();
});

test('dragging a favourite reorders the row on Home', async ({ page }) => {
  await seedStore(page, 'camera-preferences', { favourites: ['meydan', 'ganita', 'of'] });
  await page.goto('/');
  await page.getByRole('button', { name: 'Düzenle' }).click();

  await page.getByTestId('drag-handle-of').hover();
  const { x, y } = await page.getByTestId('drag-handle-meydan').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y, { steps: 10 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Kapat' }).click();

  await expect(getTiles(page, 'Favori kameralarım')).toContainText(['Of', 'Meydan', 'Ganita']);
});
