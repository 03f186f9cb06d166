import { i18n } from '@/i18n';
import { buildOfflineSnapshot, buildTrafficSnapshot } from '@test/builders/car';
import { buildIncident } from '@test/builders/incident';
import { buildRoute, buildRouteWithoutReading } from '@test/builders/route';
import { START_TIME } from '@test/clock';

import { buildMapOverlays, buildMapStatuses, selectCardRoutes } from './map-content';
import { fitViewport, projectPosition } from './viewport';
import { ZOOM_LEVELS } from './zoom-levels';

const { bounds } = ZOOM_LEVELS.city;
const size = { width: 500, height: 300 };
const padding = { top: 40, right: 50, bottom: 60, left: 20 };
const viewport = fitViewport(bounds, size, padding);

const getStatusTexts = (traffic) =>
  buildMapStatuses(traffic, START_TIME, i18n.t).map(({ text }) => text);

describe('fitViewport', () => {
  it('fits wide bounds between the side paddings', () => {
    expect(projectPosition({ lat: 41, lng: bounds.west }, viewport)[0]).toBeCloseTo(20);
    expect(projectPosition({ lat: 41, lng: bounds.east }, viewport)[0]).toBeCloseTo(450);
  });

  it('fits tall bounds between the top and bottom paddings, north up', () => {
    const tallBounds = ZOOM_LEVELS.network.bounds;
    const tallViewport = fitViewport(tallBounds, size, padding);

    expect(projectPosition({ lat: tallBounds.north, lng: 39.7 }, tallViewport)[1]).toBeCloseTo(40);
    expect(projectPosition({ lat: tallBounds.south, lng: 39.7 }, tallViewport)[1]).toBeCloseTo(240);
  });

  it('keeps a positive scale when the padding covers the surface', () => {
    expect(fitViewport(bounds, { width: 0, height: 0 }, padding).metresPerPoint).toBeGreaterThan(0);
  });
});

it('hides a place label under a marker', () => {
  const incident = buildIncident();
  const labels = [
    { name: 'Moloz', lat: incident.lat, lng: incident.lng },
    { name: 'KTÜ', lat: 40.99, lng: 39.77 },
  ];

  const overlays = buildMapOverlays(
    buildTrafficSnapshot({ incidents: [incident] }),
    labels,
    viewport,
    START_TIME,
    i18n.t,
  );

  expect(overlays.placeLabels).toMatchObject([{ name: 'KTÜ' }]);
});

it.each([
  [100, 1],
  [450, 2],
  [1200, 4],
])('fills a width of %i points with %i cards', (width, expectedCount) => {
  const routes = Array.from({ length: 6 }, () => buildRoute());

  expect(selectCardRoutes(buildTrafficSnapshot({ routes }), width)).toHaveLength(expectedCount);
});

it('gives no card to a route without a reading', () => {
  expect(
    selectCardRoutes(buildTrafficSnapshot({ routes: [buildRouteWithoutReading()] }), 500),
  ).toEqual([]);
});

it('counts the incidents beside the status', () => {
  expect(getStatusTexts(buildTrafficSnapshot({ incidents: [buildIncident()] }))).toEqual([
    'Canlı · 17:41',
    '1 olay',
  ]);
});

it('warns when only the incidents are stale', () => {
  const traffic = { ...buildTrafficSnapshot(), incidents: buildOfflineSnapshot() };

  expect(getStatusTexts(traffic)).toEqual(['Canlı · 17:41', 'Güncel olay bilgisi yok']);
});
