import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { hasLastRequestFailed } from '@/api/freshness';
import type { Position } from '@/lib/geometry';
import { getAgeMs, MINUTE_MS, SECOND_MS } from '@/lib/time';
import { useNow } from '@/lib/use-now';
import { useServices } from '@/services';
import { useLocation } from '@/services/use-location';

const FIX_REUSE_MS = 30 * SECOND_MS;
const FIX_INTERVAL_MS = 2 * MINUTE_MS;
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

export interface OwnPosition {
  /** `unknown` lasts until the system has reported the permission. */
  status: 'unknown' | 'undetermined' | 'denied' | 'locating' | 'unavailable' | 'found';
  position: Position | null;
  retryFix: () => void;
}

/** Follows the phone's position while the screen is visible. It never asks for permission. */
export function useOwnPosition(): OwnPosition {
  const { location } = useServices();
  const { permission } = useLocation();
  const now = useNow();
  const [isRetrying, setIsRetrying] = useState(false);
  const activation = { enabled: permission === 'granted', subscribed: useIsFocused() };
  const lastKnownQuery = useQuery({
    ...activation,
    queryKey: ['own-position', 'last-known'],
    queryFn: () => location.getLastKnownPosition(),
  });
  const fixQuery = useQuery({
    ...activation,
    queryKey: ['own-position', 'fix'],
    queryFn: () => location.getCurrentPosition(),
    staleTime: FIX_REUSE_MS,
    refetchInterval: FIX_INTERVAL_MS,
  });

  function retryFix(): void {
    setIsRetrying(true);
    void fixQuery.refetch().finally(() => setIsRetrying(false));
  }

  if (permission !== 'granted') {
    return { status: permission ?? 'unknown', position: null, retryFix };
  }

  const position = [fixQuery, lastKnownQuery].find(
    (query) => query.data && getAgeMs(query.dataUpdatedAt, now) <= MAX_POSITION_AGE_MS,
  )?.data;
  if (position) return { status: 'found', position, retryFix };

  // An automatic attempt keeps the status, so that the content below its banner does not move.
  const hasFixFailed = hasLastRequestFailed(fixQuery) && !isRetrying;
  return { status: hasFixFailed ? 'unavailable' : 'locating', position: null, retryFix };
}
