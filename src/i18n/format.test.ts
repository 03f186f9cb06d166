import { getTimestampMinutesAgo, START_TIME } from '@test/clock';

import { i18n } from '.';
import { formatAge, formatDistance, formatTimestamp } from './format';

it.each([
  [447, '450 m'],
  [996, '1 km'],
  [2910, '2,9 km'],
  [11_200, '11 km'],
])('formats %d metres as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM, i18n.t)).toBe(expected);
});

it.each([
  [-3, 'az önce'],
  [59, '59 dk önce'],
  [60, '1 sa önce'],
  [24 * 60, '1 gün önce'],
])('formats an age of %d minutes as %s', (minutes, expected) => {
  expect(formatAge(getTimestampMinutesAgo(minutes), START_TIME, i18n.t)).toBe(expected);
});

it('adds the date to a timestamp from another day', () => {
  expect(formatTimestamp('2027-01-07T20:59:00Z', START_TIME, 'tr')).toBe('7 Oca 23:59');
});
