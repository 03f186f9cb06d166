import { useEffect, useState } from 'react';

import { setUnmutedCameraId, useCameraPreferencesStore } from '@/stores/camera-preferences';

import type { Camera } from '../camera-rules';

/** The one stream with sound: the user's choice while it is playable, else the first playable one. */
export function useUnmutedCamera(selectedCameras: Camera[]) {
  const storedId = useCameraPreferencesStore((state) => state.unmutedCameraId);
  const [unavailableById, setUnavailableById] = useState<Record<string, boolean>>({});

  const candidates = selectedCameras.filter(
    ({ id, streamUrl }) => streamUrl !== null && !unavailableById[id],
  );
  const unmutedCamera =
    candidates.find(({ id }) => id === storedId) ??
    candidates.find(({ online }) => online) ??
    candidates[0];
  const unmutedCameraId = unmutedCamera?.id;

  // Stored, so that the sound does not jump back when a failed stream recovers.
  useEffect(() => {
    if (unmutedCameraId) setUnmutedCameraId(unmutedCameraId);
  }, [unmutedCameraId]);

  function setUnavailable(cameraId: string, isUnavailable: boolean): void {
    setUnavailableById((current) => ({ ...current, [cameraId]: isUnavailable }));
  }

  return { unmutedCameraId, setUnavailable };
}
