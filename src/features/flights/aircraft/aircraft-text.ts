import type { TFunction } from 'i18next';

import { formatDistance } from '@/i18n/format';
import { MISSING_VALUE } from '@/lib/text';

import type { NearbyAircraft } from './aircraft-rules';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** An aircraft without a callsign is named by its transponder address. */
export function formatCallsign({ callsign, icao24 }: NearbyAircraft): string {
  return callsign ?? icao24.toUpperCase();
}

/** To the nearest 10 m. A negative barometric altitude is shown as sea level. */
export function formatAltitude({ altitudeM }: NearbyAircraft, t: TFunction): string {
  return t('common.units.metres', { value: Math.max(0, Math.round(altitudeM / 10) * 10) });
}

export function formatHeading({ headingDeg }: NearbyAircraft, t: TFunction): string {
  if (headingDeg === null) return MISSING_VALUE;
  // A heading above 337.5° rounds to the index after the last, which is north again.
  return t(`flights.aircraft.compass.${COMPASS_POINTS[Math.round(headingDeg / 45)] ?? 'n'}`);
}

/** Gives `THY2834, irtifa 910 m, havalimanına 17 km`, for screen readers. */
export function describeAircraft(aircraft: NearbyAircraft, t: TFunction): string {
  return t('flights.aircraft.spoken', {
    callsign: formatCallsign(aircraft),
    altitude: formatAltitude(aircraft, t),
    distance: formatDistance(aircraft.distanceM, t),
  });
}
