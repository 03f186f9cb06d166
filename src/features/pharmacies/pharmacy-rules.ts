import type { Schemas } from '@/api/types';
import { measureDistanceM, type Position } from '@/lib/geometry';
import { DAY_MS } from '@/lib/time';

export type Pharmacy = Schemas['Pharmacy'];
export type PharmacyList = Schemas['PharmacyList'];

export interface RankedPharmacy extends Pharmacy {
  /** Null when the position of the user or of the pharmacy is unknown. */
  distanceM: number | null;
  /** Always false in an outdated list, whose own warning covers every pharmacy. */
  hasDutyEnded: boolean;
}

export interface NearbyPharmacy extends RankedPharmacy {
  distanceM: number;
}

/** The duty day of `dutyDate` runs from 08:00 on that date to 08:00 on the next, in Trabzon. */
function getDutyDayEnd(dutyDate: string): number {
  return Date.parse(`${dutyDate}T08:00:00+03:00`) + DAY_MS;
}

/** Also true for a cached list whose duty day has ended since the server sent it. */
export function isPharmacyListOutdated(list: PharmacyList, now: number): boolean {
  return list.isOutdated || (list.dutyDate !== null && now >= getDutyDayEnd(list.dutyDate));
}

export function hasEarlyDutyEnd(pharmacy: Pharmacy): boolean {
  return Date.parse(pharmacy.dutyEndsAt) < getDutyDayEnd(pharmacy.dutyDate);
}

function getPharmacyPosition({ lat, lng }: Pharmacy): Position | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** The position, or else a postal address for the maps app to look up. */
export function getPharmacyDestination(pharmacy: Pharmacy): Position | string {
  const addressParts = [pharmacy.address || pharmacy.name, pharmacy.district, 'Trabzon'];
  return getPharmacyPosition(pharmacy) ?? addressParts.filter(Boolean).join(', ');
}

function comparePharmacies(left: RankedPharmacy, right: RankedPharmacy): number {
  return (
    Number(left.hasDutyEnded) - Number(right.hasDutyEnded) ||
    (left.distanceM ?? Number.MAX_VALUE) - (right.distanceM ?? Number.MAX_VALUE)
  );
}

/**
 * Returns every pharmacy of `list`: nearest first, then those without a position, then ended duties.
 * Without `origin`, open pharmacies keep the server's order, which is by district.
 */
export function sortPharmaciesByDistance(
  list: PharmacyList,
  origin: Position | null,
  now: number,
): RankedPharmacy[] {
  const isOutdated = isPharmacyListOutdated(list, now);
  return list.items
    .map((pharmacy) => {
      const position = getPharmacyPosition(pharmacy);
      return {
        ...pharmacy,
        distanceM: origin && position ? measureDistanceM(origin, position) : null,
        hasDutyEnded: !isOutdated && now >= Date.parse(pharmacy.dutyEndsAt),
      };
    })
    .sort(comparePharmacies);
}

/** The order of `sortPharmaciesByDistance`, without ended duties. */
export function findNearestOpenPharmacies(
  list: PharmacyList,
  origin: Position | null,
  now: number,
): RankedPharmacy[] {
  return sortPharmaciesByDistance(list, origin, now).filter((pharmacy) => !pharmacy.hasDutyEnded);
}

/** Whether `pharmacy` may be presented as the nearest one. */
export function isNearestCandidate(pharmacy: RankedPharmacy): pharmacy is NearbyPharmacy {
  return !pharmacy.hasDutyEnded && pharmacy.distanceM !== null;
}
