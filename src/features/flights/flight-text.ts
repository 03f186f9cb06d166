import type { TFunction } from 'i18next';

import { getLanguage } from '@/i18n';
import { formatLocalDate, formatTimestamp } from '@/i18n/format';
import { joinDetails } from '@/lib/text';
import { DAY_MS, formatClockTime } from '@/lib/time';

import { type Flight, getDisplayedTime, hasTimeChanged } from './flight-rules';

/** A three-letter ICAO or two-character IATA airline code, then the number. */
const FLIGHT_NUMBER_PATTERN = /^([A-Z]{3}|[A-Z][A-Z\d]|\d[A-Z])(\d{1,4}[A-Z]?)$/;

/** Gives `TK 2834`, `G9 283` or `KNE 512`. Any other form is returned unchanged. */
export function formatFlightNumber(flight: Flight): string {
  return flight.number.replace(FLIGHT_NUMBER_PATTERN, '$1 $2');
}

/** The actual or estimated time when there is one, else the scheduled time. */
export function formatFlightTime(flight: Flight): string {
  return formatClockTime(getDisplayedTime(flight));
}

/** Gives `40 dk`, `2 sa` or `2 sa 5 dk`. */
function formatDelay(delayMin: number, t: TFunction): string {
  const hours = Math.floor(delayMin / 60);
  const minutes = delayMin % 60;
  const parts = [
    hours > 0 && t('flights.hours', { value: hours }),
    minutes > 0 && t('common.units.minutes', { value: minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}

function formatStatusName({ status, direction }: Flight, t: TFunction): string {
  const isEnRoute = status === 'departed' && direction === 'arr';
  return t(`flights.status.${isEnRoute ? 'enRoute' : status}`);
}

/** Gives `İndi`, or `40 dk rötar` for a delay of known length. */
export function formatFlightStatus(flight: Flight, t: TFunction): string {
  return flight.status === 'delayed' && flight.delayMin > 0
    ? t('flights.delayedBy', { duration: formatDelay(flight.delayMin, t) })
    : formatStatusName(flight, t);
}

function listGateAndBelt({ gate, belt }: Flight, t: TFunction): (string | null)[] {
  return [gate && t('flights.gate', { gate }), belt && t('flights.belt', { belt })];
}

/** The gate and the belt, after any delay that the status text does not state. */
export function listFlightDetails(flight: Flight, t: TFunction): string[] {
  if (flight.status === 'cancelled') return [];
  const isDelayShown = flight.status !== 'delayed' && flight.delayMin > 0;
  const delayText = isDelayShown && `+${formatDelay(flight.delayMin, t)}`;
  return [delayText, ...listGateAndBelt(flight, t)].filter((text) => typeof text === 'string');
}

export function formatFlightDetails(flight: Flight, t: TFunction): string {
  return joinDetails(...listFlightDetails(flight, t));
}

/** The whole row as one sentence, for screen readers. */
export function describeFlight(flight: Flight, t: TFunction): string {
  // The new time includes its date when that differs from the scheduled date.
  const newTime = formatTimestamp(
    getDisplayedTime(flight),
    Date.parse(flight.scheduled),
    getLanguage(),
  );
  const summary = [
    flight.city,
    formatFlightNumber(flight),
    formatStatusName(flight, t),
    t('flights.spoken.scheduledTime', { time: formatClockTime(flight.scheduled) }),
  ];
  const details = [
    hasTimeChanged(flight) && t('flights.spoken.newTime', { time: newTime }),
    flight.delayMin > 0 && t('flights.spoken.delay', { minutes: flight.delayMin }),
    ...listGateAndBelt(flight, t),
  ];
  const parts = flight.status === 'cancelled' ? summary : [...summary, ...details];
  return parts.filter(Boolean).join(', ');
}

export function formatDayTitle(dayOffset: number, now: number, t: TFunction): string {
  if (dayOffset === -1) return t('flights.day.yesterday');
  if (dayOffset === 0) return t('flights.day.today');
  if (dayOffset === 1) return t('flights.day.tomorrow');
  return formatLocalDate(now + dayOffset * DAY_MS, getLanguage(), {
    day: 'numeric',
    month: 'long',
  });
}
