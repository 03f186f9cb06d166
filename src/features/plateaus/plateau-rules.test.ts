import { buildPlateau, buildPlateauList } from '@test/builders/plateau';
import { getTimestampMinutesAgo, START_TIME } from '@test/clock';

import { computeCityDifference, findForecastDay, isReadingFresh } from './plateau-rules';

it.each([
  [90, true],
  [91, false],
])('treats a reading aged %i minutes as fresh: %s', (ageMinutes, expected) => {
  expect(isReadingFresh(getTimestampMinutesAgo(ageMinutes), START_TIME)).toBe(expected);
});

it.each([
  ['2027-01-08T23:59:00+03:00', '2027-01-08'],
  ['2027-01-09T00:00:00+03:00', '2027-01-09'],
])('selects the forecast day of %s by the date in Trabzon', (instant, expectedDate) => {
  expect(findForecastDay(buildPlateau(), instant).date).toBe(expectedDate);
});

it('computes the difference from the rounded temperatures', () => {
  const plateau = buildPlateau({ tempC: -4.4 });

  expect(computeCityDifference(plateau, buildPlateauList([plateau], { cityTempC: 9.4 }))).toBe(-13);
});

it('computes no difference from a much older reading of the centre', () => {
  const plateau = buildPlateau();
  const list = buildPlateauList([plateau], { cityUpdatedAt: getTimestampMinutesAgo(180) });

  expect(computeCityDifference(plateau, list)).toBeNull();
});
