import type { Billing, Entitlement } from '@/services/billing';
import { useEntitlementStore } from '@/stores/entitlement';

/** Keeps a slow check from overwriting the result of a later check, purchase or restore. */
let latestUpdateId = 0;

export function saveEntitlement(entitlement: Entitlement): void {
  latestUpdateId += 1;
  useEntitlementStore.setState({ ...entitlement, checkedAt: new Date().toISOString() });
}

/** A failed check keeps the cached entitlement. */
export async function checkEntitlement(billing: Billing): Promise<void> {
  latestUpdateId += 1;
  const updateId = latestUpdateId;
  const entitlement = await billing.entitlement().catch(() => null);
  if (entitlement && updateId === latestUpdateId) saveEntitlement(entitlement);
}
