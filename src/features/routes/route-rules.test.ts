import fc from 'fast-check';

import { buildRoute, buildRouteWithoutReading } from '@test/builders/route';
import { getTimestampMinutesAgo, START_TIME } from '@test/clock';

import { computeDisplayedMinutes, getFlowLevel, getFlowSegments } from './route-rules';

it('displays a delay that adds up with the displayed normal time', () => {
  const minutes = fc.double({ min: 0, max: 120, noNaN: true });

  fc.assert(
    fc.property(minutes, minutes, (normalMin, delayMin) => {
      const { current, delay } = computeDisplayedMinutes(normalMin + delayMin, normalMin);
      expect(Math.round(normalMin) + delay).toBe(current);
    }),
    { seed: 61 },
  );
});

it('displays no delay for a route that is faster than normal', () => {
  expect(computeDisplayedMinutes(8, 10).delay).toBe(0);
});

it.each([
  [60, 'heavy'],
  [61, 'unknown'],
])('colours a reading that is %d minutes old as %s', (ageMinutes, expected) => {
  expect(
    getFlowLevel(buildRoute({ updatedAt: getTimestampMinutesAgo(ageMinutes) }), START_TIME),
  ).toBe(expected);
});

it('draws a route without a reading as one grey segment', () => {
  expect(getFlowSegments(buildRouteWithoutReading(), START_TIME)).toEqual([
    { startIndex: 0, endIndex: 2, level: 'unknown' },
  ]);
});
