import type { TFunction } from 'i18next';

import { type Flight, getDisplayedTime } from '@/features/flights/flight-rules';
import {
  formatFlightDetails,
  formatFlightNumber,
  formatFlightStatus,
} from '@/features/flights/flight-text';
import { getLanguage } from '@/i18n';
import { formatTimestamp } from '@/i18n/format';
import { joinDetails } from '@/lib/text';
import { getAgeMs, MINUTE_MS } from '@/lib/time';
import type { ColorName } from '@/theme';

import { describeSnapshot, type ListSnapshot } from '../list-snapshot';
import type { ItemRow, ListContent } from './list-rows';

/** About as long as passengers take to leave the terminal. */
const MAX_FLIGHT_AGE_MS = 20 * MINUTE_MS;

const DISRUPTION_COLORS: Partial<Record<Flight['status'], ColorName>> = {
  delayed: 'warning',
  cancelled: 'danger',
};

function isFlightCurrent(flight: Flight, now: number): boolean {
  // A delayed flight without an estimate keeps its scheduled time, which can be long past.
  if (flight.status === 'delayed' && flight.actual === null) return true;
  return getAgeMs(getDisplayedTime(flight), now) <= MAX_FLIGHT_AGE_MS;
}

export function buildFlightsContent(
  flights: ListSnapshot<{ items: Flight[] }>,
  now: number,
  t: TFunction,
): ListContent {
  const items = (flights.list?.items ?? [])
    .filter((flight) => isFlightCurrent(flight, now))
    .map((flight): ItemRow => ({
      id: flight.id,
      title: joinDetails(flight.city, formatFlightNumber(flight)),
      detail: joinDetails(
        formatTimestamp(getDisplayedTime(flight), now, getLanguage()),
        formatFlightStatus(flight, t),
        formatFlightDetails(flight, t),
      ),
      icon: 'airplane',
      iconColor: DISRUPTION_COLORS[flight.status] ?? 'accent',
    }));
  const { text, color } = describeSnapshot(flights, now, t);
  const isEmpty = flights.freshness.status === 'live' && items.length === 0;
  return { status: { text: joinDetails(text, isEmpty && t('car.noFlights')), color }, items };
}
