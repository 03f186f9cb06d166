import { useEffect, useReducer } from 'react';

import { SECOND_MS } from '@/lib/time';

export const MAX_RETRY_COUNT = 3;

export interface StreamState {
  /** A player exists only while `loading` or `playing`. */
  phase: 'loading' | 'playing' | 'backoff' | 'unavailable';
  /** Includes the retry that is pending or in progress. */
  retryCount: number;
}

/** `watched` follows several seconds of playback. */
export type PlaybackEvent = 'buffering' | 'advanced' | 'watched' | 'failed';

type StreamEvent = PlaybackEvent | 'backoffEnded' | 'restartRequested';

const INITIAL_STATE: StreamState = { phase: 'loading', retryCount: 0 };

/** True from a failure until the stream plays again or restarts. */
export function isStreamFailing({ phase, retryCount }: StreamState): boolean {
  return retryCount > 0 && phase !== 'playing';
}

function reduceStreamState(state: StreamState, event: StreamEvent): StreamState {
  const { phase, retryCount } = state;
  if (phase === 'unavailable') return event === 'restartRequested' ? INITIAL_STATE : state;
  if (phase === 'backoff')
    return event === 'backoffEnded' ? { phase: 'loading', retryCount } : state;

  switch (event) {
    case 'buffering':
      return { phase: 'loading', retryCount };
    case 'advanced':
      return phase === 'playing' ? state : { phase: 'playing', retryCount };
    // One frame does not renew the retries, or a stream that fails at once would loop forever.
    case 'watched':
      return { phase, retryCount: 0 };
    case 'failed':
      return retryCount < MAX_RETRY_COUNT
        ? { phase: 'backoff', retryCount: retryCount + 1 }
        : { phase: 'unavailable', retryCount };
    default:
      return state;
  }
}

/** Retries after 1, 2 and 4 seconds. An unavailable stream restarts when `isReachable` turns true. */
export function useStreamState(isReachable: boolean) {
  const [state, dispatch] = useReducer(reduceStreamState, INITIAL_STATE);

  useEffect(() => {
    if (state.phase !== 'backoff') return;
    const delayMs = 2 ** (state.retryCount - 1) * SECOND_MS;
    const timer = setTimeout(() => dispatch('backoffEnded'), delayMs);
    return () => clearTimeout(timer);
  }, [state]);

  useEffect(() => {
    if (isReachable) dispatch('restartRequested');
  }, [isReachable]);

  return [state, dispatch] as const;
}
