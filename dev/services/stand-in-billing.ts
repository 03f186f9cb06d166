import { openURL } from 'expo-linking';

import { SECOND_MS } from '@/lib/time';
import type { Billing } from '@/services/billing';
import { createFakeBilling, type FakeBillingState } from '@test/fakes/billing';

import { standInUrl } from '../addresses';

const CONTROL_URL = `${standInUrl}/controls/billing`;
const POLLING_INTERVAL_MS = 2 * SECOND_MS;

/** The subscription state that the app last received. */
let reportedSubscription: FakeBillingState['subscription'] | undefined;

async function fetchState(): Promise<FakeBillingState> {
  const response = await fetch(CONTROL_URL);
  return (await response.json()) as FakeBillingState;
}

/** Runs `operation` on a fake with the stand-in's state, and writes a changed subscription back. */
async function runOperation<T>(operation: (billing: Billing) => Promise<T>): Promise<T> {
  const initialState = await fetchState();
  const billing = createFakeBilling(initialState);
  const result = await operation(billing);
  const { subscription } = billing.state;
  if (subscription !== initialState.subscription) {
    await fetch(CONTROL_URL, {
      method: 'PUT',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ subscription }),
    });
  }
  reportedSubscription = subscription;
  return result;
}

/** Answers as the stand-in's control page says. */
export const standInBilling: Billing = {
  getOffer: async () => createFakeBilling(await fetchState()).getOffer(),
  buy: () => runOperation((billing) => billing.buy()),
  restore: () => runOperation((billing) => billing.restore()),
  entitlement: () => runOperation((billing) => billing.entitlement()),
  async manage() {
    await openURL(standInUrl);
  },
  onEntitlementChange(listener) {
    async function pollSubscription(): Promise<void> {
      const state = await fetchState().catch(() => null);
      if (state && state.subscription !== reportedSubscription) listener();
    }
    const timer = setInterval(() => void pollSubscription(), POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
