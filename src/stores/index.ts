import { useAlertPreferencesStore } from './alert-preferences';
import { useAppearanceStore } from './appearance';
import { useCameraPreferencesStore } from './camera-preferences';
import { useEntitlementStore } from './entitlement';

export const persistedStores = [
  useAlertPreferencesStore,
  useAppearanceStore,
  useCameraPreferencesStore,
  useEntitlementStore,
];

/** Loads every store from the phone's storage. An unreadable store keeps its defaults. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(persistedStores.map(async (store) => store.persist.rehydrate()));
}

/** Keeps the appearance and the entitlement. */
export function resetPersonalStores(): void {
  useAlertPreferencesStore.setState(useAlertPreferencesStore.getInitialState());
  useCameraPreferencesStore.setState(useCameraPreferencesStore.getInitialState());
}
