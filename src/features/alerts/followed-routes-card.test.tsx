import { screen, within } from 'expo-router/testing-library';

import { pressControl, renderAlerts } from '@test/render-alerts';

import { FollowedRoutesCard } from './followed-routes-card';

it('leads to the route picker when no route is followed', async () => {
  await renderAlerts('/');

  await pressControl('button', 'Yol ekle');

  expect(screen).toHavePathname('/follow-routes');
});

it('shows the travel time of the followed routes only', async () => {
  await renderAlerts('/', { preferences: { followedRoutes: ['coastal-eastbound'] } });

  const card = screen.UNSAFE_getByType(FollowedRoutesCard);
  expect(within(card).getByRole('button', { name: /dakika/ })).toHaveAccessibleName(
    /^Sahil Yolu, Rize yönü, 10 dakika/,
  );
});
