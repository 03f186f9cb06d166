import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createFakePush } from '@test/fakes/push';
import { renderAlerts } from '@test/render-alerts';

const ROUTE_URL = 'yoroz://routes/coastal-westbound';

it('opens the route of a tapped alert', async () => {
  const { push } = await renderAlerts('/routes/tanjant-westbound');

  await push.tapPush(ROUTE_URL);

  expect(screen).toHavePathname('/routes/coastal-westbound');
});

it('returns to the existing tabs for a tapped summary', async () => {
  const { push } = await renderAlerts('/');
  await act(async () => router.push('/alerts'));

  await push.tapPush('yoroz://traffic');

  expect(screen).toHavePathname('/traffic');
  expect(router.canDismiss()).toBe(false);
});

it('opens the screen of the push that launched the app once, above Home', async () => {
  await renderAlerts('/', { push: createFakePush({ launchUrl: ROUTE_URL }) });
  expect(screen).toHavePathname('/routes/coastal-westbound');

  await act(async () => router.back());

  expect(screen).toHavePathname('/');
});

it('ignores a link that is not an app link', async () => {
  const { push } = await renderAlerts('/alerts');

  await push.tapPush('https://example.test/routes/coastal-westbound');

  expect(screen).toHavePathname('/alerts');
});
