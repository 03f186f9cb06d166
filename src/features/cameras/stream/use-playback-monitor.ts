import type { VideoPlayer } from 'expo-video';
import { useEffectEvent, useLayoutEffect } from 'react';

import { SECOND_MS } from '@/lib/time';

import type { PlaybackEvent } from './use-stream-state';

const TIME_UPDATES_PER_SECOND = 2;
const WATCHED_AFTER_SECONDS = 5;
const STALL_TIMEOUT_MS = 10 * SECOND_MS;

/** Judges playback by the position, because a frozen live stream often reports no error. */
function monitorPlayback(
  player: VideoPlayer,
  isPausedByUser: () => boolean,
  onEvent: (event: PlaybackEvent) => void,
): () => void {
  let lastPosition = 0;
  let advanceCount = 0;
  let stallTimer: ReturnType<typeof setInterval> | undefined;

  function restartStallTimer(): void {
    clearInterval(stallTimer);
    stallTimer = setInterval(() => {
      if (!isPausedByUser()) onEvent('failed');
    }, STALL_TIMEOUT_MS);
  }

  const statusSubscription = player.addListener('statusChange', ({ status }) => {
    if (status === 'error') onEvent('failed');
    if (status === 'loading') onEvent('buffering');
  });
  const timeSubscription = player.addListener('timeUpdate', ({ currentTime }) => {
    // Android's position is relative to the live window, so it also jumps backwards.
    const hasAdvanced = player.playing && currentTime > lastPosition;
    lastPosition = currentTime;
    if (!hasAdvanced) return;

    restartStallTimer();
    advanceCount += 1;
    onEvent('advanced');
    if (advanceCount === WATCHED_AFTER_SECONDS * TIME_UPDATES_PER_SECOND) onEvent('watched');
  });
  player.timeUpdateEventInterval = 1 / TIME_UPDATES_PER_SECOND;
  restartStallTimer();

  return () => {
    clearInterval(stallTimer);
    player.timeUpdateEventInterval = 0;
    statusSubscription.remove();
    timeSubscription.remove();
  };
}

export function usePlaybackMonitor(
  player: VideoPlayer,
  isFullscreen: boolean,
  onEvent: (event: PlaybackEvent) => void,
): void {
  const handleEvent = useEffectEvent(onEvent);
  // Only the system's full-screen controls have a pause button.
  const isPausedByUser = useEffectEvent(() => isFullscreen && player.status === 'readyToPlay');

  // A layout effect is cleaned up before `useVideoPlayer` releases the player.
  useLayoutEffect(() => monitorPlayback(player, isPausedByUser, handleEvent), [player]);
}
