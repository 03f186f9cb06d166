import { lightFormat } from 'date-fns/lightFormat';

import type { Schemas } from '@/api/types';
import { getAgeMs, type Instant, MINUTE_MS, toLocalDate } from '@/lib/time';

export type Plateau = Schemas['Plateau'];
export type PlateauList = Schemas['PlateauList'];
export type ForecastDay = Schemas['ForecastDay'];
export type RoadWarning = Schemas['RoadWarning'];
export type WeatherCondition = Schemas['WeatherCondition'];

export const WEATHER_STALE_AFTER_MS = 90 * MINUTE_MS;

/** Most severe first. */
export const ROAD_WARNINGS: readonly RoadWarning[] = [
  'snow_chains',
  'icing',
  'fog',
  'snow_tomorrow',
];

export function isReadingFresh(updatedAt: string | null, now: number): boolean {
  return updatedAt !== null && getAgeMs(updatedAt, now) <= WEATHER_STALE_AFTER_MS;
}

/** Looks the day up by its date in Trabzon, because a cached forecast can start before today. */
export function findForecastDay(plateau: Plateau, instant: Instant): ForecastDay | undefined {
  const date = lightFormat(toLocalDate(instant), 'yyyy-MM-dd');
  return plateau.forecast.find((day) => day.date === date);
}

/**
 * The plateau's displayed temperature minus the centre's. Null when a reading is missing, or when
 * the two are too far apart in time to be compared.
 */
export function computeCityDifference(plateau: Plateau, list: PlateauList): number | null {
  const { tempC, updatedAt } = plateau;
  const { cityTempC, cityUpdatedAt } = list;
  if (tempC === null || cityTempC === null || !updatedAt || !cityUpdatedAt) return null;
  const gapMs = Math.abs(Date.parse(updatedAt) - Date.parse(cityUpdatedAt));
  return gapMs > WEATHER_STALE_AFTER_MS ? null : Math.round(tempC) - Math.round(cityTempC);
}

/** The most severe warning of the fresh readings, with the names of the plateaus that have it. */
export function findMostSevereWarning(plateaus: Plateau[], now: number) {
  const freshPlateaus = plateaus.filter((plateau) => isReadingFresh(plateau.updatedAt, now));
  for (const warning of ROAD_WARNINGS) {
    const affected = freshPlateaus.filter((plateau) => plateau.warnings.includes(warning));
    if (affected.length > 0) return { warning, names: affected.map((plateau) => plateau.name) };
  }
  return null;
}
