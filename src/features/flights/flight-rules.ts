import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameMinute } from 'date-fns/isSameMinute';

import type { Schemas } from '@/api/types';
import { matchesSearch } from '@/lib/search';
import { type Instant, MINUTE_MS, toLocalDate } from '@/lib/time';

export type Flight = Schemas['Flight'];
export type FlightDirection = Schemas['FlightDirection'];

interface FlightDay {
  /** Calendar days from today: -1 is yesterday. */
  dayOffset: number;
  flights: Flight[];
}

export const FLIGHTS_STALE_AFTER_MS = 30 * MINUTE_MS;

function countLocalDays(from: Instant, to: Instant): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

/** A cancelled flight can still carry its last estimate, which no longer applies. */
export function getDisplayedTime({ status, scheduled, actual }: Flight): string {
  return status === 'cancelled' ? scheduled : (actual ?? scheduled);
}

export function hasTimeChanged(flight: Flight): boolean {
  return !isSameMinute(getDisplayedTime(flight), flight.scheduled);
}

/** Gives 1 for a flight that is scheduled at 23:10 and expected at 01:15. */
export function getDayShift(flight: Flight): number {
  return countLocalDays(flight.scheduled, getDisplayedTime(flight));
}

/** Each word of `searchText` must occur in the number or in the city. */
export function filterFlights(flights: Flight[], searchText: string): Flight[] {
  const words = searchText.split(/\s+/);
  return flights.filter(({ number, city }) =>
    words.every((word) => matchesSearch(number, word) || matchesSearch(city, word)),
  );
}

/** Groups by the scheduled date in Trabzon. `flights` is ordered by `scheduled`. */
export function groupFlightsByDay(flights: Flight[], now: number): FlightDay[] {
  const days: FlightDay[] = [];
  for (const flight of flights) {
    const dayOffset = countLocalDays(now, flight.scheduled);
    const lastDay = days.at(-1);
    if (lastDay?.dayOffset === dayOffset) lastDay.flights.push(flight);
    else days.push({ dayOffset, flights: [flight] });
  }
  return days;
}
