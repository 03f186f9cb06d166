import { compareByName } from '@/lib/text';

import { findRoadRoutes, type Route } from './route-rules';

interface Road {
  id: string;
  name: string;
  routes: Route[];
}

/** In alphabetical order, so that a picker does not reorder when the traffic changes. */
export function listRoads(routes: Route[]): Road[] {
  const namesByRoadId = new Map(routes.map((route) => [route.roadId, route.name]));
  return [...namesByRoadId]
    .map(([id, name]) => ({ id, name, routes: findRoadRoutes(routes, id) }))
    .sort(compareByName);
}
