import { Router } from 'express';

import type { Schemas } from '@/api/types';
import { DAY_MS, getMillisecondsSinceMidnight, HOUR_MS, MINUTE_MS } from '@/lib/time';

import { type Rotation, TIMETABLE } from './flights-timetable';

const TURNAROUND_MS = 55 * MINUTE_MS;
const BOARDING_DURATION_MS = 46 * MINUTE_MS;
/** How long before the scheduled time each detail is published. */
const LEAD_TIMES_MS = { listing: 20 * HOUR_MS, estimate: 4 * HOUR_MS, gateOrBelt: HOUR_MS };
const LISTING_RETENTION_MS = 3 * HOUR_MS;

/** A dated arrival or departure. Times are milliseconds since the epoch. */
interface Movement extends Rotation {
  direction: Schemas['FlightDirection'];
  scheduled: number;
  actual: number;
}

function buildMovements(rotation: Rotation, midnight: number): Movement[] {
  const arrival = midnight + rotation.arrivalMinute * MINUTE_MS;
  const departure = arrival + TURNAROUND_MS;
  const delayMs = rotation.delayMin * MINUTE_MS;
  return [
    { ...rotation, direction: 'arr', scheduled: arrival, actual: arrival + delayMs },
    {
      ...rotation,
      direction: 'dep',
      number: rotation.number + 1,
      scheduled: departure,
      actual: departure + Math.max(0, delayMs),
    },
  ];
}

export function listMovements(now: number): Movement[] {
  const midnight = now - getMillisecondsSinceMidnight(now);
  return [midnight - DAY_MS, midnight, midnight + DAY_MS]
    .flatMap((dayStart) => TIMETABLE.flatMap((rotation) => buildMovements(rotation, dayStart)))
    .filter(
      ({ scheduled, actual }) =>
        actual >= now - LISTING_RETENTION_MS && scheduled <= now + LEAD_TIMES_MS.listing,
    );
}

/** A late flight stays `scheduled` here: the server derives `delayed` from its estimate. */
function getStatus(
  { isCancelled, direction, actual }: Movement,
  now: number,
): Schemas['FlightStatus'] {
  if (isCancelled) return 'cancelled';
  if (actual <= now) return direction === 'arr' ? 'landed' : 'departed';
  return direction === 'dep' && actual - now <= BOARDING_DURATION_MS ? 'boarding' : 'scheduled';
}

function buildItem(movement: Movement, now: number) {
  const { airline, number, direction, city, scheduled, actual, arrivalMinute } = movement;
  const gateOrBelt =
    scheduled - now <= LEAD_TIMES_MS.gateOrBelt ? String(((number + arrivalMinute) % 3) + 1) : null;
  return {
    number: `${airline}${number}`,
    direction,
    city,
    scheduled: new Date(scheduled),
    actual: scheduled - now <= LEAD_TIMES_MS.estimate ? new Date(actual) : null,
    status: getStatus(movement, now),
    gate: direction === 'dep' ? gateOrBelt : null,
    belt: direction === 'arr' ? gateOrBelt : null,
  };
}

export function createFlightRouter(): Router {
  return Router().get('/feeds/flight', (_request, response) => {
    const now = Date.now();
    response.json(listMovements(now).map((movement) => buildItem(movement, now)));
  });
}
