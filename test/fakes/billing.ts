import type { Billing, Entitlement } from '@/services/billing';

export const STORE_MODES = ['normal', 'no-offer', 'fail', 'stall'] as const;
/** `restorable` is a subscription that the phone learns of only by a restore, as after a reinstall. */
export const SUBSCRIPTION_STATES = ['none', 'active', 'expired', 'restorable'] as const;
export const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'refused'] as const;

export interface FakeBillingState {
  storeMode: (typeof STORE_MODES)[number];
  subscription: (typeof SUBSCRIPTION_STATES)[number];
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
  expiresAt: string | null;
}

interface FakeBilling extends Billing {
  state: FakeBillingState;
  emitEntitlementChange: () => void;
}

/** The dev entry uses this fake too, so it must not use the `jest` global. */
export function createFakeBilling({
  isPremium = false,
  ...overrides
}: Partial<FakeBillingState> & { isPremium?: boolean } = {}): FakeBilling {
  const listeners = new Set<() => void>();
  const state: FakeBillingState = {
    storeMode: 'normal',
    subscription: isPremium ? 'active' : 'none',
    purchaseOutcome: 'purchased',
    expiresAt: null,
    ...overrides,
  };

  async function connectToStore(): Promise<void> {
    if (state.storeMode === 'fail') throw new Error('storeMode is "fail"');
    if (state.storeMode === 'stall') await new Promise(() => undefined);
  }

  function getEntitlement(): Entitlement {
    return { premium: state.subscription === 'active', expiresAt: state.expiresAt };
  }

  return {
    state,
    async getOffer() {
      await connectToStore();
      return state.storeMode === 'no-offer' ? null : { displayPrice: '₺49,99' };
    },
    async buy() {
      await connectToStore();
      if (state.purchaseOutcome !== 'purchased') return { status: state.purchaseOutcome };
      state.subscription = 'active';
      return { status: 'purchased', entitlement: getEntitlement() };
    },
    async restore() {
      await connectToStore();
      if (state.subscription === 'restorable') state.subscription = 'active';
      return getEntitlement();
    },
    manage: connectToStore,
    async entitlement() {
      await connectToStore();
      return getEntitlement();
    },
    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEntitlementChange: () => listeners.forEach((listener) => listener()),
  };
}
