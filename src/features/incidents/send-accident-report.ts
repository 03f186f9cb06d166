import { onlineManager } from '@tanstack/react-query';

import type { Backend } from '@/api/backend';
import { ApiError } from '@/api/client';
import type { Position } from '@/lib/geometry';

import type { ReportOutcome } from './report-outcome';
import { createIncidentsQuery, type Incident } from './use-incidents';

/** A phone that grants only approximate location can be kilometres off. */
export const MAX_REPORT_POSITION_ERROR_M = 150;

/** The server's whole rate limit interval, for a response without a readable `Retry-After`. */
const DEFAULT_RETRY_AFTER_SECONDS = 600;

function classifyFailure(error: unknown): ReportOutcome {
  if (!(error instanceof ApiError)) {
    return { status: onlineManager.isOnline() ? 'failed' : 'offline' };
  }
  switch (error.problem?.code) {
    case 'outside_province':
      return { status: 'outside-province' };
    case 'report_rate_limited': {
      const seconds =
        Number(error.response.headers.get('Retry-After')) || DEFAULT_RETRY_AFTER_SECONDS;
      return { status: 'rate-limited', retryAfterMin: Math.ceil(seconds / 60) };
    }
    default:
      return { status: 'failed' };
  }
}

/** The server rebuilds its list up to a second later, so a refetch could miss `incident`. */
function cacheIncident({ client, queryClient }: Backend, incident: Incident): void {
  queryClient.setQueryData(
    createIncidentsQuery(client).queryKey,
    (list) =>
      list && { ...list, items: [incident, ...list.items.filter(({ id }) => id !== incident.id)] },
  );
}

/** Never rejects. `reportId` is a UUID; a retry passes the same one, so that it is stored once. */
export async function sendAccidentReport(
  backend: Backend,
  reportId: string,
  { lat, lng }: Position,
): Promise<ReportOutcome> {
  try {
    const incident = await backend.device.sendRequest((headers) =>
      backend.client.POST('/incidents', { headers, body: { id: reportId, lat, lng } }),
    );
    cacheIncident(backend, incident);
    return { status: 'sent', incident };
  } catch (error) {
    return classifyFailure(error);
  }
}
