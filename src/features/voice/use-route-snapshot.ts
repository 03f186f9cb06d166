import { useEffect, useState } from 'react';

import type { Backend } from '@/api/backend';
import type { Route } from '@/features/routes/route-rules';
import { createRoutesQuery } from '@/features/routes/use-routes';
import { SECOND_MS } from '@/lib/time';
import { useServices } from '@/services';

const REFRESH_TIMEOUT_MS = 3 * SECOND_MS;

export interface RouteSnapshot {
  /** Worst first. Empty when the list has never loaded. */
  routes: Route[];
  /** False when `routes` comes from the cache, because the request failed or timed out. */
  isRefreshed: boolean;
  takenAt: number;
}

async function loadRouteSnapshot({ client, queryClient }: Backend): Promise<RouteSnapshot> {
  const query = createRoutesQuery(client);
  const getCachedRoutes = () => queryClient.getQueryData(query.queryKey)?.items ?? [];
  const isRefreshed = await new Promise<boolean>((resolve) => {
    queryClient.query(query).then(
      () => resolve(true),
      () => resolve(false),
    );
    // With nothing cached to answer from, only the request's own timeout applies.
    if (getCachedRoutes().length > 0) setTimeout(() => resolve(false), REFRESH_TIMEOUT_MS);
  });
  return { routes: getCachedRoutes(), isRefreshed, takenAt: Date.now() };
}

/** `snapshot` is undefined while loading. It ignores new readings, so it stays what was spoken. */
export function useRouteSnapshot() {
  const { backend } = useServices();
  const [snapshot, setSnapshot] = useState<RouteSnapshot>();
  useEffect(() => {
    if (!snapshot) void loadRouteSnapshot(backend).then(setSnapshot);
  }, [backend, snapshot]);
  return { snapshot, reloadSnapshot: () => setSnapshot(undefined) };
}
