import fc from 'fast-check';

import { buildLeg, buildPlan } from '@test/builders/route-plan';

import { getAccessMinutes, getLegMinutes, getTotalMinutes } from './plan-rules';

it('shows a leg of a few seconds as one minute without a delay', () => {
  expect(getLegMinutes(buildLeg({ currentMin: 0.3, delayMin: 0.1 }))).toEqual({
    current: 1,
    delay: 0,
  });
});

it('makes the displayed legs and access time add up to the displayed total', () => {
  const minutes = fc.double({ min: 0, max: 90, noNaN: true });

  fc.assert(
    fc.property(fc.array(minutes), minutes, (legTimes, accessMin) => {
      const legs = legTimes.map((currentMin) => buildLeg({ currentMin, delayMin: 0 }));
      const plan = buildPlan({ legs, accessMin });

      const legSum = legs.reduce((sum, leg) => sum + getLegMinutes(leg).current, 0);
      expect(getTotalMinutes(plan).current).toBe(legSum + getAccessMinutes(plan));
    }),
    { seed: 61 },
  );
});
