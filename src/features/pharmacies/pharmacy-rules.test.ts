import fc from 'fast-check';

import { DAY_MS } from '@/lib/time';
import {
  buildDistantPharmacy,
  buildOutdatedPharmacyList,
  buildPharmacy,
  buildPharmacyList,
} from '@test/builders/pharmacy';
import { getTimestampMinutesAgo, START_TIME } from '@test/clock';
import { MEYDAN_POSITION } from '@test/fakes/location';

import {
  findNearestOpenPharmacies,
  isPharmacyListOutdated,
  sortPharmaciesByDistance,
} from './pharmacy-rules';

const MIXED_LIST = buildPharmacyList([
  buildPharmacy({ name: 'ended', dutyEndsAt: getTimestampMinutesAgo(0) }),
  buildPharmacy({ name: 'no position', lat: null, lng: null }),
  buildDistantPharmacy({ name: 'distant' }),
  buildPharmacy({ name: 'near' }),
]);

function getNames(pharmacies) {
  return pharmacies.map((pharmacy) => pharmacy.name);
}

describe('isPharmacyListOutdated, on a phone in another time zone', () => {
  it.each([
    ['2027-01-09T07:59:59+03:00', false],
    ['2027-01-09T08:00:00+03:00', true],
  ])('at %s is %s', (time, expected) => {
    expect(new Date(time).getTimezoneOffset()).not.toBe(-180);
    expect(isPharmacyListOutdated(buildPharmacyList(), Date.parse(time))).toBe(expected);
  });

  it('follows the server when the clock of the phone is behind', () => {
    expect(isPharmacyListOutdated(buildOutdatedPharmacyList(), START_TIME - DAY_MS)).toBe(true);
  });
});

describe('sortPharmaciesByDistance', () => {
  it('puts a pharmacy without a position, and then an ended duty, after the others', () => {
    const pharmacies = sortPharmaciesByDistance(MIXED_LIST, MEYDAN_POSITION, START_TIME);

    expect(getNames(pharmacies)).toEqual(['near', 'distant', 'no position', 'ended']);
  });

  it('keeps the district order of open pharmacies without an origin', () => {
    const pharmacies = sortPharmaciesByDistance(MIXED_LIST, null, START_TIME);

    expect(getNames(pharmacies)).toEqual(['no position', 'distant', 'near', 'ended']);
  });

  it('drops no pharmacy for any origin or time', () => {
    const origins = fc.option(fc.record({ lat: fc.double(), lng: fc.double() }));
    fc.assert(
      fc.property(origins, fc.integer(), (origin, offsetMs) => {
        const pharmacies = sortPharmaciesByDistance(MIXED_LIST, origin, START_TIME + offsetMs);
        expect(getNames(pharmacies).sort()).toEqual(getNames(MIXED_LIST.items).sort());
      }),
      { seed: 61 },
    );
  });
});

describe('findNearestOpenPharmacies', () => {
  it('omits an ended duty', () => {
    const pharmacies = findNearestOpenPharmacies(MIXED_LIST, MEYDAN_POSITION, START_TIME);

    expect(getNames(pharmacies)).toEqual(['near', 'distant', 'no position']);
  });

  it('still finds the nearest pharmacy of an outdated list', () => {
    const list = buildOutdatedPharmacyList();

    const pharmacies = findNearestOpenPharmacies(list, MEYDAN_POSITION, START_TIME);

    expect(getNames(pharmacies)).toEqual(['Liman Eczanesi', 'Poyraz Eczanesi']);
  });
});
