import type { TFunction } from 'i18next';

import { getLanguage } from '@/i18n';

import { type DisplayedMinutes, getRouteMinutes, type Route } from './route-rules';

export function formatDirection(route: Route): string {
  return (getLanguage() === 'en' ? route.directionEn : route.direction) ?? '';
}

/** Without abbreviations, for screen readers and speech. */
export function describeMinutes({ current, delay }: DisplayedMinutes, t: TFunction): string {
  const delayText =
    delay > 0 ? t('routes.spoken.delay', { minutes: delay }) : t('routes.spoken.noDelay');
  return `${t('routes.spoken.minutes', { count: current })}, ${delayText}`;
}

/** Gives `Sahil Yolu, Akçaabat yönü, 18 dakika, 8 dakika gecikme`. */
export function describeRoute(route: Route, t: TFunction): string {
  const minutes = getRouteMinutes(route);
  const timeText = minutes ? describeMinutes(minutes, t) : t('routes.level.unknown');
  // An English direction starts with a capitalised preposition; a Turkish one with a place name.
  const direction = formatDirection(route).replace(/^Towards/, 'towards');
  return [route.name, direction, timeText].filter(Boolean).join(', ');
}
