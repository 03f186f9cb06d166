import { useEffect, useState } from 'react';

import { setUnmutedCameraId, useCameraPreferencesStore } from '@/stores/camera-preferences';

import type { Camera } from '../camera-rules';

/** The one stream with sound: the user's choice while it is playable, else the first playable one. */
export function useUnmutedCamera(selectedCameras: Camera[]) {
  const storedId = useCameraPreferencesStore((state) => state.unmutedCameraId);
  const [failingById, setFailingById] = useState<Record<string, boolean>>({});

  const candidates = selectedCameras.filter(
    ({ id, streamUrl }) => streamUrl !== null && !failingById[id],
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

  function setFailing(cameraId: string, isFailing: boolean): void {
    setFailingById((current) => ({ ...current, [cameraId]: isFailing }));
  }

  return { unmutedCameraId, setFailing };
}
