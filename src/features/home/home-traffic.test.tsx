import { screen } from '@testing-library/react-native';

import { buildList } from '@test/builders/list';
import { buildOppositeRoute, buildRoute, buildRouteWithoutReading } from '@test/builders/route';
import { getTimestampMinutesAgo } from '@test/clock';
import { stallRequest } from '@test/fakes/server';
import { setNetworkConnected } from '@test/phone-state';
import { renderApp, terminateApp } from '@test/render-app';

function renderHome(routes) {
  return renderApp('/', { responses: { 'GET /routes': buildList(routes) } });
}

it('lists the three worst routes', async () => {
  await renderHome(['A', 'B', 'C', 'D'].map((id) => buildRoute({ id, name: `Yol ${id}` })));

  expect(screen.getAllByText(/^Yol [A-D]$/).map((title) => title.props.children)).toEqual([
    'Yol A',
    'Yol B',
    'Yol C',
  ]);
});

it('does not list a route without a reading among the worst', async () => {
  await renderHome([buildRouteWithoutReading()]);

  expect(screen.queryByText('Sahil Yolu')).not.toBeOnTheScreen();
  expect(screen.getByText('Henüz ölçüm yok')).toBeOnTheScreen();
});

it.each([
  ['Trafik yoğun', buildRoute()],
  ['Yer yer yoğunluk', buildRoute({ level: 'moderate' })],
  ['Trafik akıcı', buildOppositeRoute()],
  ['Canlı bilgi yok', buildOppositeRoute({ updatedAt: getTimestampMinutesAgo(11) })],
  ['Trafik bilgisi yok', buildRouteWithoutReading()],
])('summarises the city as "%s"', async (expected, route) => {
  await renderHome([route]);

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

it('names the road with the largest delay', async () => {
  await renderHome([buildRoute(), buildOppositeRoute()]);

  expect(screen.getByText('Sahil Yolu: 8 dk gecikme')).toBeOnTheScreen();
});

it.each([
  ['is stale', buildRoute({ updatedAt: getTimestampMinutesAgo(11) })],
  ['has no reading', buildRouteWithoutReading()],
])('does not call the whole city clear when a route %s', async (_condition, route) => {
  await renderHome([buildOppositeRoute(), route]);

  expect(screen.getByRole('heading', { name: 'Ölçülen yollar akıcı' })).toBeOnTheScreen();
  expect(screen.getByText('1 güzergâh için güncel veri yok')).toBeOnTheScreen();
});

it('claims no traffic level while the phone is offline', async () => {
  await renderHome([buildOppositeRoute()]);

  await setNetworkConnected(false);

  expect(screen.getByRole('heading', { name: 'Canlı bilgi yok' })).toBeOnTheScreen();
});

it('shows no headline for cached data until the first request ends', async () => {
  await renderHome([buildRoute()]);
  await terminateApp();

  await renderApp('/', { responses: { 'GET /routes': stallRequest } });

  expect(screen.queryByText(/^(Trafik yoğun|Canlı bilgi yok)$/)).not.toBeOnTheScreen();
});

it('does not quote a delay that rounds to zero minutes', async () => {
  await renderHome([buildRoute({ level: 'moderate', normalMin: 3.6, currentMin: 4.3 })]);

  expect(screen.getByText('Sahil Yolu: hafif yavaşlama')).toBeOnTheScreen();
});

it('shows the weekday in Trabzon, not on the phone', async () => {
  jest.setSystemTime(Date.parse('2027-01-09T00:30:00+03:00'));

  await renderHome([]);

  expect(screen.getByText('Trabzon · Cumartesi')).toBeOnTheScreen();
});
