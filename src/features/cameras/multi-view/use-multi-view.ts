import { setMultiViewIds, useCameraPreferencesStore } from '@/stores/camera-preferences';
import { useIsPremium } from '@/stores/entitlement';

import { type Camera, findCamerasByIds } from '../camera-rules';

export const STREAM_LIMITS = { free: 2, premium: 4 } as const;

/** The remembered selection among `cameras`, cut to the user's stream limit. */
export function useMultiView(cameras: Camera[]) {
  const limit = useIsPremium() ? STREAM_LIMITS.premium : STREAM_LIMITS.free;
  const storedIds = useCameraPreferencesStore((state) => state.multiViewIds);
  const selectedCameras = findCamerasByIds(cameras, storedIds).slice(0, limit);
  const selectedIds = selectedCameras.map(({ id }) => id);

  /** In a full selection it replaces the last camera, and returns that one. */
  function addCamera(cameraId: string): Camera | undefined {
    if (selectedIds.includes(cameraId)) return undefined;
    setMultiViewIds([...selectedIds.slice(0, limit - 1), cameraId]);
    return selectedCameras[limit - 1];
  }

  function removeCamera(cameraId: string): void {
    setMultiViewIds(selectedIds.filter((id) => id !== cameraId));
  }

  return { selectedCameras, limit, addCamera, removeCamera };
}
