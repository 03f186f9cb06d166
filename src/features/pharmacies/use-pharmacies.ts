import { useEffect } from 'react';

import type { ApiClient } from '@/api/client';
import { createListQuery, useListQuery } from '@/api/list-query';
import { useFreshness } from '@/api/use-freshness';
import { useNow } from '@/lib/use-now';
import { useServices } from '@/services';

import {
  isNearestCandidate,
  isPharmacyListOutdated,
  sortPharmaciesByDistance,
} from './pharmacy-rules';
import { useOwnPosition } from './use-own-position';

const QUERY_KEY = ['pharmacies'] as const;

export function createPharmaciesQuery(client: ApiClient) {
  return createListQuery(QUERY_KEY, () => client.GET('/pharmacies'));
}

/** `pharmacies` is in display order, and is empty until the list has loaded. */
export function usePharmacies() {
  const { client, queryClient } = useServices().backend;
  const query = useListQuery(createPharmaciesQuery(client));
  const list = query.data;
  // A list expires with its duty day, not with its age.
  const freshness = useFreshness(query, list?.updatedAt, Infinity);
  const ownPosition = useOwnPosition();
  const now = useNow();

  const isOutdated = list !== undefined && isPharmacyListOutdated(list, now);
  const hasExpiredInCache = isOutdated && !list.isOutdated;
  // Repeats on each tick of `now`, because the phone can reach 08:00 before the server does.
  useEffect(() => {
    if (hasExpiredInCache) {
      void queryClient.invalidateQueries({ queryKey: QUERY_KEY }, { cancelRefetch: false });
    }
  }, [hasExpiredInCache, now, queryClient]);

  const pharmacies = list ? sortPharmaciesByDistance(list, ownPosition.position, now) : [];
  return {
    query,
    freshness,
    ownPosition,
    pharmacies,
    nearestPharmacy: pharmacies.find(isNearestCandidate),
    openCount: pharmacies.filter((pharmacy) => !pharmacy.hasDutyEnded).length,
    /** The list's duty date when that is not the current one, and otherwise null. */
    outdatedDutyDate: isOutdated ? list.dutyDate : null,
  };
}
