import { act } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time';

/** The fake clock at the start of each test: a Friday evening in Trabzon. */
export const START_TIME = Date.parse('2027-01-08T17:42:00+03:00');

export function getTimestampMinutesAgo(minutes) {
  return new Date(START_TIME - minutes * MINUTE_MS).toISOString();
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
