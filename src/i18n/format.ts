import { isSameDay } from 'date-fns/isSameDay';
import type { TFunction } from 'i18next';

import {
  DAY_MS,
  formatClockTime,
  getAgeMs,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  toLocalDate,
} from '@/lib/time';

export function formatAge(instant: Instant, now: number, t: TFunction): string {
  const ageMs = getAgeMs(instant, now);
  if (ageMs < MINUTE_MS) return t('common.age.now');
  if (ageMs < HOUR_MS) return t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
}

/** Gives `450 m`, `2,9 km` or `11 km`. */
export function formatDistance(distanceM: number, t: TFunction): string {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (roundedM < 1000) return t('common.units.metres', { value: roundedM });
  return t('common.units.kilometres', {
    value: distanceM / 1000,
    maximumFractionDigits: distanceM < 10_000 ? 1 : 0,
  });
}

/** Formats the date or weekday of `instant` in Trabzon. */
export function formatLocalDate(
  instant: Instant,
  language: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const formatter = new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' });
  return formatter.format(toLocalDate(instant).getTime());
}

/** Gives `17:18` for today and `7 Oca 17:18` for any other day. */
export function formatTimestamp(instant: Instant, now: number, language: string): string {
  const time = formatClockTime(instant);
  if (isSameDay(toLocalDate(instant), toLocalDate(now))) return time;
  return `${formatLocalDate(instant, language, { day: 'numeric', month: 'short' })} ${time}`;
}
