import type { Position } from '@/lib/geometry';
import type { LocationService } from '@/services/location';

/** The car never asks for the permission, because the prompt would appear on the phone. */
export async function hasLocationPermission(location: LocationService): Promise<boolean> {
  return (await location.getPermission().catch(() => null)) === 'granted';
}

/** Null without a fix. A last known position is of no use in a moving car. */
export function findPosition(
  location: LocationService,
  maxErrorM?: number,
): Promise<Position | null> {
  return location.getCurrentPosition(maxErrorM).catch(() => null);
}
