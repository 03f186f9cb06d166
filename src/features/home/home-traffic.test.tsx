import { screen } from '@testing-library/react-native';

import { buildList } from '@test/builders/list';
import { buildOppositeRoute, buildRoute, buildRouteWithoutReading } from '@test/builders/route';
import { getTimestampMinutesAgo } from '@test/clock';
import { renderApp } from '@test/render-app';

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

it.each([
  ['Trafik yoğun', buildRoute()],
  ['Yer yer yoğunluk', buildRoute({ level: 'moderate' })],
  ['Trafik akıcı', buildOppositeRoute()],
  ['Trafik güncel değil', buildOppositeRoute({ updatedAt: getTimestampMinutesAgo(11) })],
  ['Trafik bilgisi yok', buildRouteWithoutReading()],
])('summarises the city as "%s"', async (expected, route) => {
  await renderHome([route]);

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

it('names the road with the largest delay', async () => {
  await renderHome([buildRoute(), buildOppositeRoute()]);

  expect(screen.getByText('Sahil Yolu: 8 dk gecikme')).toBeOnTheScreen();
});

it('shows the weekday in Trabzon, not on the phone', async () => {
  jest.setSystemTime(Date.parse('2027-01-09T00:30:00+03:00'));

  await renderHome([]);

  expect(screen.getByText('Trabzon · Cumartesi')).toBeOnTheScreen();
});
