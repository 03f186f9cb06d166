import { buildList } from './list';

/** On duty all night, 450 m from Meydan. */
export function buildPharmacy(overrides = {}) {
  return {
    id: overrides.name ?? 'liman',
    name: 'Liman Eczanesi',
    district: 'Ortahisar',
    address: 'İskenderpaşa Mah. Örnek Sok. No: 4',
    landmark: 'Meydan Parkı karşısı',
    phone: '+904622280001',
    lat: 41.0041,
    lng: 39.732,
    dutyDate: '2027-01-08',
    dutyEndsAt: '2027-01-09T05:00:00Z',
    ...overrides,
  };
}

/** 13 km from Meydan, in the district that sorts first. */
export function buildDistantPharmacy(overrides = {}) {
  return buildPharmacy({
    name: 'Poyraz Eczanesi',
    district: 'Akçaabat',
    address: 'Orta Mah. Örnek Cad. No: 21',
    landmark: null,
    lat: 41.0216,
    lng: 39.5707,
    ...overrides,
  });
}

/** The current list at the test clock's start. `items` is in the server's order, by district. */
export function buildPharmacyList(
  items = [buildDistantPharmacy(), buildPharmacy()],
  overrides = {},
) {
  return buildList(items, { dutyDate: '2027-01-08', isOutdated: false, ...overrides });
}

/** What the server sends while the current list is missing. */
export function buildOutdatedPharmacyList() {
  const duty = { dutyDate: '2027-01-07', dutyEndsAt: '2027-01-08T05:00:00Z' };
  return buildPharmacyList([buildDistantPharmacy(duty), buildPharmacy(duty)], {
    dutyDate: duty.dutyDate,
    isOutdated: true,
  });
}

export function buildEmptyPharmacyList() {
  return buildPharmacyList([], { dutyDate: null, updatedAt: null });
}
