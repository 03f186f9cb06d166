import { SECOND_MS } from '@/lib/time';
import type { CarVisibilityHandlers } from '@/services/car-screen';

export const REFRESH_INTERVAL_MS = 30 * SECOND_MS;
/** The platforms' limit for updates of one template. */
export const MIN_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Refreshes the visible template only. The query cache does not poll in the phone's background. */
export interface RefreshScheduler {
  /** Starts refreshing a template that is about to be shown, and returns its handlers. */
  registerTemplate: (refreshTemplate: () => Promise<void>) => CarVisibilityHandlers;
  refreshVisibleTemplate: () => void;
  stop: () => void;
}

function throttleRefresh(refreshTemplate: () => Promise<void>): () => void {
  let nextAllowedAt = 0;
  return () => {
    if (Date.now() < nextAllowedAt) return;
    nextAllowedAt = Infinity;
    void refreshTemplate().finally(() => {
      nextAllowedAt = Date.now() + MIN_REFRESH_INTERVAL_MS;
    });
  };
}

export function createRefreshScheduler(): RefreshScheduler {
  let activeRefresh: (() => void) | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;

  function stop(): void {
    clearInterval(timer);
    activeRefresh = undefined;
  }

  function startRefreshing(refresh: () => void): void {
    stop();
    activeRefresh = refresh;
    timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    // Timers can stop while an iPhone is locked, so each appearance refreshes too.
    refresh();
  }

  return {
    registerTemplate(refreshTemplate) {
      const refresh = throttleRefresh(refreshTemplate);
      // Android Auto does not report the map's first appearance.
      startRefreshing(refresh);
      return {
        onAppear: () => startRefreshing(refresh),
        onDisappear: () => {
          if (activeRefresh === refresh) stop();
        },
      };
    },
    refreshVisibleTemplate: () => activeRefresh?.(),
    stop,
  };
}
