import { i18n } from '@/i18n';
import { buildAircraft } from '@test/builders/flights';

import { formatAltitude, formatCallsign, formatHeading } from './aircraft-text';

const { t } = i18n;

it.each([
  [22, 'Kuzey'],
  [23, 'Kuzeydoğu'],
  [337, 'Kuzeybatı'],
  [338, 'Kuzey'],
  [null, '–'],
])('formats the heading %s as %s', (headingDeg, expected) => {
  expect(formatHeading(buildAircraft({ headingDeg }), t)).toBe(expected);
});

it('formats a negative altitude as sea level', () => {
  expect(formatAltitude(buildAircraft({ altitudeM: -23 }), t)).toBe('0 m');
});

it('names an aircraft without a callsign by its address', () => {
  expect(formatCallsign(buildAircraft({ callsign: null }))).toBe('4BB1C5');
});
