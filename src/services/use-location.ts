import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Position } from '@/lib/geometry';

import { useServices } from '.';
import type { PermissionStatus } from './location';

const PERMISSION_QUERY_KEY = ['location-permission'];

type PositionResult =
  { status: 'found'; position: Position } | { status: 'denied' | 'unavailable' };

interface LocationAccess {
  /** Undefined until the system has answered. It is read again when the app is resumed. */
  permission: PermissionStatus | undefined;
  requestPermission: () => Promise<PermissionStatus>;
  /** Asks for permission if necessary, then waits for a fix. It never rejects. */
  requestPosition: (maxErrorM?: number) => Promise<PositionResult>;
}

export function useLocation(): LocationAccess {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => location.getPermission(),
  });

  async function requestPermission(): Promise<PermissionStatus> {
    const status = await location.requestPermission();
    queryClient.setQueryData(PERMISSION_QUERY_KEY, status);
    return status;
  }

  async function requestPosition(maxErrorM?: number): Promise<PositionResult> {
    try {
      if ((await requestPermission()) !== 'granted') return { status: 'denied' };
      return { status: 'found', position: await location.getCurrentPosition(maxErrorM) };
    } catch {
      return { status: 'unavailable' };
    }
  }

  return { permission, requestPermission, requestPosition };
}
