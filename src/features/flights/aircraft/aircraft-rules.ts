import type { Schemas } from '@/api/types';
import { measureDistanceM, type Position } from '@/lib/geometry';
import { MINUTE_MS } from '@/lib/time';

export type NearbyAircraft = Schemas['Aircraft'] & {
  /** The ground distance from the airport. */
  distanceM: number;
};

/** The middle of the runway. */
export const AIRPORT_POSITION: Position = { lat: 40.995, lng: 39.79 };

export const AIRCRAFT_STALE_AFTER_MS = 2 * MINUTE_MS;

/** A receiver also sees traffic that is hundreds of kilometres from Trabzon. */
const MAX_DISTANCE_M = 200_000;

/** Nearest to the airport first. */
export function findNearbyAircraft(aircraftList: Schemas['Aircraft'][]): NearbyAircraft[] {
  return aircraftList
    .map((aircraft) => ({ ...aircraft, distanceM: measureDistanceM(AIRPORT_POSITION, aircraft) }))
    .filter(({ distanceM }) => distanceM <= MAX_DISTANCE_M)
    .sort((left, right) => left.distanceM - right.distanceM);
}
