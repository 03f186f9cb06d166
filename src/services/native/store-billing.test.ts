import { Linking, Platform } from 'react-native';

import { storeBilling } from './store-billing';
import { findStoreBillingModule } from '../../../modules/store-billing';

jest.mock('../../../modules/store-billing');
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.yoroz.trabzon' } } }));

const PREMIUM = { premium: true, expiresAt: null };
const FREE = { premium: false, expiresAt: null };

function buildPurchase(overrides = {}) {
  return { productIds: ['yoroz_premium_monthly'], state: 'purchased', ...overrides };
}

/** Has only the functions that the current platform's native module defines. */
function mockStoreModule({ purchases = [], outcome = 'completed', price = '₺49,99' } = {}) {
  const storeModule = {
    getDisplayPrice: jest.fn(async () => price),
    purchaseSubscription: jest.fn(async () =>
      outcome === 'completed' ? { outcome, purchases } : { outcome },
    ),
    getPurchases: jest.fn(async () => purchases),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    ...Platform.select({
      ios: { syncPurchases: jest.fn(async () => true) },
      android: { acknowledgePurchase: jest.fn(async () => undefined) },
    }),
  };
  jest.mocked(findStoreBillingModule).mockReturnValue(storeModule);
  return storeModule;
}

describe('getOffer', () => {
  it('returns the price as the store formats it', async () => {
    mockStoreModule({ price: '1,99 €' });

    expect(await storeBilling.getOffer()).toEqual({ displayPrice: '1,99 €' });
  });

  it('returns null when the store does not know the product', async () => {
    mockStoreModule({ price: null });

    expect(await storeBilling.getOffer()).toBeNull();
  });

  it('returns null without the native module', async () => {
    jest.mocked(findStoreBillingModule).mockReturnValue(null);

    expect(await storeBilling.getOffer()).toBeNull();
  });
});

describe('buy', () => {
  it.each(['completed', 'already-owned'])('grants Premium for the outcome %s', async (outcome) => {
    mockStoreModule({ outcome, purchases: [buildPurchase()] });

    expect(await storeBilling.buy()).toEqual({ status: 'purchased', entitlement: PREMIUM });
  });

  it.each(['pending', 'cancelled', 'refused'])('reports the outcome %s', async (outcome) => {
    mockStoreModule({ outcome });

    expect(await storeBilling.buy()).toEqual({ status: outcome });
  });

  it.each([
    ['pending', 'pending'],
    ['unverified', 'refused'],
  ])('reports a completed flow whose purchase is %s as %s', async (state, expectedStatus) => {
    mockStoreModule({ purchases: [buildPurchase({ state })] });

    expect(await storeBilling.buy()).toEqual({ status: expectedStatus });
  });
});

describe('entitlement', () => {
  it('grants Premium during a grace period, when the expiry is past', async () => {
    const expiresAt = '2027-01-05T09:00:00.000Z';
    mockStoreModule({ purchases: [buildPurchase({ expiresAtMs: Date.parse(expiresAt) })] });

    expect(await storeBilling.entitlement()).toEqual({ premium: true, expiresAt });
  });

  it.each([{ state: 'pending' }, { state: 'unverified' }, { productIds: ['other_product'] }])(
    'grants nothing for a purchase with %j',
    async (overrides) => {
      mockStoreModule({ purchases: [buildPurchase(overrides)] });

      expect(await storeBilling.entitlement()).toEqual(FREE);
    },
  );

  it('rejects when the query fails', async () => {
    mockStoreModule().getPurchases.mockRejectedValue(new Error('Service unavailable'));

    await expect(storeBilling.entitlement()).rejects.toThrow('Service unavailable');
  });

  it('rejects without the native module', async () => {
    jest.mocked(findStoreBillingModule).mockReturnValue(null);

    await expect(storeBilling.entitlement()).rejects.toThrow('not linked');
  });
});

it('restores an existing subscription', async () => {
  mockStoreModule({ purchases: [buildPurchase()] });

  expect(await storeBilling.restore()).toEqual(PREMIUM);
});

it('subscribes to the purchase updates of the store', () => {
  const storeModule = mockStoreModule();
  const listener = jest.fn();

  storeBilling.onEntitlementChange(listener);

  expect(storeModule.addListener).toHaveBeenCalledWith('onPurchasesUpdated', listener);
});

it('opens the subscription page of the platform’s store', async () => {
  await storeBilling.manage();

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android:
        'https://play.google.com/store/account/subscriptions?sku=yoroz_premium_monthly&package=app.yoroz.trabzon',
    }),
  );
});

if (Platform.OS === 'ios') {
  it('returns null from restore when the user cancels the sign-in', async () => {
    mockStoreModule().syncPurchases.mockResolvedValue(false);

    expect(await storeBilling.restore()).toBeNull();
  });

  it('shows no sign-in prompt for an entitlement check', async () => {
    const storeModule = mockStoreModule();

    await storeBilling.entitlement();

    expect(storeModule.syncPurchases).not.toHaveBeenCalled();
  });
}

if (Platform.OS === 'android') {
  const unacknowledgedPurchase = buildPurchase({ unacknowledgedToken: 'purchase-token' });

  it.each(['buy', 'entitlement'])('acknowledges a new purchase in %s', async (method) => {
    const storeModule = mockStoreModule({ purchases: [unacknowledgedPurchase] });

    await storeBilling[method]();

    expect(storeModule.acknowledgePurchase).toHaveBeenCalledWith('purchase-token');
  });

  it('does not acknowledge a pending purchase', async () => {
    const storeModule = mockStoreModule({
      purchases: [{ ...unacknowledgedPurchase, state: 'pending' }],
    });

    await storeBilling.entitlement();

    expect(storeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('grants Premium when the acknowledgement fails', async () => {
    const storeModule = mockStoreModule({ purchases: [unacknowledgedPurchase] });
    storeModule.acknowledgePurchase.mockRejectedValue(new Error('Network error'));

    expect(await storeBilling.entitlement()).toEqual(PREMIUM);
  });
}
