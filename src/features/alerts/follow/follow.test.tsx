import * as Haptics from 'expo-haptics';
import { screen } from 'expo-router/testing-library';

import { useAlertPreferencesStore } from '@/stores/alert-preferences';
import { ALL_ROUTE_IDS, pressControl, renderAlerts } from '@test/render-alerts';

const FOLLOW_LABEL = /^Bu yolu takip et/;
const TWO_ROUTE_IDS = ALL_ROUTE_IDS.slice(0, 2);

it('sends a followed route with the push token and the default settings', async () => {
  const { getSentSettings } = await renderAlerts('/routes/coastal-westbound');

  await pressControl('switch', FOLLOW_LABEL);

  expect(getSentSettings()).toEqual({
    followedRoutes: ['coastal-westbound'],
    sensitivity: 'medium',
    quietStart: '23:00',
    quietEnd: '07:00',
    morningSummary: null,
    eveningSummary: null,
    snowAlertPlateaus: [],
    reminders: [],
    pushToken: 'push-token',
    locale: 'tr',
    entitlement: { premium: false, expiresAt: null },
  });
});

it('gives haptic feedback for a follow', async () => {
  await renderAlerts('/routes/coastal-westbound');

  await pressControl('switch', FOLLOW_LABEL);

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

it('follows each direction separately', async () => {
  await renderAlerts('/routes/coastal-westbound');
  await pressControl('switch', FOLLOW_LABEL);

  await pressControl('radio', 'Rize yönü');

  expect(screen.getByRole('switch', { name: FOLLOW_LABEL })).not.toBeChecked();
});

it('opens the paywall and stores nothing when a free user follows a third route', async () => {
  await renderAlerts('/routes/tanjant-westbound', {
    preferences: { followedRoutes: TWO_ROUTE_IDS },
  });

  await pressControl('switch', FOLLOW_LABEL);

  expect(screen).toHavePathnameWithParams('/premium?benefit=routes');
  expect(useAlertPreferencesStore.getState().followedRoutes).toEqual(TWO_ROUTE_IDS);
});

it('lets a premium user follow a third route', async () => {
  const { getSentSettings } = await renderAlerts('/routes/tanjant-westbound', {
    preferences: { followedRoutes: TWO_ROUTE_IDS },
    isPremium: true,
  });

  await pressControl('switch', FOLLOW_LABEL);

  expect(getSentSettings().followedRoutes).toEqual(ALL_ROUTE_IDS);
});

it('marks only the followed direction in the route list', async () => {
  await renderAlerts('/traffic', { preferences: { followedRoutes: ['coastal-eastbound'] } });

  expect(screen.getByRole('button', { name: /Takip ediliyor$/ })).toHaveAccessibleName(
    /^Sahil Yolu, Rize yönü/,
  );
});

it('lists a route that was added in the picker', async () => {
  await renderAlerts('/alerts');
  await pressControl('button', 'Yol ekle');

  await pressControl('switch', 'Tanjant, Beşirli yönü');
  await pressControl('button', 'Bitti');

  expect(screen).toHavePathname('/alerts');
  expect(screen.getByRole('switch', { name: 'Tanjant, Beşirli yönü' })).toBeChecked();
});

describe('after a downgrade', () => {
  const preferences = { followedRoutes: ALL_ROUTE_IDS };

  it('shows the routes beyond the first two as paused', async () => {
    await renderAlerts('/alerts', { preferences });

    expect(screen.getByRole('switch', { name: /Duraklatıldı/ })).toHaveAccessibleName(/^Tanjant/);
  });

  it('shows the paused state on the detail screen', async () => {
    await renderAlerts('/routes/tanjant-westbound', { preferences });

    expect(screen.getByText('Duraklatıldı. Premium ile devam eder.')).toBeOnTheScreen();
  });

  it('resumes a paused route when an earlier one is unfollowed', async () => {
    await renderAlerts('/alerts', { preferences });

    await pressControl('switch', 'Sahil Yolu, Rize yönü');

    expect(screen.getByRole('switch', { name: 'Tanjant, Beşirli yönü' })).toBeChecked();
  });
});
