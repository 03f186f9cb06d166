import { seedStore } from '../seed-store';
import { captureScreen, t, test } from './fixtures';

test.use({ initialControls: { location: { permission: 'granted' } } });

test('home of a returning user, top to bottom', async ({ page }) => {
  await seedStore(page, 'camera-preferences', {
    favourites: ['degirmendere', 'ganita', 'uzungol'],
  });
  await seedStore(page, 'alert-preferences', { followedRoutes: ['coastal-westbound'] });
  await page.goto('/');
  await page.getByText('Ganita').first().waitFor();
  await captureScreen(page, 'home-returning', page.getByText(t('routes.delay', { minutes: 8 })));

  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 580);
  await captureScreen(page, 'home-scrolled', page.getByText('Ganita'));

  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'home-end', page.getByText('Ganita'));
});

test.describe(() => {
  // Playwright's fake `Date` cannot be subclassed, so `UTCDate` reads the browser's zone.
  test.use({ timezoneId: 'UTC' });

  test('home: each illustration', async ({ page }) => {
    const times = { morning: '08:00', day: '13:00', evening: '18:00', night: '23:00' };
    for (const [name, time] of Object.entries(times)) {
      // On a past date the server's data has an age of zero, so it stays live.
      await page.clock.setSystemTime(`2025-01-10T${time}:00+03:00`);
      await page.goto('/');
      await captureScreen(page, `home-${name}`, page.getByText(t('home.status.heavy')));
    }
  });
});
