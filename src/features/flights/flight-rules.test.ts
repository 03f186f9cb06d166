import fc from 'fast-check';

import { DAY_MS } from '@/lib/time';
import { buildFlight, buildLocalTimestamp } from '@test/builders/flights';
import { START_TIME } from '@test/clock';

import { filterFlights, groupFlightsByDay, hasTimeChanged } from './flight-rules';

it.each(['tk 2834', 'TK2834', '283', 'istanbul', 'ISTANBUL', ' ıstanbul tk '])(
  'finds a flight by the search text "%s"',
  (searchText) => {
    const flights = [buildFlight(), buildFlight({ number: 'VF4152', city: 'Ankara' })];

    expect(filterFlights(flights, searchText)).toEqual([flights[0]]);
  },
);

it('starts a new group at midnight in Trabzon', () => {
  const flights = [
    buildFlight({ scheduled: buildLocalTimestamp('23:59') }),
    buildFlight({ scheduled: buildLocalTimestamp('00:00', '2027-01-09') }),
  ];

  expect(groupFlightsByDay(flights, START_TIME).map((day) => day.dayOffset)).toEqual([0, 1]);
});

it('reports no time change when the estimate equals the scheduled time', () => {
  expect(hasTimeChanged(buildFlight({ actual: buildLocalTimestamp('18:05') }))).toBe(false);
});

it('keeps every flight and their order when grouping', () => {
  const times = fc.array(fc.integer({ min: START_TIME - DAY_MS, max: START_TIME + DAY_MS }));

  fc.assert(
    fc.property(times, (scheduledTimes) => {
      const flights = scheduledTimes
        .toSorted((left, right) => left - right)
        .map((time) => buildFlight({ scheduled: new Date(time).toISOString() }));

      expect(groupFlightsByDay(flights, START_TIME).flatMap((day) => day.flights)).toEqual(flights);
    }),
    { seed: 61 },
  );
});
