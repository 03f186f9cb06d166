import * as v from 'valibot';

import { createPersistedStore } from './create-persisted-store';

export const useCameraPreferencesStore = createPersistedStore({
  name: 'camera-preferences',
  version: 1,
  fields: {
    favourites: v.fallback(v.array(v.string()), []),
  },
});
