import { UTCDate } from '@date-fns/utc';
import { lightFormat } from 'date-fns/lightFormat';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Europe/Istanbul is UTC+3 all year. On Hermes a named zone would need large Intl polyfills. */
const LOCAL_UTC_OFFSET_MS = 3 * HOUR_MS;

/** Milliseconds since the epoch, or an ISO 8601 timestamp. */
export type Instant = number | string;

/** Returns a date whose fields are Trabzon's wall clock. Its `getTime()` is not `instant`. */
export function toLocalDate(instant: Instant): UTCDate {
  return new UTCDate(new Date(instant).getTime() + LOCAL_UTC_OFFSET_MS);
}

export function getMillisecondsSinceMidnight(instant: Instant): number {
  return toLocalDate(instant).getTime() % DAY_MS;
}

export function isNight(instant: Instant): boolean {
  const hour = toLocalDate(instant).getHours();
  return hour < 6 || hour >= 20;
}

export function formatClockTime(instant: Instant): string {
  return lightFormat(toLocalDate(instant), 'HH:mm');
}

/** Never negative, even when the phone's clock is behind the server's. */
export function getAgeMs(instant: Instant, now: number): number {
  return Math.max(0, now - new Date(instant).getTime());
}
