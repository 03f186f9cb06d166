import { i18n } from '@/i18n';
import { measureDistanceM, toPosition } from '@/lib/geometry';
import { buildOppositeRoute, buildRoute } from '@test/builders/route';
import { getTimestampMinutesAgo, START_TIME } from '@test/clock';

import { buildTimeLabels } from './time-labels';
import { buildTrafficLines } from './traffic-lines';

function buildState(overrides = {}) {
  return {
    routes: [buildRoute(), buildOppositeRoute()],
    metresPerPoint: 20,
    now: START_TIME,
    ...overrides,
  };
}

it.each([0.5, 20, 300])('separates both directions at %d metres per point', (metresPerPoint) => {
  const [eastbound, westbound] = buildTrafficLines(buildState({ metresPerPoint }));

  const distanceM = measureDistanceM(
    toPosition(eastbound.points[1]),
    toPosition(westbound.points[1]),
  );
  expect(distanceM / metresPerPoint).toBeGreaterThan(eastbound.width);
});

it('draws westbound traffic north of eastbound traffic', () => {
  const [eastbound, westbound] = buildTrafficLines(buildState());

  expect(westbound.points[1][0]).toBeGreaterThan(eastbound.points[1][0]);
});

it('labels congested routes only', () => {
  expect(buildTimeLabels(buildState(), [], i18n.t)).toMatchObject([
    { id: 'coastal-westbound', appearance: { text: '18 dk' } },
  ]);
});

it('does not label a stale route among fresh ones', () => {
  const routes = [buildOppositeRoute(), buildRoute({ updatedAt: getTimestampMinutesAgo(24) })];

  expect(buildTimeLabels(buildState({ routes }), [], i18n.t)).toEqual([]);
});

it('gives two routes on the same road different label positions', () => {
  const [first, second] = buildTimeLabels(
    buildState({ routes: [buildRoute(), buildRoute({ id: 'parallel' })] }),
    [],
    i18n.t,
  );

  expect(second.position).not.toEqual(first.position);
});
