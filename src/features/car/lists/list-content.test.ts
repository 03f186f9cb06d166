import { i18n } from '@/i18n';
import { car } from '@/i18n/messages/car';
import { buildLiveSnapshot, buildOfflineSnapshot, buildTrafficSnapshot } from '@test/builders/car';
import { buildFlight, buildLocalTimestamp } from '@test/builders/flights';
import { buildIncident } from '@test/builders/incident';
import { buildList } from '@test/builders/list';
import {
  buildOutdatedPharmacyList,
  buildPharmacy,
  buildPharmacyList,
} from '@test/builders/pharmacy';
import { buildRoute, buildRouteWithoutReading } from '@test/builders/route';
import { getTimestampMinutesAgo, START_TIME } from '@test/clock';
import { MEYDAN_POSITION } from '@test/fakes/location';

import { buildFlightsContent } from './flights-content';
import { buildPharmaciesContent } from './pharmacies-content';
import { buildIncidentsContent, buildRoutesContent, summariseTraffic } from './traffic-content';

const { t } = i18n;

describe('routes', () => {
  const getDetail = (route) =>
    buildRoutesContent(buildTrafficSnapshot({ routes: [route] }), START_TIME, t).items[0].detail;

  it('replaces the level of a stale reading with its time', () => {
    expect(getDetail(buildRoute({ updatedAt: getTimestampMinutesAgo(24) }))).toBe(
      '18 dk · +8 dk · Güncel değil · 17:18',
    );
  });

  it('quotes no time without a reading', () => {
    expect(getDetail(buildRouteWithoutReading())).toBe('Veri yok');
  });
});

describe('incidents', () => {
  it('lists an unconfirmed accident before roadworks', () => {
    const incidents = [
      buildIncident(),
      buildIncident({ id: 'accident', type: 'accident', status: 'pending' }),
    ];

    const { items } = buildIncidentsContent(buildTrafficSnapshot({ incidents }), START_TIME, t);

    expect(items[0]).toMatchObject({ title: 'Kaza', detail: 'Doğrulanmadı · 17:07' });
  });

  it('says that a live list is empty', () => {
    expect(buildIncidentsContent(buildTrafficSnapshot(), START_TIME, t).status.text).toContain(
      'Bildirilmiş olay yok',
    );
  });
});

it('summarises stale traffic without a time or a count', () => {
  const traffic = {
    routes: buildOfflineSnapshot(buildList([buildRoute()])),
    incidents: buildOfflineSnapshot(),
  };
  const staleText = 'Güncel değil · 17:41 · Bağlantı yok';

  expect(summariseTraffic(traffic, START_TIME, t)).toEqual({
    routes: staleText,
    incidents: staleText,
  });
});

describe('flights', () => {
  const buildContent = (...flights) =>
    buildFlightsContent(buildLiveSnapshot(buildList(flights)), START_TIME, t);

  it('gives the new time and the delay of a delayed flight', () => {
    const flight = buildFlight({
      status: 'delayed',
      actual: buildLocalTimestamp('18:45'),
      delayMin: 40,
    });

    expect(buildContent(flight).items[0].detail).toBe('18:45 · 40 dk rötar');
  });

  it.each([
    [20, 1],
    [21, 0],
  ])('gives a flight that landed %i minutes ago %i rows', (minutes, expectedCount) => {
    const flight = buildFlight({ status: 'landed', actual: getTimestampMinutesAgo(minutes) });

    expect(buildContent(flight).items).toHaveLength(expectedCount);
  });

  it('keeps an overdue flight that has no estimate', () => {
    const flight = buildFlight({ status: 'delayed', scheduled: getTimestampMinutesAgo(60) });

    expect(buildContent(flight).items).toHaveLength(1);
  });

  it('says that a live board is empty', () => {
    expect(buildContent().status.text).toContain('Yaklaşan uçuş yok');
  });
});

describe('pharmacies', () => {
  const buildContent = (snapshot) =>
    buildPharmaciesContent(snapshot, MEYDAN_POSITION, START_TIME, t);
  const buildSingleContent = (overrides) =>
    buildContent(buildLiveSnapshot(buildPharmacyList([buildPharmacy(overrides)])));

  it('starts the detail with the distance and the landmark', () => {
    expect(buildSingleContent().items[0].detail).toMatch(/^450 m · Meydan Parkı karşısı/);
  });

  it('shows an early end of duty', () => {
    expect(
      buildSingleContent({ dutyEndsAt: buildLocalTimestamp('23:00') }).items[0].detail,
    ).toContain('23:00');
  });

  it('omits a pharmacy whose duty has ended', () => {
    expect(buildSingleContent({ dutyEndsAt: getTimestampMinutesAgo(1) })).toMatchObject({
      status: { text: 'Listede açık eczane yok' },
      items: [],
    });
  });

  it("warns about yesterday's list", () => {
    expect(buildContent(buildLiveSnapshot(buildOutdatedPharmacyList())).status.text).toBe(
      'Eski liste, eczaneler kapalı olabilir',
    );
  });

  it('labels a cached list when offline', () => {
    expect(buildContent(buildOfflineSnapshot(buildPharmacyList())).status.text).toContain(
      'Bağlantı yok',
    );
  });
});

it('never mentions the phone', () => {
  expect(JSON.stringify(car)).not.toMatch(/telefon|phone/i);
});
