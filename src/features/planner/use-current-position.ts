import { onlineManager, useQuery } from '@tanstack/react-query';

import { measureDistanceM, type Position } from '@/lib/geometry';
import { useServices } from '@/services';
import { useLocation } from '@/services/use-location';

/** Two fixes at one spot differ by tens of metres. */
const MIN_DISPLACEMENT_M = 100;

export interface LocationProblem {
  cause: 'undetermined' | 'denied' | 'unavailable';
  onResolve: () => void;
}

/** Both values are undefined while locating. */
interface CurrentPosition {
  position?: Position;
  problem?: LocationProblem;
}

function suppressJitter(previous: Position | undefined, next: Position): Position {
  return previous && measureDistanceM(previous, next) < MIN_DISPLACEMENT_M ? previous : next;
}

/**
 * Never shows the permission prompt by itself. A new position discards the plan on screen, so it
 * changes only when the phone has moved and is online.
 */
export function useCurrentPosition(isEnabled: boolean): CurrentPosition {
  const { location } = useServices();
  const { permission, requestPermission } = useLocation();
  const query = useQuery({
    queryKey: ['planner-position'],
    queryFn: async ({ client, queryKey }) =>
      suppressJitter(client.getQueryData<Position>(queryKey), await location.getCurrentPosition()),
    enabled: isEnabled && permission === 'granted',
    refetchOnWindowFocus: () => onlineManager.isOnline(),
    gcTime: 0,
  });

  if (!isEnabled) return {};
  if (permission === 'undetermined') {
    return { problem: { cause: permission, onResolve: () => void requestPermission() } };
  }
  if (permission === 'denied') {
    return { problem: { cause: permission, onResolve: location.openSettings } };
  }
  if (query.isLoadingError) {
    return { problem: { cause: 'unavailable', onResolve: () => void query.refetch() } };
  }
  return { position: query.data };
}
