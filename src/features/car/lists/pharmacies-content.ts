import type { TFunction } from 'i18next';

import {
  findNearestOpenPharmacies,
  hasEarlyDutyEnd,
  isPharmacyListOutdated,
  type PharmacyList,
  type RankedPharmacy,
} from '@/features/pharmacies/pharmacy-rules';
import { formatDistance } from '@/i18n/format';
import type { Position } from '@/lib/geometry';
import { joinDetails } from '@/lib/text';
import { formatClockTime } from '@/lib/time';

import { describeSnapshot, type ListSnapshot } from '../list-snapshot';
import type { ItemRow, ListContent } from './list-rows';

function buildPharmacyRow(pharmacy: RankedPharmacy, t: TFunction): ItemRow {
  return {
    id: pharmacy.id,
    title: joinDetails(pharmacy.name, pharmacy.district),
    detail: joinDetails(
      pharmacy.distanceM !== null && formatDistance(pharmacy.distanceM, t),
      hasEarlyDutyEnd(pharmacy) &&
        t('pharmacies.duty.endsEarly', { time: formatClockTime(pharmacy.dutyEndsAt) }),
      pharmacy.landmark,
      pharmacy.address,
    ),
    icon: 'medkit',
    iconColor: 'accent',
  };
}

export function buildPharmaciesContent(
  pharmacies: ListSnapshot<PharmacyList>,
  origin: Position | null,
  now: number,
  t: TFunction,
): ListContent {
  const { list, freshness } = pharmacies;
  const snapshotStatus = describeSnapshot(pharmacies, now, t);
  if (!list || freshness.status === 'no-data') return { status: snapshotStatus, items: [] };

  const openPharmacies = findNearestOpenPharmacies(list, origin, now);
  const warning = joinDetails(
    isPharmacyListOutdated(list, now) && t('car.outdatedPharmacies'),
    openPharmacies.length === 0 ? t('car.noPharmacies') : !origin && t('car.unsortedPharmacies'),
    freshness.status === 'stale' && snapshotStatus.text,
  );
  return {
    status: warning
      ? { text: warning, color: 'caution' }
      : { text: t('pharmacies.current.label'), color: 'success' },
    items: openPharmacies.map((pharmacy) => buildPharmacyRow(pharmacy, t)),
  };
}
