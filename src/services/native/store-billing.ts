import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import {
  findStoreBillingModule,
  type StoreBillingModule,
  type StorePurchase,
} from '../../../modules/store-billing';
import type { Billing, Entitlement, PurchaseResult } from '../billing';

/** The subscription's id in both App Store Connect and the Play Console. */
const PRODUCT_ID = 'yoroz_premium_monthly';

function requireStoreModule(): StoreBillingModule {
  const storeModule = findStoreBillingModule();
  if (!storeModule) throw new Error('The StoreBilling native module is not linked in this build');
  return storeModule;
}

function findSubscription(purchases: StorePurchase[], state: StorePurchase['state']) {
  return purchases.find(
    (purchase) => purchase.state === state && purchase.productIds.includes(PRODUCT_ID),
  );
}

/** Returns what `purchases` grant, and acknowledges the purchase that grants it. */
function processPurchases(purchases: StorePurchase[]): Entitlement {
  const subscription = findSubscription(purchases, 'purchased');
  if (!subscription) return { premium: false, expiresAt: null };

  const { unacknowledgedToken, expiresAtMs } = subscription;
  if (unacknowledgedToken) {
    // Google Play refunds after 3 days without this. The next entitlement check retries a failure.
    requireStoreModule()
      .acknowledgePurchase(unacknowledgedToken)
      .catch(() => undefined);
  }
  return { premium: true, expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : null };
}

function completePurchase(purchases: StorePurchase[]): PurchaseResult {
  const entitlement = processPurchases(purchases);
  if (entitlement.premium) return { status: 'purchased', entitlement };
  return { status: findSubscription(purchases, 'pending') ? 'pending' : 'refused' };
}

async function queryEntitlement(): Promise<Entitlement> {
  return processPurchases(await requireStoreModule().getPurchases());
}

function getManagementUrl(): string {
  if (Platform.OS === 'ios') return 'https://apps.apple.com/account/subscriptions';
  const packageName = Constants.expoConfig?.android?.package;
  return `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_ID}&package=${packageName}`;
}

export const storeBilling: Billing = {
  async getOffer() {
    const displayPrice = await findStoreBillingModule()?.getDisplayPrice(PRODUCT_ID);
    return displayPrice ? { displayPrice } : null;
  },
  async buy() {
    const storeModule = requireStoreModule();
    const result = await storeModule.purchaseSubscription(PRODUCT_ID);
    switch (result.outcome) {
      case 'completed':
        return completePurchase(result.purchases);
      case 'already-owned':
        return completePurchase(await storeModule.getPurchases());
      default:
        return { status: result.outcome };
    }
  },
  async restore() {
    if (Platform.OS === 'ios' && !(await requireStoreModule().syncPurchases())) return null;
    return queryEntitlement();
  },
  async manage() {
    await openURL(getManagementUrl());
  },
  entitlement: queryEntitlement,
  onEntitlementChange(listener) {
    const subscription = findStoreBillingModule()?.addListener('onPurchasesUpdated', listener);
    return () => subscription?.remove();
  },
};
