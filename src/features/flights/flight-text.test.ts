import { i18n } from '@/i18n';
import { buildFlight, buildLocalTimestamp } from '@test/builders/flights';

import {
  describeFlight,
  formatFlightDetails,
  formatFlightNumber,
  formatFlightStatus,
  formatFlightTime,
} from './flight-text';

const { t } = i18n;

it.each([
  ['TK2834', 'TK 2834'],
  ['G9283', 'G9 283'],
  ['KNE512', 'KNE 512'],
  ['4M101A', '4M 101A'],
  ['PC 2818', 'PC 2818'],
])('formats the flight number %s as %s', (number, expected) => {
  expect(formatFlightNumber(buildFlight({ number }))).toBe(expected);
});

it.each([
  [0, 'Rötarlı'],
  [59, '59 dk rötar'],
  [60, '1 sa rötar'],
  [125, '2 sa 5 dk rötar'],
])('formats a delay of %d minutes as %s', (delayMin, expected) => {
  expect(formatFlightStatus(buildFlight({ status: 'delayed', delayMin }), t)).toBe(expected);
});

it.each([
  ['arr', 'Yolda'],
  ['dep', 'Kalktı'],
])('formats a departed flight with direction %s as %s', (direction, expected) => {
  expect(formatFlightStatus(buildFlight({ status: 'departed', direction }), t)).toBe(expected);
});

it('formats the time in Trabzon on a phone in another time zone', () => {
  expect(formatFlightTime(buildFlight({ scheduled: '2027-01-08T21:40:00Z' }))).toBe('00:40');
});

it('ignores the estimate of a cancelled flight', () => {
  const flight = buildFlight({ status: 'cancelled', actual: buildLocalTimestamp('19:00') });

  expect(formatFlightTime(flight)).toBe('18:05');
});

it('omits the gate of a cancelled flight', () => {
  expect(formatFlightDetails(buildFlight({ status: 'cancelled', gate: '3' }), t)).toBe('');
});

it('states the delay of a landed flight beside its belt', () => {
  const flight = buildFlight({ status: 'landed', delayMin: 25, belt: '2' });

  expect(formatFlightDetails(flight, t)).toBe('+25 dk · Bant 2');
});

it('describes a delay across midnight with the new date', () => {
  const flight = buildFlight({
    scheduled: buildLocalTimestamp('23:10'),
    actual: buildLocalTimestamp('01:15', '2027-01-09'),
    status: 'delayed',
    delayMin: 125,
  });

  expect(describeFlight(flight, t)).toBe(
    'İstanbul, TK 2834, Rötarlı, planlanan saat 23:10, güncel saat 9 Oca 01:15, 125 dakika gecikme',
  );
});
