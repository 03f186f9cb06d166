import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services';
import type { PermissionStatus } from '@/services/location';

interface PushPermission {
  /** Undefined until the system has answered. It is read again when the app is resumed. */
  permission: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

export function usePushPermission(): PushPermission {
  const { push } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: () => push.getPermission(),
    refetchOnMount: false,
  });

  async function requestPermission(): Promise<void> {
    // The token query requests the token again once permission is granted, and reports a failure.
    await push.register().catch(() => null);
    await refetch();
  }

  return { permission, requestPermission };
}
