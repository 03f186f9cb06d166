/** The monthly subscription. */
export interface Offer {
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
}

export interface Entitlement {
  premium: boolean;
  /** Null on Google Play, which reports no expiry. It is in the past during a grace period. */
  expiresAt: string | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' | 'cancelled' | 'refused' };

/** A method rejects when the store gives no answer. A rejection never means "not subscribed". */
export interface Billing {
  /** Null when the subscription is not for sale in this build or store. */
  getOffer: () => Promise<Offer | null>;
  buy: () => Promise<PurchaseResult>;
  /** Can show a sign-in prompt, so call it only from a button. Null when the user cancels it. */
  restore: () => Promise<Entitlement | null>;
  /** Opens the store's subscription page. */
  manage: () => Promise<void>;
  entitlement: () => Promise<Entitlement>;
  /** Reports a renewal, a refund or a completed pending purchase. Returns the unsubscriber. */
  onEntitlementChange: (listener: () => void) => () => void;
}
