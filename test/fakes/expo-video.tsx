import { act } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useMemo } from 'react';
import { View } from 'react-native';

import { advanceTime } from '../clock';

const PLAYBACK_STEP_MS = 500;

const players = new Set();

/** A player that does nothing until a test calls `playStreams` or `failStream`. */
class FakeVideoPlayer {
  status = 'loading';
  playing = false;
  muted = false;
  currentTime = 0;
  subscriptions = new Set();

  constructor(source) {
    this.source = source;
  }

  play() {
    this.playing = true;
  }

  addListener(eventName, listener) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  emit(name, payload) {
    for (const { eventName, listener } of [...this.subscriptions]) {
      if (eventName === name) listener(payload);
    }
  }

  setStatus(status) {
    this.status = status;
    this.emit('statusChange', { status });
  }
}

export function useVideoPlayer({ uri, contentType }, configurePlayer) {
  const player = useMemo(() => {
    const newPlayer = new FakeVideoPlayer({ uri, contentType });
    configurePlayer(newPlayer);
    return newPlayer;
  }, [uri, contentType, configurePlayer]);
  useEffect(() => {
    players.add(player);
    return () => void players.delete(player);
  }, [player]);
  return player;
}

export const videoViewMethods = {
  enterFullscreen: jest.fn(async () => undefined),
  exitFullscreen: jest.fn(async () => undefined),
};

export function VideoView({ ref, player: _player, ...props }) {
  useImperativeHandle(ref, () => videoViewMethods);
  return <View {...props} />;
}

/** The players that have not been released, oldest first. */
export function getPlayers() {
  return [...players];
}

/** Loads every stream, then advances the clock and the position of each player that is playing. */
export async function playStreams(durationMs = PLAYBACK_STEP_MS) {
  await act(async () => getPlayers().forEach((player) => player.setStatus('readyToPlay')));
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += PLAYBACK_STEP_MS) {
    await act(async () => {
      for (const player of getPlayers().filter(({ playing }) => playing)) {
        player.currentTime += PLAYBACK_STEP_MS / 1000;
        player.emit('timeUpdate', { currentTime: player.currentTime });
      }
    });
    await advanceTime(PLAYBACK_STEP_MS);
  }
}

export function failStream(uri) {
  const player = getPlayers().find(({ source }) => source.uri === uri);
  return act(async () => player.setStatus('error'));
}

/** Fails the current attempt and all three retries. */
export async function exhaustRetries(uri) {
  for (const delayMs of [1000, 2000, 4000]) {
    await failStream(uri);
    await advanceTime(delayMs);
  }
  await failStream(uri);
}
