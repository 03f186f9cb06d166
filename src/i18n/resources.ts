import { alerts } from './messages/alerts';
import { cameras } from './messages/cameras';
import { car } from './messages/car';
import { common } from './messages/common';
import { flights } from './messages/flights';
import { home } from './messages/home';
import { incidents } from './messages/incidents';
import { pharmacies } from './messages/pharmacies';
import { planner } from './messages/planner';
import { plateaus } from './messages/plateaus';
import { premium } from './messages/premium';
import { routes } from './messages/routes';
import { settings } from './messages/settings';
import { traffic } from './messages/traffic';
import { voice } from './messages/voice';

export type Language = 'tr' | 'en';

function collectMessages(language: Language) {
  return {
    alerts: alerts[language],
    cameras: cameras[language],
    car: car[language],
    common: common[language],
    flights: flights[language],
    home: home[language],
    incidents: incidents[language],
    pharmacies: pharmacies[language],
    planner: planner[language],
    plateaus: plateaus[language],
    premium: premium[language],
    routes: routes[language],
    settings: settings[language],
    traffic: traffic[language],
    voice: voice[language],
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
