import { useSyncExternalStore } from 'react';
import { AppState, type NativeEventSubscription } from 'react-native';

import { SECOND_MS } from './time';

const TICK_MS = 10 * SECOND_MS;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

/** Ticks are aligned to the wall clock, so one falls exactly on each minute. */
function scheduleTick(): void {
  clearTimeout(timer);
  timer = setTimeout(emitTick, TICK_MS - (Date.now() % TICK_MS));
}

function emitTick(): void {
  listeners.forEach((listener) => listener());
  scheduleTick();
}

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) {
    scheduleTick();
    // Timers are suspended in the background, so ages are refreshed on return.
    appStateSubscription = AppState.addEventListener('change', emitTick);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearTimeout(timer);
      appStateSubscription?.remove();
    }
  };
}

function getTickTime(): number {
  return Math.floor(Date.now() / TICK_MS) * TICK_MS;
}

/** The current time in steps of 10 seconds, from one timer that all components share. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToTicks, getTickTime);
}
