import { Platform } from 'react-native';

import { buildFlight } from '@test/builders/flights';
import { buildIncident } from '@test/builders/incident';
import { buildList } from '@test/builders/list';
import { buildPharmacy, buildPharmacyList } from '@test/builders/pharmacy';
import { buildOppositeRoute, buildRoute } from '@test/builders/route';
import { advanceTime } from '@test/clock';
import { connectCar, getVisibleRows, getVisibleTemplate, pressInCar } from '@test/connect-car';
import { carHost, emitCarEvent } from '@test/fakes/car-host';
import { createFakeLocation, MEYDAN_POSITION } from '@test/fakes/location';
import { stallRequest } from '@test/fakes/server';
import { setNetworkConnected } from '@test/phone-state';

import { MIN_REFRESH_INTERVAL_MS, REFRESH_INTERVAL_MS } from '../refresh-scheduler';

const responses = {
  'GET /routes': buildList([buildRoute(), buildOppositeRoute()]),
  'GET /incidents': buildList([buildIncident()]),
  'GET /flights?dir=arr': buildList([buildFlight({ belt: '2' })]),
  'GET /pharmacies': buildPharmacyList(),
};

async function openList(title, { location, ...responseOverrides } = {}) {
  const connection = await connectCar('templates', {
    responses: { ...responses, ...responseOverrides },
    location,
  });
  await pressInCar(title);
  return connection;
}

it('has a menu of six rows as the root in templates mode', async () => {
  await connectCar('templates', { responses });

  expect(getVisibleRows()).toEqual([
    ['Kaza bildir', undefined],
    ['Yol süreleri', 'Sahil Yolu · Akçaabat yönü · 18 dk · +8 dk · Yoğun'],
    ['Kaza, kapalı yol ve çalışmalar', '1 olay'],
    ['Gelen uçuşlar', undefined],
    ['Giden uçuşlar', undefined],
    ['Nöbetçi eczaneler', undefined],
  ]);
});

it('lists the arrivals under their status', async () => {
  await openList('Gelen uçuşlar');

  expect(getVisibleRows()).toEqual([
    ['Durum', 'Canlı · 17:41'],
    ['İstanbul · TK 2834', '18:05 · Planlandı · Bant 2'],
  ]);
});

it('lists the five nearest pharmacies', async () => {
  const pharmacies = [6, 2, 7, 1, 4, 3, 5].map((rank) =>
    buildPharmacy({ name: `${rank}`, lat: MEYDAN_POSITION.lat - rank / 100 }),
  );

  await openList('Nöbetçi eczaneler', { 'GET /pharmacies': buildPharmacyList(pharmacies) });

  expect(getVisibleRows().map(([title]) => title)).toEqual([
    'Durum',
    ...[1, 2, 3, 4, 5].map((rank) => `${rank} · Ortahisar`),
  ]);
});

it('says that pharmacies are unsorted when location is denied', async () => {
  await openList('Nöbetçi eczaneler', { location: createFakeLocation({ permission: 'denied' }) });

  expect(getVisibleRows()[0]).toEqual(['Durum', 'Konum yok, yakınlığa göre sıralanamadı']);
});

it('does not repeat a failed position fix', async () => {
  const location = createFakeLocation({ permission: 'granted' });
  location.getCurrentPosition.mockRejectedValue(new Error('Location is off'));
  await openList('Nöbetçi eczaneler', { location });

  await advanceTime(REFRESH_INTERVAL_MS);

  expect(location.getCurrentPosition).toHaveBeenCalledTimes(1);
});

it("shows the platform's loading state until the first response", async () => {
  await openList('Gelen uçuşlar', { 'GET /flights?dir=arr': stallRequest });

  expect(getVisibleRows()).toEqual(
    Platform.select({ ios: [['Yükleniyor', undefined]], android: [] }),
  );
});

it('names the cause when a list cannot be loaded offline', async () => {
  await connectCar('templates', { responses });
  await setNetworkConnected(false);

  await pressInCar('Gelen uçuşlar');

  expect(getVisibleRows()).toEqual([['Durum', 'Bağlantı yok']]);
});

it('fills a list when the server recovers', async () => {
  const { server } = await openList('Giden uçuşlar');
  expect(getVisibleRows()).toEqual([['Durum', 'Sunucuya ulaşılamıyor']]);

  server.setResponse('GET /flights?dir=dep', buildList([buildFlight({ direction: 'dep' })]));
  await advanceTime(REFRESH_INTERVAL_MS);

  expect(getVisibleRows()).toHaveLength(2);
});

it('updates details but keeps the row order when the ranking changes', async () => {
  const { server } = await openList('Yol süreleri');

  server.setResponse(
    'GET /routes',
    buildList([buildOppositeRoute({ currentMin: 25, level: 'jammed' }), buildRoute()]),
  );
  await advanceTime(REFRESH_INTERVAL_MS);

  expect(getVisibleRows().slice(1)).toEqual([
    ['Sahil Yolu · Akçaabat yönü', '18 dk · +8 dk · Yoğun'],
    ['Sahil Yolu · Rize yönü', '25 dk · +15 dk · Kilit'],
  ]);
});

it('keeps the row of an incident that has ended', async () => {
  const { server } = await openList('Kaza, kapalı yol ve çalışmalar');

  server.setResponse('GET /incidents', buildList([]));
  await advanceTime(REFRESH_INTERVAL_MS);

  expect(getVisibleRows()[1]).toEqual(['Yol çalışması · Moloz', 'Artık listede değil']);
});

it('updates a list at most once in ten seconds', async () => {
  await openList('Yol süreleri');
  const { updateCount } = carHost;

  await advanceTime(MIN_REFRESH_INTERVAL_MS - 100);
  emitCarEvent('renderState', 'didAppear');
  await advanceTime(1);

  expect(carHost.updateCount).toBe(updateCount);
});

it('does not refresh the menu under a list', async () => {
  const { server } = await openList('Gelen uçuşlar');

  await advanceTime(REFRESH_INTERVAL_MS);

  expect(server.getRequests('GET /routes')).toHaveLength(1);
});

it('stays two templates deep after a double tap', async () => {
  await connectCar('templates', { responses });
  const row = getVisibleTemplate().sections[0].items.at(-1);

  row.onPress();
  row.onPress();
  await advanceTime(1);

  expect(carHost.stack).toHaveLength(2);
});
