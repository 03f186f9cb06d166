import { createListQuery, useListQuery } from '@/api/list-query';
import { useFreshness } from '@/api/use-freshness';
import { MINUTE_MS } from '@/lib/time';
import { useServices } from '@/services';
import { useCameraPreferencesStore } from '@/stores/camera-preferences';

import { type Camera, findCamerasByIds, getCameraStatus } from './camera-rules';

const CAMERAS_STALE_AFTER_MS = 10 * MINUTE_MS;

/** `cameras` is ordered most watched first, and is empty until the list has loaded. */
export function useCameras() {
  const { client } = useServices().backend;
  const query = useListQuery(createListQuery(['cameras'], () => client.GET('/cameras')));
  const freshness = useFreshness(query, query.data?.updatedAt, CAMERAS_STALE_AFTER_MS);
  const cameras: Camera[] = (query.data?.items ?? []).map((camera) => ({
    ...camera,
    status: getCameraStatus(camera, freshness.status === 'live'),
  }));
  return { query, freshness, cameras };
}

/** The favourites among `cameras`, in the user's order. */
export function useFavouriteCameras(cameras: Camera[]): Camera[] {
  const favouriteIds = useCameraPreferencesStore((state) => state.favourites);
  return findCamerasByIds(cameras, favouriteIds);
}
