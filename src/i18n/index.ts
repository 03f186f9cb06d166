// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { useAppearanceStore } from '@/stores/appearance';

import { type Language, resources } from './resources';

export type { Language };

/** The language of screens, speech and pushes. */
export function getLanguage(): Language {
  const { language } = useAppearanceStore.getState();
  if (language !== 'system') return language;
  return getLocales()[0].languageCode === 'tr' ? 'tr' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getLanguage(),
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function applyLanguage(): void {
  const language = getLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

useAppearanceStore.subscribe(applyLanguage);
