import { seedPremium } from '../seed-premium';
import { seedStore } from '../seed-store';
import { captureScreen, t, test } from './fixtures';

const FAVOURITES = ['degirmendere', 'ganita', 'meydan'];

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getLivePill(page) {
  return page.getByText(t('cameras.status.live'), { exact: true });
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('first launch', async ({ page }) => {
  await page.goto('/');
  await getLivePill(page).first().waitFor();
  await scrollToHeading(page, t('cameras.mostWatched'));
  await captureScreen(page, 'home-cameras-first-launch', getLivePill(page));

  await getButton(page, t('cameras.all')).click();
  await captureScreen(page, 'cameras-first-launch', getLivePill(page));

  await getButton(page, t('cameras.multiView.open')).click();
  await captureScreen(page, 'multi-view-empty', page.getByText(t('cameras.multiView.emptyTitle')));
});

test('favourites', async ({ page }) => {
  await seedStore(page, 'camera-preferences', { favourites: FAVOURITES });
  await page.goto('/');
  await getLivePill(page).first().waitFor();
  await scrollToHeading(page, t('cameras.mostWatched'));
  await captureScreen(page, 'home-cameras', getLivePill(page));

  await getButton(page, t('cameras.favourites.edit')).click();
  await captureScreen(page, 'favourite-cameras', page.getByText(t('cameras.favourites.editHint')));
});

test('cameras: grid, category, search and stale', async ({ page, server }) => {
  await seedStore(page, 'camera-preferences', { favourites: FAVOURITES });
  await page.goto('/cameras');
  await captureScreen(page, 'cameras', getLivePill(page));

  await page.getByRole('radio', { name: t('cameras.category.district') }).click();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'cameras-districts', page.getByText(t('cameras.status.offline')));

  await getButton(page, t('cameras.search.open')).click();
  await page.getByRole('searchbox').fill('an');
  await captureScreen(page, 'cameras-search', page.getByText('Oyuncakistan'));

  await page.getByRole('searchbox').fill('rize');
  await captureScreen(page, 'cameras-no-results', page.getByText(t('cameras.search.emptyTitle')));

  await server.stop();
  await page.reload();
  await captureScreen(page, 'cameras-stale', page.getByText(t('common.freshness.unreachable')));
});

test('player: playing, then on the map', async ({ page }) => {
  await seedStore(page, 'camera-preferences', { favourites: FAVOURITES });
  await page.goto('/cameras/degirmendere');
  const fullscreenButton = page.getByRole('button', {
    name: t('cameras.player.fullscreen'),
    disabled: false,
  });
  await captureScreen(page, 'camera-player', fullscreenButton);

  await getButton(page, t('cameras.player.showOnMap')).click();
  await captureScreen(page, 'traffic-camera', page.getByText(t('traffic.selection.title')));
});

test('traffic: camera layer', async ({ page }) => {
  await page.goto('/traffic');
  await page.getByRole('checkbox', { name: t('cameras.title') }).click();
  await captureScreen(
    page,
    'traffic-camera-layer',
    page.getByText(t('routes.delay', { minutes: 8 })),
  );
});

test('player: retrying, unavailable and page only', async ({ page }) => {
  await page.goto('/cameras/tonya');
  const lastRetryText = t('cameras.player.retrying', { retryCount: 3, maxRetryCount: 3 });
  await captureScreen(page, 'camera-player-retrying', page.getByText(lastRetryText));
  await captureScreen(
    page,
    'camera-player-unavailable',
    page.getByText(t('cameras.player.unavailableTitle')),
  );

  await page.goto('/cameras/salpazari');
  await captureScreen(
    page,
    'camera-player-page-only',
    getButton(page, t('cameras.player.openPage')),
  );
});

test('multi-view: free limit', async ({ page }) => {
  await seedStore(page, 'camera-preferences', { multiViewIds: ['uzungol', 'ganita'] });
  await page.goto('/multi-view');
  await page.waitForResponse('**/views');
  await captureScreen(page, 'multi-view-free', page.locator('video'));
});

test('multi-view: premium and the picker', async ({ page }) => {
  await seedPremium(page);
  await seedStore(page, 'camera-preferences', {
    favourites: FAVOURITES,
    multiViewIds: ['uzungol', 'ganita', 'tonya'],
  });
  await page.goto('/multi-view');
  await captureScreen(page, 'multi-view', page.getByText(t('cameras.player.unavailableTitle')));

  await page.getByRole('button', { name: t('cameras.multiView.add') }).click();
  await captureScreen(page, 'camera-picker', page.getByRole('searchbox'));
});
