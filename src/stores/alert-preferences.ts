import * as v from 'valibot';

import { createPersistedStore } from './create-persisted-store';

export const useAlertPreferencesStore = createPersistedStore({
  name: 'alert-preferences',
  version: 1,
  fields: {
    /** Ordered by the date followed. */
    followedRoutes: v.fallback(v.array(v.string()), []),
  },
});
