import { getAgeMs } from '@/lib/time';

/** `refreshing` is cached data whose first request since launch or resume is still pending. */
type StaleCause = 'offline' | 'unreachable' | 'outdated' | 'refreshing';

export type Freshness =
  | { status: 'loading' }
  | { status: 'no-data' }
  | { status: 'live'; updatedAt: string }
  | { status: 'stale'; updatedAt: string; cause: StaleCause };

/** The fields that a query's result and its cached state have in common. */
export interface RequestState {
  status: 'pending' | 'error' | 'success';
  dataUpdatedAt: number;
  errorUpdatedAt: number;
}

interface FreshnessInput {
  /** The data's own timestamp. */
  updatedAt: string | null | undefined;
  staleAfterMs: number;
  request: RequestState;
  isOnline: boolean;
  launchedAt: number;
  now: number;
}

/** Stays true during a retry, when a query without data returns to `pending`. */
export function hasLastRequestFailed(request: RequestState): boolean {
  return request.status === 'error' || request.errorUpdatedAt > request.dataUpdatedAt;
}

function findStaleCause(input: FreshnessInput, updatedAt: string): StaleCause | null {
  const { request, staleAfterMs, launchedAt, now } = input;
  if (!input.isOnline) return 'offline';
  if (Math.max(request.dataUpdatedAt, request.errorUpdatedAt) < launchedAt) return 'refreshing';
  if (hasLastRequestFailed(request)) return 'unreachable';
  if (getAgeMs(updatedAt, now) <= staleAfterMs) return null;
  return getAgeMs(request.dataUpdatedAt, now) > staleAfterMs ? 'refreshing' : 'outdated';
}

export function computeFreshness(input: FreshnessInput): Freshness {
  const { updatedAt, request } = input;
  if (request.status === 'pending' && !hasLastRequestFailed(request)) return { status: 'loading' };
  if (!updatedAt) return { status: 'no-data' };
  const cause = findStaleCause(input, updatedAt);
  return cause ? { status: 'stale', updatedAt, cause } : { status: 'live', updatedAt };
}

/** True while the first request since launch or resume is pending, with or without cached data. */
export function isAwaitingResponse(freshness: Freshness): boolean {
  return (
    freshness.status === 'loading' ||
    (freshness.status === 'stale' && freshness.cause === 'refreshing')
  );
}
