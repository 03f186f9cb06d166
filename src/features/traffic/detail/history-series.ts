import type { Schemas } from '@/api/types';
import { getMillisecondsSinceMidnight, MINUTE_MS } from '@/lib/time';

/** Readings further apart than this are not joined by a line. */
const MAX_READING_GAP_MS = 15 * MINUTE_MS;

export interface ChartPoint {
  time: string;
  /** Milliseconds since local midnight. */
  offsetMs: number;
  minutes: number;
}

/** Drops the points of an earlier day, which a cached history can hold. */
export function selectTodayPoints(
  history: Schemas['RouteHistoryPoint'][],
  now: number,
): ChartPoint[] {
  const midnight = now - getMillisecondsSinceMidnight(now);
  return history
    .map(({ time, currentMin }) => ({
      time,
      offsetMs: Date.parse(time) - midnight,
      minutes: currentMin,
    }))
    .filter((point) => point.offsetMs >= 0);
}

export function splitAtGaps(points: ChartPoint[]): ChartPoint[][] {
  const runs: ChartPoint[][] = [];
  let previousOffsetMs = -Infinity;
  for (const point of points) {
    if (point.offsetMs - previousOffsetMs > MAX_READING_GAP_MS) runs.push([]);
    runs.at(-1)?.push(point);
    previousOffsetMs = point.offsetMs;
  }
  return runs;
}

/** Three evenly spaced whole minutes that span `points` and `normalMin`. */
export function computeMinuteTicks(
  points: ChartPoint[],
  normalMin: number,
): [number, number, number] {
  const values = [normalMin, ...points.map((point) => point.minutes)];
  const low = Math.floor(Math.min(...values));
  // The minimum range keeps a day without congestion from looking like one with peaks.
  const step = Math.ceil((Math.max(normalMin * 1.5, ...values) - low) / 2);
  return [low, low + step, low + 2 * step];
}

export function findNearestIndex(points: ChartPoint[], offsetMs: number): number {
  const distances = points.map((point) => Math.abs(point.offsetMs - offsetMs));
  return distances.indexOf(Math.min(...distances));
}
