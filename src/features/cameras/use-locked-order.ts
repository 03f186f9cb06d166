import { useState } from 'react';

import { usePullRefreshCount } from '@/components/use-screen-scroll-props';

import { type Camera, findCamerasByIds } from './camera-rules';
import { useIsInView } from './use-is-in-view';

interface OrderLock {
  ids: string[];
  pullRefreshCount: number;
}

/**
 * Keeps the order of `cameras` while the screen is in view and `isEnabled` holds, so that a new
 * view count never moves a tile that the user is about to press. Pull to refresh renews the order.
 */
export function useLockedOrder(cameras: Camera[], isEnabled = true): Camera[] {
  const isInView = useIsInView();
  const pullRefreshCount = usePullRefreshCount();
  const [lock, setLock] = useState<OrderLock | null>(null);

  const needsLock = isEnabled && isInView && cameras.length > 0;
  const hasCurrentLock = lock?.pullRefreshCount === pullRefreshCount;
  if (needsLock && !hasCurrentLock) setLock({ ids: cameras.map(({ id }) => id), pullRefreshCount });
  if (!needsLock && lock) setLock(null);

  if (!lock) return cameras;
  const newCameras = cameras.filter(({ id }) => !lock.ids.includes(id));
  return [...findCamerasByIds(cameras, lock.ids), ...newCameras];
}
