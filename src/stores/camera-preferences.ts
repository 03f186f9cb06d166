import { selectionAsync } from 'expo-haptics';
import * as v from 'valibot';

import { createPersistedStore } from './create-persisted-store';

const cameraIds = v.fallback(
  v.pipe(
    v.array(v.string()),
    v.transform((ids) => [...new Set(ids)]),
  ),
  [],
);

export const useCameraPreferencesStore = createPersistedStore({
  name: 'camera-preferences',
  version: 1,
  fields: {
    /** In the user's order. */
    favourites: cameraIds,
    /** From top to bottom. After a downgrade it can exceed the stream limit. */
    multiViewIds: cameraIds,
    unmutedCameraId: v.fallback(v.nullable(v.string()), null),
  },
});

/** A new favourite goes last, so the others keep their positions. */
export function toggleFavourite(cameraId: string): void {
  void selectionAsync();
  useCameraPreferencesStore.setState(({ favourites }) => ({
    favourites: favourites.includes(cameraId)
      ? favourites.filter((id) => id !== cameraId)
      : [...favourites, cameraId],
  }));
}

export function setFavourites(favourites: string[]): void {
  useCameraPreferencesStore.setState({ favourites });
}

export function setMultiViewIds(multiViewIds: string[]): void {
  useCameraPreferencesStore.setState({ multiViewIds });
}

export function setUnmutedCameraId(unmutedCameraId: string): void {
  useCameraPreferencesStore.setState({ unmutedCameraId });
}
