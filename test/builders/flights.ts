import { getTimestampMinutesAgo } from '../clock';

/** `time` is Trabzon's wall clock. The tests start on 8 January. */
export function buildLocalTimestamp(time, date = '2027-01-08') {
  return new Date(`${date}T${time}:00+03:00`).toISOString();
}

/** An arrival from İstanbul that is due at 18:05, with no estimate. */
export function buildFlight(overrides = {}) {
  const flight = {
    number: 'TK2834',
    direction: 'arr',
    city: 'İstanbul',
    scheduled: buildLocalTimestamp('18:05'),
    actual: null,
    status: 'scheduled',
    delayMin: 0,
    gate: null,
    belt: null,
    ...overrides,
  };
  return { id: `${flight.number}-${flight.direction}-${flight.scheduled}`, ...flight };
}

/** On approach, 17 km from the airport. */
export function buildAircraft(overrides = {}) {
  return {
    icao24: '4bb1c5',
    callsign: 'THY2834',
    lat: 41.05,
    lng: 39.6,
    altitudeM: 1524,
    headingDeg: 112,
    seenAt: getTimestampMinutesAgo(1),
    ...overrides,
  };
}
