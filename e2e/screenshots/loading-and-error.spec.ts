import { captureScreen, t, test } from './fixtures';

const SCREENS = {
  home: '/',
  traffic: '/traffic',
  'route-detail': '/routes/coastal-westbound',
  cameras: '/cameras',
  'camera-player': '/cameras/degirmendere',
  'multi-view': '/multi-view',
  flights: '/flights',
  aircraft: '/aircraft',
  pharmacies: '/pharmacies',
  plateaus: '/plateaus',
  'plateau-detail': '/plateaus/zigana',
};

for (const [name, path] of Object.entries(SCREENS)) {
  test(`${name}: loading, then failed`, async ({ page, server }) => {
    server.child.kill('SIGSTOP');
    await page.goto(path);
    await captureScreen(page, `${name}-loading`, page.getByRole('progressbar'));

    await server.stop('SIGKILL');
    await captureScreen(page, `${name}-error`, page.getByText(t('common.loadError.title')));
  });
}
