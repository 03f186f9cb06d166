import { onlineManager } from '@tanstack/react-query';

import type { Backend } from '@/api/backend';
import { computeFreshness, hasLastRequestFailed, type RequestState } from '@/api/freshness';
import type { createListQuery } from '@/api/list-query';
import { type FlightDirection, FLIGHTS_STALE_AFTER_MS } from '@/features/flights/flight-rules';
import { createFlightsQuery } from '@/features/flights/use-flights';
import {
  createIncidentsQuery,
  hasIncidentListExpired,
  INCIDENTS_STALE_AFTER_MS,
} from '@/features/incidents/use-incidents';
import { createPharmaciesQuery } from '@/features/pharmacies/use-pharmacies';
import { TRAFFIC_STALE_AFTER_MS } from '@/features/routes/route-rules';
import { createRoutesQuery } from '@/features/routes/use-routes';

import type { ListSnapshot, TrafficSnapshot } from './list-snapshot';

/** Reads the phone's query cache without React. */
interface Source<Snapshot> {
  /** Never rejects: a failure shows in the next snapshot. */
  fetchLatest: () => Promise<unknown>;
  getSnapshot: (now: number) => Snapshot;
}

function createListSource<List extends { updatedAt: string | null }>(
  { queryClient, launchedAt }: Backend,
  query: ReturnType<typeof createListQuery<List>>,
  staleAfterMs: number,
): Source<ListSnapshot<List>> {
  const initialRequest: RequestState = { status: 'pending', dataUpdatedAt: 0, errorUpdatedAt: 0 };
  return {
    fetchLatest: () => queryClient.prefetchQuery(query),
    getSnapshot(now) {
      const state = queryClient.getQueryState<List>(query.queryKey);
      const request = state ?? initialRequest;
      const updatedAt = state?.data?.updatedAt;
      const isOnline = onlineManager.isOnline();
      const failureCause = isOnline ? 'unreachable' : 'offline';
      return {
        list: state?.data,
        freshness: computeFreshness({
          request,
          updatedAt,
          staleAfterMs,
          isOnline,
          launchedAt,
          now,
        }),
        failure: hasLastRequestFailed(request) ? failureCause : null,
      };
    },
  };
}

export function createTrafficSource(backend: Backend): Source<TrafficSnapshot> {
  const { client } = backend;
  const routes = createListSource(backend, createRoutesQuery(client), TRAFFIC_STALE_AFTER_MS);
  const incidentsQuery = createIncidentsQuery(client);
  const incidents = createListSource(backend, incidentsQuery, INCIDENTS_STALE_AFTER_MS);

  function getIncidentSnapshot(now: number): TrafficSnapshot['incidents'] {
    const snapshot = incidents.getSnapshot(now);
    const fetchedAt = backend.queryClient.getQueryState(incidentsQuery.queryKey)?.dataUpdatedAt;
    return hasIncidentListExpired(fetchedAt ?? 0, now)
      ? { ...snapshot, list: undefined }
      : snapshot;
  }

  return {
    fetchLatest: () => Promise.all([routes.fetchLatest(), incidents.fetchLatest()]),
    getSnapshot: (now) => ({
      routes: routes.getSnapshot(now),
      incidents: getIncidentSnapshot(now),
    }),
  };
}

export function createFlightsSource(backend: Backend, direction: FlightDirection) {
  return createListSource(
    backend,
    createFlightsQuery(backend.client, direction),
    FLIGHTS_STALE_AFTER_MS,
  );
}

export function createPharmaciesSource(backend: Backend) {
  // A list expires with its duty day, not with its age.
  return createListSource(backend, createPharmaciesQuery(backend.client), Infinity);
}
