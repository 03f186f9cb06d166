import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

import type { Camera } from '../camera-rules';

type CameraLinkParams = { camera?: string };

/** Calls `onOpen` with the camera that the screen's `camera` parameter names, once per link. */
export function useCameraLink(cameras: Camera[], onOpen: (camera: Camera) => void): void {
  const navigation = useNavigation<NavigationProp<Record<string, CameraLinkParams>>>();
  const cameraId = useLocalSearchParams<CameraLinkParams>().camera;
  const camera = cameras.find(({ id }) => id === cameraId);

  const openLinkedCamera = useEffectEvent(() => camera && onOpen(camera));
  useEffect(() => openLinkedCamera(), [camera?.id]);

  // A tab keeps its parameters, so a second link to the same camera would otherwise change nothing.
  useEffect(() => {
    if (cameraId === undefined) return;
    return navigation.addListener('blur', () => navigation.setParams({ camera: undefined }));
  }, [navigation, cameraId]);
}
