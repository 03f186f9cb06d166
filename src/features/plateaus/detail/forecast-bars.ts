import type { ForecastDay } from '../plateau-rules';

/** The ends of a day's bar, as fractions of the track from 0 to 1. */
export interface BarExtent {
  start: number;
  end: number;
}

/** The track spans the temperatures of `visibleDays`. Null when `day` lacks a temperature. */
export function computeBarExtent(day: ForecastDay, visibleDays: ForecastDay[]): BarExtent | null {
  if (day.minC === null || day.maxC === null) return null;
  const temperatures = visibleDays
    .flatMap(({ minC, maxC }) => [minC, maxC])
    .filter((tempC) => tempC !== null);
  const lowestC = Math.min(...temperatures);
  const spanC = Math.max(...temperatures) - lowestC;
  if (spanC === 0) return { start: 0, end: 1 };
  return { start: (day.minC - lowestC) / spanC, end: (day.maxC - lowestC) / spanC };
}
