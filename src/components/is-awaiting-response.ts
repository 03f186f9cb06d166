import type { Freshness } from '@/api/freshness';

/** True while the first request since launch or resume is pending, with or without cached data. */
export function isAwaitingResponse(freshness: Freshness): boolean {
  return (
    freshness.status === 'loading' ||
    (freshness.status === 'stale' && freshness.cause === 'refreshing')
  );
}
