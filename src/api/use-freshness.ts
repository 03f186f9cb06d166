import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useNow } from '@/lib/use-now';
import { useServices } from '@/services';

import { computeFreshness, type Freshness, type RequestState } from './freshness';

function subscribeToConnectivity(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}

export function useFreshness(
  request: RequestState,
  updatedAt: string | null | undefined,
  staleAfterMs: number,
): Freshness {
  const { launchedAt } = useServices().backend;
  const isOnline = useIsOnline();
  const now = useNow();
  return computeFreshness({ request, updatedAt, staleAfterMs, isOnline, launchedAt, now });
}
