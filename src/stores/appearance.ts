import * as v from 'valibot';

import { createPersistedStore } from './create-persisted-store';

export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;
export const LANGUAGE_PREFERENCES = ['tr', 'en', 'system'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const useAppearanceStore = createPersistedStore({
  name: 'appearance',
  version: 1,
  fields: {
    theme: v.fallback(v.picklist(THEME_PREFERENCES), 'dark'),
    language: v.fallback(v.picklist(LANGUAGE_PREFERENCES), 'system'),
  },
});
