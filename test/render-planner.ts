import { fireEvent, screen } from '@testing-library/react-native';

import { buildList } from './builders/list';
import { buildOppositeRoute, buildRoute } from './builders/route';
import { buildPlace, buildPlan } from './builders/route-plan';
import { advanceTime } from './clock';
import { createFakeLocation } from './fakes/location';
import { renderApp } from './render-app';

export const KTU_POSITION = { lat: 40.996, lng: 39.769 };
export const PIN_POSITION = { lat: 40.9911, lng: 39.6822 };

const PLACES = [
  buildPlace(KTU_POSITION),
  buildPlace({ id: 'degirmendere', name: 'Değirmendere', kind: 'junction', lng: 39.7469 }),
  buildPlace({ id: 'cukurcayir', name: 'Çukurçayır', kind: 'junction', lng: 39.7372 }),
];

/** Opens the planner. `response` answers every plan request. */
export function renderPlanner({
  response = buildPlan(),
  location = createFakeLocation({ permission: 'granted' }),
} = {}) {
  return renderApp('/planner', {
    responses: {
      'GET /routes': buildList([buildRoute(), buildOppositeRoute()]),
      'GET /places': buildList(PLACES),
      'POST /route-plans': response,
    },
    services: { location },
  });
}

export function getLastPlanRequest(server) {
  return server.getRequests('POST /route-plans').at(-1)?.body;
}

/** Presses the map at `PIN_POSITION`. */
export async function pressMap() {
  fireEvent(screen.getByLabelText('Rota haritası'), 'press', PIN_POSITION);
  await advanceTime(1);
}
