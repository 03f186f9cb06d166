import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/services';
import type { Billing } from '@/services/billing';
import { useIsPremium } from '@/stores/entitlement';

import { saveEntitlement } from '../entitlement-updates';

export type StoreAction = 'buy' | 'restore' | 'manage';

export type Notice =
  | 'purchased'
  | 'restored'
  | 'pending'
  | 'cancelled'
  | 'refused'
  | 'nothingToRestore'
  | 'unreachable'
  | 'manageFailed';

async function buySubscription(billing: Billing): Promise<Notice> {
  const result = await billing.buy();
  if (result.status === 'purchased') saveEntitlement(result.entitlement);
  return result.status;
}

async function restoreSubscription(billing: Billing): Promise<Notice | null> {
  const entitlement = await billing.restore();
  if (!entitlement) return null;
  saveEntitlement(entitlement);
  return entitlement.premium ? 'restored' : 'nothingToRestore';
}

async function performAction(action: StoreAction, billing: Billing): Promise<Notice | null> {
  try {
    if (action === 'buy') return await buySubscription(billing);
    if (action === 'restore') return await restoreSubscription(billing);
    await billing.manage();
    return null;
  } catch {
    return action === 'manage' ? 'manageFailed' : 'unreachable';
  }
}

/** The entitlement can change after a notice appears, as when a pending purchase completes. */
function isNoticeCurrent(notice: Notice, isPremium: boolean): boolean {
  if (notice === 'manageFailed') return true;
  return notice === 'purchased' || notice === 'restored' ? isPremium : !isPremium;
}

/** Runs the paywall's store calls, and holds the notice that the latest one produced. */
export function useStoreActions() {
  const { billing } = useServices();
  const isPremium = useIsPremium();
  const mutation = useMutation({
    mutationFn: (action: StoreAction) => performAction(action, billing),
  });
  return {
    notice: mutation.data && isNoticeCurrent(mutation.data, isPremium) ? mutation.data : null,
    runningAction: mutation.isPending ? mutation.variables : null,
    runAction: mutation.mutate,
  };
}
