import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useIsForeground } from '@/lib/use-is-foreground';

import { type Camera, findCamerasByIds } from './camera-rules';

/**
 * Keeps the order of `cameras` while the screen is in view and `isEnabled` holds, so that a new
 * view count never moves a tile that the user is about to press.
 */
export function useLockedOrder(cameras: Camera[], isEnabled = true): Camera[] {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [lockedIds, setLockedIds] = useState<string[] | null>(null);

  const isLocked = isEnabled && isFocused && isForeground && cameras.length > 0;
  if (isLocked && !lockedIds) setLockedIds(cameras.map(({ id }) => id));
  if (!isLocked && lockedIds) setLockedIds(null);

  if (!lockedIds) return cameras;
  const newCameras = cameras.filter(({ id }) => !lockedIds.includes(id));
  return [...findCamerasByIds(cameras, lockedIds), ...newCameras];
}
