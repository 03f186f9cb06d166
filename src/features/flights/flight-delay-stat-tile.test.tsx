import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildFlight } from '@test/builders/flights';
import { buildList } from '@test/builders/list';
import { advanceTime, getTimestampMinutesAgo } from '@test/clock';
import { buildProblemResponse, stallRequest } from '@test/fakes/server';
import { renderApp } from '@test/render-app';

const DELAYED_FLIGHT = buildFlight({ status: 'delayed', delayMin: 40 });
const LANDED_FLIGHT = buildFlight({ number: 'VF4152', status: 'landed', delayMin: 40 });

function renderHome(departures = buildList([DELAYED_FLIGHT])) {
  return renderApp('/', {
    responses: {
      'GET /flights?dir=arr': buildList([LANDED_FLIGHT, DELAYED_FLIGHT]),
      'GET /flights?dir=dep': departures,
    },
  });
}

it('counts the arrivals and departures that are still delayed', async () => {
  await renderHome();

  expect(screen.getByRole('button', { name: 'Rötar: 2' })).toBeOnTheScreen();
});

it.each([
  ['is stale', buildList([DELAYED_FLIGHT], { updatedAt: getTimestampMinutesAgo(31) })],
  ['has no data', buildList([], { updatedAt: null })],
  ['fails to load', buildProblemResponse(503, 'service_unavailable')],
])('shows no count when one direction %s', async (_state, departures) => {
  await renderHome(departures);

  expect(screen.getByRole('button', { name: 'Rötar: –' })).toBeOnTheScreen();
});

it('shows a skeleton until both directions have loaded', async () => {
  await renderHome(stallRequest);

  const tile = screen.getByRole('button', { name: 'Rötar' });
  expect(within(tile).getByRole('progressbar')).toBeOnTheScreen();
});

it('opens the flights', async () => {
  await renderHome();

  fireEvent.press(screen.getByRole('button', { name: /^Rötar/ }));
  await advanceTime(1);

  expect(screen.getByRole('heading', { name: 'Uçuşlar' })).toBeOnTheScreen();
});
