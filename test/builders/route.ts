import { getTimestampMinutesAgo } from '../clock';

/** The coastal road westbound: 18 minutes, heavy, measured a minute ago. */
export function buildRoute(overrides = {}) {
  return {
    id: 'coastal-westbound',
    roadId: 'coastal',
    name: 'Sahil Yolu',
    direction: 'Akçaabat yönü',
    directionEn: 'Towards Akçaabat',
    polyline: [
      [41, 39.77],
      [41.01, 39.72],
      [41, 39.66],
    ],
    lengthM: 10015,
    junctions: [
      { id: 'ktu', name: 'KTÜ', pointIndex: 0 },
      { id: 'moloz', name: 'Moloz', pointIndex: 1 },
      { id: 'besirli', name: 'Beşirli', pointIndex: 2 },
    ],
    normalMin: 10,
    currentMin: 18,
    delayMin: 8,
    level: 'heavy',
    segments: [{ startIndex: 0, endIndex: 2, level: overrides.level ?? 'heavy' }],
    trend: null,
    updatedAt: getTimestampMinutesAgo(1),
    ...overrides,
  };
}

/** The other direction of the coastal road: 10 minutes, free. */
export function buildOppositeRoute(overrides = {}) {
  const { polyline, junctions } = buildRoute();
  return buildRoute({
    id: 'coastal-eastbound',
    direction: 'Rize yönü',
    directionEn: 'Towards Rize',
    polyline: polyline.toReversed(),
    junctions: junctions.toReversed().map((junction, pointIndex) => ({ ...junction, pointIndex })),
    currentMin: 10,
    delayMin: 0,
    level: 'free',
    ...overrides,
  });
}

export function buildRouteWithoutReading(overrides = {}) {
  return buildRoute({
    currentMin: null,
    delayMin: null,
    level: null,
    segments: [],
    updatedAt: null,
    ...overrides,
  });
}
