import { lightFormat } from 'date-fns/lightFormat';

import type { Schemas } from '@/api/types';
import { DAY_MS, getMillisecondsSinceMidnight, HOUR_MS, MINUTE_MS, toLocalDate } from '@/lib/time';

type Condition = Schemas['WeatherCondition'];

/** The three days after today, each with its temperature change from today. */
type Outlook = [condition: Condition, changeC: number][];

interface LocationScenario {
  id: string;
  condition: Condition;
  /** Today's lowest and highest temperature. */
  rangeC: [min: number, max: number];
  windKmh: number;
  snowCm: number;
  outlook: Outlook;
}

const MEASUREMENT_INTERVAL_MS = 15 * MINUTE_MS;
const WARMEST_HOUR = 15;
const DEFAULT_VISIBILITY_M = 20_000;
const VISIBILITIES_M: Partial<Record<Condition, number>> = { fog: 300, snow: 1800, rain: 6000 };

const CLEARING: Outlook = [
  ['cloudy', -2],
  ['partly_cloudy', 1],
  ['clear', 4],
];
const SNOWFALL: Outlook = [
  ['snow', -3],
  ['snow', -4],
  ['partly_cloudy', -1],
];
const SHOWERS: Outlook = [
  ['rain', -1],
  ['thunderstorm', -2],
  ['partly_cloudy', 1],
];

const ROWS: [
  id: string,
  Condition,
  minC: number,
  maxC: number,
  windKmh: number,
  snowCm: number,
  Outlook,
][] = [
  ['city-centre', 'partly_cloudy', 6, 11, 11, 0, SHOWERS],
  ['zigana', 'snow', -7, -2, 24, 42, CLEARING],
  ['kadirga', 'snow', -9, -4, 31, 55, CLEARING],
  ['cakirgol', 'snow', -11, -5, 28, 68, CLEARING],
  ['uzungol', 'rain', -1, 2, 8, 0, SNOWFALL],
  ['hidirnebi', 'fog', -3, 3, 12, 0, CLEARING],
  ['sultanmurat', 'partly_cloudy', -9, -3, 19, 36, CLEARING],
  ['erikbeli', 'partly_cloudy', -4, 2, 10, 6, CLEARING],
  ['solma', 'cloudy', -5, 1, 14, 11, CLEARING],
  ['hackali-baba', 'cloudy', -5, 1, 11, 9, CLEARING],
  ['liser', 'cloudy', -5, 0, 13, 12, CLEARING],
  ['kusmera', 'clear', -13, -5, 22, 61, CLEARING],
  ['karester', 'cloudy', -8, -3, 17, 33, CLEARING],
  ['sisdagi', 'thunderstorm', -6, -1, 38, 27, CLEARING],
  ['yente', 'partly_cloudy', -9, -2, 16, 30, CLEARING],
  ['taskopru', 'clear', -10, -2, 15, 29, CLEARING],
];

/** A winter day with every condition. Each warning holds over its location's whole `rangeC`. */
export const WINTER_DAY: readonly LocationScenario[] = ROWS.map(
  ([id, condition, minC, maxC, windKmh, snowCm, outlook]) => ({
    id,
    condition,
    rangeC: [minC, maxC],
    windKmh,
    snowCm,
    outlook,
  }),
);

function computeTemperature([minC, maxC]: LocationScenario['rangeC'], time: number): number {
  const hour = getMillisecondsSinceMidnight(time) / HOUR_MS;
  const fraction = (1 + Math.cos(((hour - WARMEST_HOUR) / 12) * Math.PI)) / 2;
  return Math.round((minC + (maxC - minC) * fraction) * 10) / 10;
}

export function buildWeatherItem(scenario: LocationScenario, now: number) {
  const { id, condition, rangeC, windKmh, snowCm, outlook } = scenario;
  const measuredAt = now - (now % MEASUREMENT_INTERVAL_MS);
  const days: Outlook = [[condition, 0], ...outlook];
  return {
    id,
    condition,
    tempC: computeTemperature(rangeC, measuredAt),
    windKmh,
    snowCm,
    visibilityM: VISIBILITIES_M[condition] ?? DEFAULT_VISIBILITY_M,
    recentRainMm: condition === 'rain' ? 3.4 : 0,
    forecast: days.map(([dayCondition, changeC], dayOffset) => ({
      date: lightFormat(toLocalDate(now + dayOffset * DAY_MS), 'yyyy-MM-dd'),
      minC: rangeC[0] + changeC,
      maxC: rangeC[1] + changeC,
      condition: dayCondition,
    })),
    updatedAt: new Date(measuredAt),
  };
}
