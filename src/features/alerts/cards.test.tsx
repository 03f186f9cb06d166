import { renderRouter, screen } from 'expo-router/testing-library';

import { Providers } from '@/providers';
import { useAlertPreferencesStore } from '@/stores/alert-preferences';
import { useEntitlementStore } from '@/stores/entitlement';
import { buildList } from '@test/builders/list';
import { buildOppositeRoute, buildRoute } from '@test/builders/route';
import { installFakeServer } from '@test/fakes/server';
import { pressControl, settleApp } from '@test/render-alerts';
import { createFakeServices } from '@test/render-app';

import { FollowedRoutesCard } from './followed-routes-card';
import { SnowAlertToggle } from './snow-alert-toggle';

async function renderCard(card) {
  installFakeServer({ 'GET /routes': buildList([buildRoute(), buildOppositeRoute()]) });
  const services = createFakeServices();
  renderRouter(
    { index: () => card, premium: () => null, 'follow-routes': () => null },
    { wrapper: ({ children }) => <Providers services={services}>{children}</Providers> },
  );
  await settleApp();
}

describe('FollowedRoutesCard', () => {
  it('leads to the route picker when no route is followed', async () => {
    await renderCard(<FollowedRoutesCard />);

    await pressControl('button', 'Yol ekle');

    expect(screen).toHavePathname('/follow-routes');
  });

  it('shows the travel time of the followed routes only', async () => {
    useAlertPreferencesStore.setState({ followedRoutes: ['coastal-eastbound'] });

    await renderCard(<FollowedRoutesCard />);

    expect(screen.getByRole('button', { name: /^Sahil Yolu/ })).toHaveAccessibleName(
      /Rize yönü, 10 dakika/,
    );
  });
});

describe('SnowAlertToggle', () => {
  it('stores the plateau for a premium user', async () => {
    useEntitlementStore.setState({ premium: true, checkedAt: new Date().toISOString() });
    await renderCard(<SnowAlertToggle plateauId="zigana" />);

    await pressControl('switch', /^Kar bildirimi/);

    expect(useAlertPreferencesStore.getState().snowAlertPlateaus).toEqual(['zigana']);
  });

  it('opens the paywall for a free user', async () => {
    await renderCard(<SnowAlertToggle plateauId="zigana" />);

    await pressControl('button', /^Kar bildirimi/);

    expect(screen).toHavePathnameWithParams('/premium?benefit=plateaus');
  });
});
