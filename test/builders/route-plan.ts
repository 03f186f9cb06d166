import { buildRoute } from './route';

export function buildPlace(overrides = {}) {
  return { id: 'ktu', name: 'KTÜ', kind: 'landmark', lat: 40.996, lng: 39.769, ...overrides };
}

/** The whole route of `buildRoute`: 18 minutes, of which 8 are delay. */
export function buildLeg(overrides = {}) {
  const { id, currentMin, delayMin, level, lengthM, polyline, segments } = buildRoute();
  return {
    routeId: id,
    currentMin,
    delayMin,
    level,
    lengthM,
    polyline,
    segments,
    isClosed: false,
    ...overrides,
  };
}

export function buildPlan(overrides = {}) {
  return {
    legs: [buildLeg()],
    accessMin: 2,
    accessLengthM: 830,
    totalMin: 20,
    lengthM: 10845,
    isEstimate: false,
    isDetour: false,
    ...overrides,
  };
}
