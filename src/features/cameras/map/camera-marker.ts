import type { TFunction } from 'i18next';

import type { MapMarker } from '@/services/map-view';

import type { Camera } from '../camera-rules';
import { describeCamera } from '../camera-text';

/** Prefixed, because cameras share the map with routes and incidents. */
export function getCameraMarkerId(camera: Camera): string {
  return `camera-${camera.id}`;
}

function selectAppearance(camera: Camera, isSelected: boolean): MapMarker['appearance'] {
  if (isSelected) return { kind: 'label', text: camera.name, color: 'accent' };
  if (camera.status === 'offline')
    return { kind: 'pin', icon: 'videocam-off', color: 'textSecondary' };
  return { kind: 'pin', icon: 'videocam', color: 'accent' };
}

export function buildCameraMarker(camera: Camera, isSelected: boolean, t: TFunction): MapMarker {
  return {
    id: getCameraMarkerId(camera),
    position: { lat: camera.lat, lng: camera.lng },
    appearance: selectAppearance(camera, isSelected),
    accessibilityLabel: describeCamera(camera, t, t('cameras.marker')),
  };
}
