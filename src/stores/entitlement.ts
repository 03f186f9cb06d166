import * as v from 'valibot';

import { DAY_MS, getAgeMs } from '@/lib/time';
import { useNow } from '@/lib/use-now';

import { createPersistedStore } from './create-persisted-store';

const OFFLINE_TRUST_PERIOD_MS = 7 * DAY_MS;

const nullableTimestamp = v.fallback(v.nullable(v.pipe(v.string(), v.isoTimestamp())), null);

/** The result of the last successful entitlement check. */
export const useEntitlementStore = createPersistedStore({
  name: 'entitlement',
  version: 1,
  fields: {
    premium: v.fallback(v.boolean(), false),
    expiresAt: nullableTimestamp,
    checkedAt: nullableTimestamp,
  },
});

type CachedEntitlement = ReturnType<typeof useEntitlementStore.getState>;

/** `expiresAt` is ignored: a subscription renews while the phone is offline. */
export function isPremiumActive({ premium, checkedAt }: CachedEntitlement, now: number): boolean {
  return premium && checkedAt !== null && getAgeMs(checkedAt, now) <= OFFLINE_TRUST_PERIOD_MS;
}

export function useIsPremium(): boolean {
  return isPremiumActive(useEntitlementStore(), useNow());
}
