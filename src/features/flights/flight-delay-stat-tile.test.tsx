import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { Providers } from '@/providers';
import { buildFlight } from '@test/builders/flights';
import { buildList } from '@test/builders/list';
import { advanceTime, getTimestampMinutesAgo } from '@test/clock';
import { buildProblemResponse, installFakeServer, stallRequest } from '@test/fakes/server';
import { createFakeServices } from '@test/render-app';

import { FlightDelayStatTile } from './flight-delay-stat-tile';
import { FlightsScreen } from './flights-screen';

const DELAYED_FLIGHT = buildFlight({ status: 'delayed', delayMin: 40 });
const LANDED_FLIGHT = buildFlight({ number: 'VF4152', status: 'landed', delayMin: 40 });

async function renderTile(departures = buildList([DELAYED_FLIGHT])) {
  installFakeServer({
    'GET /flights?dir=arr': buildList([LANDED_FLIGHT, DELAYED_FLIGHT]),
    'GET /flights?dir=dep': departures,
  });
  const services = createFakeServices();
  renderRouter(
    { index: FlightDelayStatTile, flights: FlightsScreen },
    { wrapper: ({ children }) => <Providers services={services}>{children}</Providers> },
  );
  await advanceTime(1);
}

it('counts the arrivals and departures that are still delayed', async () => {
  await renderTile();

  expect(screen.getByRole('button', { name: 'Rötar: 2' })).toBeOnTheScreen();
});

it.each([
  ['is stale', buildList([DELAYED_FLIGHT], { updatedAt: getTimestampMinutesAgo(31) })],
  ['has no data', buildList([], { updatedAt: null })],
  ['fails to load', buildProblemResponse(503, 'service_unavailable')],
])('shows no count when one direction %s', async (_state, departures) => {
  await renderTile(departures);

  expect(screen.getByRole('button', { name: 'Rötar: –' })).toBeOnTheScreen();
});

it('shows a skeleton until both directions have loaded', async () => {
  await renderTile(stallRequest);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('opens the flights', async () => {
  await renderTile();

  fireEvent.press(screen.getByRole('button', { name: /^Rötar/ }));
  await advanceTime(1);

  expect(screen.getByRole('heading', { name: 'Uçuşlar' })).toBeOnTheScreen();
});
