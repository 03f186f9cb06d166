import { MINUTE_MS } from '@/lib/time';

import { computeMinuteTicks, splitAtGaps } from './history-series';

it('breaks the line where readings are over 15 minutes apart', () => {
  const points = [0, 15, 31, 33].map((minute) => ({ offsetMs: minute * MINUTE_MS }));

  expect(splitAtGaps(points)).toEqual([points.slice(0, 2), points.slice(2)]);
});

it('spans the normal time and the peak with whole-minute ticks', () => {
  expect(computeMinuteTicks([{ minutes: 12 }, { minutes: 18.4 }], 10)).toEqual([10, 15, 20]);
});
