import { fireEvent, screen } from '@testing-library/react-native';

import { useAlertPreferencesStore } from '@/stores/alert-preferences';

import { buildList } from './builders/list';
import { buildOppositeRoute, buildRoute } from './builders/route';
import { advanceTime } from './clock';
import { createFakePush } from './fakes/push';
import { renderApp } from './render-app';

export const SETTINGS_ENDPOINT = 'PUT /devices/me';
export const ALL_ROUTE_IDS = ['coastal-westbound', 'coastal-eastbound', 'tanjant-westbound'];

const ROUTES = [
  buildRoute(),
  buildOppositeRoute(),
  buildRoute({
    id: 'tanjant-westbound',
    roadId: 'tanjant',
    name: 'Tanjant',
    direction: 'Beşirli yönü',
  }),
];

/** Long enough for a chain of queries to finish, and shorter than any retry delay. */
const SETTLE_DELAY_MS = 20;

export async function settleApp() {
  // The token query starts in the render that follows the permission query's result.
  await advanceTime(SETTLE_DELAY_MS);
  await advanceTime(SETTLE_DELAY_MS);
}

export function buildNoContentResponse() {
  return new Response(null, { status: 204 });
}

/** Launches the app with three routes, granted permission and a server that accepts settings. */
export async function renderAlerts(
  path,
  { preferences, push = createFakePush({ permission: 'granted' }), responses, isPremium } = {},
) {
  if (preferences) useAlertPreferencesStore.setState(preferences);
  const { server, services } = await renderApp(path, {
    isPremium,
    services: { push },
    responses: {
      'GET /routes': buildList(ROUTES),
      [SETTINGS_ENDPOINT]: buildNoContentResponse(),
      ...responses,
    },
  });
  await settleApp();
  const getSentSettings = () => server.getRequests(SETTINGS_ENDPOINT).at(-1)?.body;
  return { server, services, push, getSentSettings };
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export async function selectTime(fieldLabel, time) {
  await pressControl('button', new RegExp(`^${fieldLabel},`));
  fireEvent.changeText(screen.getByLabelText(fieldLabel), time);
  await settleApp();
}
