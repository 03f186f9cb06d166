import { focusManager, onlineManager } from '@tanstack/react-query';
import isDeepEqual from 'fast-deep-equal';
import { create } from 'zustand';

import type { Backend } from '@/api/backend';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { hasAnyAlert, useAlertPreferencesStore } from '@/stores/alert-preferences';
import { useAppearanceStore } from '@/stores/appearance';
import { useEntitlementStore } from '@/stores/entitlement';

import { buildDeviceSettings, type DeviceSettings } from './device-settings';

const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** The number of consecutive failed attempts to send the settings. */
export const useSyncFailureCount = create(() => 0);

/** False for the initial state, so neither a first launch nor a data deletion registers a device. */
function isSyncRequired(): boolean {
  const preferences = useAlertPreferencesStore.getState();
  return hasAnyAlert(preferences) || preferences.hasAlertsOnServer;
}

/**
 * Sends the settings at launch, on resume and after every change, and returns a function that
 * stops it. At most one request is in flight, so older settings never overwrite newer ones.
 */
export function startSettingsSync({ client, device }: Backend): () => void {
  /** Undefined when the settings must be sent even if they have not changed. */
  let attemptedSettings: DeviceSettings | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let isStopped = false;

  function hasUnsentChanges(): boolean {
    return isSyncRequired() && !isDeepEqual(buildDeviceSettings(), attemptedSettings);
  }

  function sendSettings(): Promise<unknown> {
    // The body is built per attempt, so a retry after 401 never restores deleted settings.
    return device.sendRequest((headers) => {
      attemptedSettings = buildDeviceSettings();
      return client.PUT('/devices/me', { headers, body: attemptedSettings });
    });
  }

  async function sendUnsentChanges(): Promise<void> {
    clearTimeout(retryTimer);
    isSending = true;
    useAlertPreferencesStore.setState({ hasAlertsOnServer: true });
    try {
      while (hasUnsentChanges()) await sendSettings();
      useAlertPreferencesStore.setState((state) => ({ hasAlertsOnServer: hasAnyAlert(state) }));
      useSyncFailureCount.setState(0);
    } catch {
      if (!isStopped) scheduleRetry();
    } finally {
      isSending = false;
    }
  }

  function scheduleRetry(): void {
    const failureCount = useSyncFailureCount.getState();
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    // Until the timer fires, only a further change causes an attempt.
    attemptedSettings = buildDeviceSettings();
    retryTimer = setTimeout(resendSettings, delayMs);
    useSyncFailureCount.setState(failureCount + 1);
  }

  function syncSettings(): void {
    if (!isSyncRequired()) {
      attemptedSettings = undefined;
      useSyncFailureCount.setState(0);
    }
    if (!isSending && hasUnsentChanges()) void sendUnsentChanges();
  }

  function resendSettings(): void {
    attemptedSettings = undefined;
    syncSettings();
  }

  const unsubscribers = [
    useAlertPreferencesStore.subscribe(syncSettings),
    useAppearanceStore.subscribe(syncSettings),
    useEntitlementStore.subscribe(syncSettings),
    onlineManager.subscribe((isOnline) => isOnline && resendSettings()),
    focusManager.subscribe((isFocused) => isFocused && resendSettings()),
    device.subscribeToRegistration(resendSettings),
  ];
  syncSettings();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    useSyncFailureCount.setState(0);
  };
}
