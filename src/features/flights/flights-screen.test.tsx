import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';

import { MINUTE_MS } from '@/lib/time';
import { buildFlight, buildLocalTimestamp } from '@test/builders/flights';
import { buildList } from '@test/builders/list';
import { buildRoute } from '@test/builders/route';
import { advanceTime, getTimestampMinutesAgo } from '@test/clock';
import { setNetworkConnected } from '@test/phone-state';
import { renderApp, terminateApp } from '@test/render-app';

const ARRIVALS = 'GET /flights?dir=arr';
const DEPARTURE = buildFlight({ number: 'VF4153', direction: 'dep', city: 'Ankara', gate: '3' });

function renderFlights(arrivals = buildList([buildFlight()]), otherResponses = {}) {
  return renderApp('/flights', {
    responses: {
      [ARRIVALS]: arrivals,
      'GET /flights?dir=dep': buildList([DEPARTURE]),
      ...otherResponses,
    },
  });
}

function renderWithAirportRoad(overrides = {}) {
  const route = buildRoute({ id: 'airport-eastbound', name: 'Havalimanı Yolu', ...overrides });
  return renderFlights(undefined, { 'GET /routes': buildList([route]) });
}

function enterSearchText(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

describe('the board', () => {
  it('shows a flight due at 14:00 and expected at 14:40 as delayed by 40 minutes', async () => {
    const flight = buildFlight({
      scheduled: buildLocalTimestamp('14:00'),
      actual: buildLocalTimestamp('14:40'),
      status: 'delayed',
      delayMin: 40,
      belt: '1',
    });

    await renderFlights(buildList([flight]));

    expect(screen.getByLabelText(/TK 2834/)).toHaveTextContent(
      /14:40.*14:00.*İstanbul.*TK 2834.*40 dk rötar.*Bant 1/,
    );
  });

  it('lists a flight that is delayed past midnight under its scheduled day', async () => {
    jest.setSystemTime(Date.parse(buildLocalTimestamp('00:30', '2027-01-09')));
    const flight = buildFlight({
      scheduled: buildLocalTimestamp('23:10'),
      actual: buildLocalTimestamp('01:15', '2027-01-09'),
    });

    await renderFlights(buildList([flight]));

    expect(screen.getByRole('heading', { name: 'Dün' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/TK 2834/)).toHaveTextContent(/^01:15\+1/);
  });

  it('shows the departures with their gates', async () => {
    await renderFlights();

    fireEvent.press(screen.getByRole('radio', { name: 'Giden' }));

    expect(screen.getByLabelText(/VF 4153/)).toHaveTextContent(/Kapı 3/);
    expect(screen.queryByText('TK 2834')).not.toBeOnTheScreen();
  });

  it('reloads on pull to refresh', async () => {
    const { server } = await renderFlights();
    server.setResponse(ARRIVALS, buildList([buildFlight({ status: 'landed' })]));

    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

    expect(await screen.findByText('İndi')).toBeOnTheScreen();
  });

  it('opens the live map', async () => {
    await renderFlights();

    fireEvent.press(screen.getByRole('button', { name: 'Canlı harita' }));
    await advanceTime(1);

    expect(screen.getByLabelText('Uçak haritası')).toBeOnTheScreen();
  });

  it('shows an ad to a free user', async () => {
    const responses = { [ARRIVALS]: buildList([buildFlight()]) };
    await renderApp('/flights', { responses, services: { AdSlot: () => <Text>Reklam</Text> } });

    expect(screen.getByText('Reklam')).toBeOnTheScreen();
  });

  it('shows no ad when the board fails to load', async () => {
    await renderApp('/flights', { services: { AdSlot: () => <Text>Reklam</Text> } });

    expect(screen.queryByText('Reklam')).not.toBeOnTheScreen();
  });
});

describe('search', () => {
  it('hides the flights that do not match', async () => {
    await renderFlights(
      buildList([buildFlight(), buildFlight({ number: 'XQ9266', city: 'İzmir' })]),
    );

    enterSearchText('izmir');

    expect(screen.getByText('XQ 9266')).toBeOnTheScreen();
    expect(screen.queryByText('TK 2834')).not.toBeOnTheScreen();
  });

  it('says when no flight matches', async () => {
    await renderFlights();

    enterSearchText('Tokyo');

    expect(screen.getByText('Uçuş bulunamadı')).toBeOnTheScreen();
  });

  it('offers the departures when only they match', async () => {
    await renderFlights();
    enterSearchText('4153');

    fireEvent.press(screen.getByRole('button', { name: 'Giden uçuşlarda ara' }));

    expect(screen.getByText('VF 4153')).toBeOnTheScreen();
  });
});

describe('freshness', () => {
  it('marks the board stale once it is over 30 minutes old', async () => {
    await renderFlights(buildList([buildFlight()], { updatedAt: getTimestampMinutesAgo(30) }));
    expect(screen.getByText('Canlı · 30 dk önce')).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('Güncel değil · 31 dk önce')).toBeOnTheScreen();
  });

  it('shows the departures offline although only the arrivals were viewed', async () => {
    await renderFlights();
    await terminateApp();
    await setNetworkConnected(false);
    await renderFlights();

    fireEvent.press(screen.getByRole('radio', { name: 'Giden' }));

    expect(screen.getByText('VF 4153')).toBeOnTheScreen();
    expect(screen.getByText('Bağlantı yok')).toBeOnTheScreen();
  });

  it.each([
    ['live', getTimestampMinutesAgo(1), 'Listede uçuş yok'],
    ['stale', getTimestampMinutesAgo(31), 'Uçuş bilgisi yok'],
    ['never delivered', null, 'Uçuş bilgisi yok'],
  ])('explains an empty board that is %s', async (_state, updatedAt, expected) => {
    await renderFlights(buildList([], { updatedAt }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('loads the board when retry is pressed after a failure', async () => {
    const { server } = await renderApp('/flights');
    server.setResponse(ARRIVALS, buildList([buildFlight()]));

    fireEvent.press(screen.getByRole('button', { name: 'Tekrar dene' }));

    expect(await screen.findByText('TK 2834')).toBeOnTheScreen();
  });
});

describe('the airport road', () => {
  it('shows its current time', async () => {
    await renderWithAirportRoad();

    expect(screen.getByRole('button', { name: /^Havalimanı Yolu/ })).toHaveTextContent(/18 dk/);
  });

  it('labels an old reading as stale while the board is live', async () => {
    await renderWithAirportRoad({ updatedAt: getTimestampMinutesAgo(11) });

    expect(screen.getByText('Güncel değil · 11 dk önce')).toBeOnTheScreen();
  });

  it('fails without hiding the board', async () => {
    await renderFlights();

    expect(screen.getByText('Yol süresi şu an alınamıyor')).toBeOnTheScreen();
    expect(screen.getByText('TK 2834')).toBeOnTheScreen();
  });
});
