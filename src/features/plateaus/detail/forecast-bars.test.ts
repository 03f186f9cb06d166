import { array, assert, integer, property, tuple } from 'fast-check';

import { computeBarExtent } from './forecast-bars';

it('positions a day within the range of all visible days', () => {
  const days = [
    { minC: -6, maxC: -2 },
    { minC: -8, maxC: 0 },
  ];

  expect(computeBarExtent(days[0], days)).toEqual({ start: 0.25, end: 0.75 });
});

it('gives no bar to a day without a temperature', () => {
  const day = { minC: null, maxC: 3 };

  expect(computeBarExtent(day, [day])).toBeNull();
});

it('fills the track when all temperatures are equal', () => {
  const day = { minC: 3, maxC: 3 };

  expect(computeBarExtent(day, [day])).toEqual({ start: 0, end: 1 });
});

it('keeps every bar inside the track', () => {
  const arbitraryDay = tuple(integer({ min: -40, max: 30 }), integer({ min: 0, max: 20 })).map(
    ([minC, spanC]) => ({ minC, maxC: minC + spanC }),
  );

  assert(
    property(array(arbitraryDay, { minLength: 1, maxLength: 4 }), (days) => {
      const { start, end } = computeBarExtent(days[0], days);
      return start >= 0 && start <= end && end <= 1;
    }),
    { seed: 61 },
  );
});
