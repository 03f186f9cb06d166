import type { TFunction } from 'i18next';

import { formatAge } from '@/i18n/format';
import { MISSING_VALUE } from '@/lib/text';

import { type ForecastDay, isReadingFresh } from './plateau-rules';

/** Gives `9°`, `0°` or `−4°`, with a minus sign instead of a hyphen. */
export function formatTemperature(tempC: number | null): string {
  if (tempC === null) return MISSING_VALUE;
  const degrees = Math.round(tempC);
  return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
}

export function formatWind(windKmh: number | null, t: TFunction): string | null {
  return windKmh === null ? null : t('plateaus.units.speed', { value: Math.round(windKmh) });
}

export function formatCityDifference(difference: number | null, t: TFunction): string | null {
  if (difference === null) return null;
  if (difference === 0) return t('plateaus.difference.equal');
  const direction = difference < 0 ? 'colder' : 'warmer';
  return t(`plateaus.difference.${direction}`, { degrees: Math.abs(difference) });
}

/** Null for a fresh or missing reading. One reading can be stale while the list is live. */
export function formatStaleLabel(
  updatedAt: string | null,
  now: number,
  t: TFunction,
): string | null {
  if (updatedAt === null || isReadingFresh(updatedAt, now)) return null;
  return t('common.freshness.stale', { age: formatAge(updatedAt, now, t) });
}

/** For screen readers. */
export function describeTemperatureRange({ minC, maxC }: ForecastDay, t: TFunction): string {
  return t('plateaus.spoken.range', { min: formatTemperature(minC), max: formatTemperature(maxC) });
}
