import { AIRPORT_POSITION } from '@/features/flights/aircraft/aircraft-rules';
import { translatePosition } from '@/lib/geometry';

/** Offsets are from the airport. */
export type Waypoint = [minute: number, eastKm: number, northKm: number, altitudeM: number];

/** Along the coast to runway 11. Minute 0 is the landing. */
export const APPROACH_PATH: Waypoint[] = [
  [-14, -66, 38, 4200],
  [-8, -33, 14, 1850],
  [0, -1.2, 0.5, 35],
];

/** From runway 11, then left over the sea. Minute 0 is the take-off. */
export const CLIMB_PATH: Waypoint[] = [
  [0, 1.2, -0.5, 60],
  [1, 6, -2.5, 650],
  [3, 13, 8, 2000],
  [5, 4, 21, 3400],
  [12, -64, 44, 7600],
];

interface Overflight {
  callsign: string;
  /** It starts at minute 0, and repeats every `OVERFLIGHT_INTERVAL_MIN`. */
  path: Waypoint[];
}

export const OVERFLIGHT_INTERVAL_MIN = 10;

export const OVERFLIGHTS: Overflight[] = [
  {
    callsign: 'THY382',
    path: [
      [0, -60, 52, 10_670],
      [9, 60, 60, 10_670],
    ],
  },
  {
    callsign: 'AHY75',
    path: [
      [0, 60, 22, 10_970],
      [9, -60, 42, 10_970],
    ],
  },
  {
    callsign: 'QTR8KW',
    path: [
      [0, 55, -45, 11_580],
      [9.5, -25, 65, 11_580],
    ],
  },
  {
    callsign: 'UAE134',
    path: [
      [0, -45, 60, 11_280],
      [9, 30, -48, 11_280],
    ],
  },
  {
    callsign: 'TCHLK',
    path: [
      [0, 16, 4, 450],
      [5, 34, 9, 450],
      [10, 16, 4, 450],
    ],
  },
];

/** Returns undefined when `minute` is before or after the path. */
export function interpolatePath(path: Waypoint[], minute: number) {
  const start = path.findLast(([waypointMinute]) => waypointMinute <= minute);
  const end = path.find(([waypointMinute]) => waypointMinute > minute);
  if (!start || !end) return undefined;

  const [startMinute, startEastKm, startNorthKm, startAltitudeM] = start;
  const [endMinute, endEastKm, endNorthKm, endAltitudeM] = end;
  const fraction = (minute - startMinute) / (endMinute - startMinute);
  const interpolateValue = (from: number, to: number) => from + (to - from) * fraction;
  const headingRadians = Math.atan2(endEastKm - startEastKm, endNorthKm - startNorthKm);
  return {
    ...translatePosition(AIRPORT_POSITION, {
      east: 1000 * interpolateValue(startEastKm, endEastKm),
      north: 1000 * interpolateValue(startNorthKm, endNorthKm),
    }),
    altitudeM: interpolateValue(startAltitudeM, endAltitudeM),
    headingDeg: Math.round((headingRadians * 180) / Math.PI + 360) % 360,
  };
}
