import type { Schemas } from '@/api/types';
import { measureDistanceM } from '@/lib/geometry';

/** `unconfirmed` is a camera that was online in a list that is now stale. */
type CameraStatus = 'online' | 'offline' | 'pageOnly' | 'unconfirmed';

export type Camera = Schemas['Camera'] & { status: CameraStatus };

const NEARBY_CAMERA_COUNT = 6;

export function getCameraStatus(camera: Schemas['Camera'], isListLive: boolean): CameraStatus {
  if (camera.streamUrl === null) return 'pageOnly';
  if (!camera.online) return 'offline';
  return isListLive ? 'online' : 'unconfirmed';
}

/** Keeps the order of `ids`, and omits an id that `cameras` lacks. */
export function findCamerasByIds(cameras: Camera[], ids: string[]): Camera[] {
  return ids.flatMap((id) => cameras.find((camera) => camera.id === id) ?? []);
}

/** Returns the nearest first. */
export function findNearbyCameras(cameras: Camera[], origin: Camera): Camera[] {
  return cameras
    .filter((camera) => camera.id !== origin.id)
    .sort((left, right) => measureDistanceM(origin, left) - measureDistanceM(origin, right))
    .slice(0, NEARBY_CAMERA_COUNT);
}
