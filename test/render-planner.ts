import { buildList } from './builders/list';
import { buildOppositeRoute, buildRoute } from './builders/route';
import { buildPlace, buildPlan } from './builders/route-plan';
import { createFakeLocation } from './fakes/location';
import { renderApp } from './render-app';

const PLACES = [
  buildPlace(),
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
