import { common } from './messages/common';
import { home } from './messages/home';
import { incidents } from './messages/incidents';
import { routes } from './messages/routes';
import { settings } from './messages/settings';
import { traffic } from './messages/traffic';

export type Language = 'tr' | 'en';

function collectMessages(language: Language) {
  return {
    common: common[language],
    home: home[language],
    incidents: incidents[language],
    routes: routes[language],
    settings: settings[language],
    traffic: traffic[language],
  };
}

export const resources = {
  tr: { translation: collectMessages('tr') },
  en: { translation: collectMessages('en') },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof resources)['tr'];
  }
}
