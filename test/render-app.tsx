import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createBackend } from '@/api/backend';
import { Providers } from '@/providers';
import { hydrateStores, persistedStores } from '@/stores';
import { useEntitlementStore } from '@/stores/entitlement';

import { advanceTime } from './clock';
import { createFakeBilling } from './fakes/billing';
import { storageCredentialStore } from './fakes/credential-store';
import { createFakeLocation } from './fakes/location';
import { FakeMapView } from './fakes/map-view';
import { createFakePush } from './fakes/push';
import { FAKE_SERVER_URL, installFakeServer } from './fakes/server';
import { FakeTimePicker } from './fakes/time-picker';

/** Longer than the query cache's write throttle. */
const STORAGE_FLUSH_MS = 2000;

export function createFakeServices(overrides = {}) {
  return {
    backend: createBackend(FAKE_SERVER_URL, storageCredentialStore),
    billing: createFakeBilling(),
    location: createFakeLocation(),
    push: createFakePush(),
    AdSlot: () => null,
    TimePicker: FakeTimePicker,
    MapView: FakeMapView,
    applySystemTheme: jest.fn(),
    ...overrides,
  };
}

/** Launches the app at `path` through the real router, and lets its first requests finish. */
export async function renderApp(path, { responses, services: serviceOverrides, isPremium } = {}) {
  const server = installFakeServer(responses);
  const services = createFakeServices({
    billing: createFakeBilling({ isPremium }),
    ...serviceOverrides,
  });
  if (isPremium) {
    useEntitlementStore.setState({ premium: true, checkedAt: new Date().toISOString() });
  }
  await Promise.all([hydrateStores(), services.backend.cacheRestoration]);
  renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <Providers services={services}>{children}</Providers>,
  });
  await advanceTime(1);
  return { server, services };
}

/** Ends the app and clears its memory, so that the next `renderApp` has only what was stored. */
export async function terminateApp() {
  await advanceTime(STORAGE_FLUSH_MS);
  screen.unmount();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  persistedStores.forEach((store) => store.setState(store.getInitialState(), true));
  await AsyncStorage.multiSet(storedEntries);
}
