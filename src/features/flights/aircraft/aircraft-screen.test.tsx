import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { buildAircraft } from '@test/builders/flights';
import { buildList } from '@test/builders/list';
import { advanceTime } from '@test/clock';
import { setAppState } from '@test/phone-state';
import { renderApp } from '@test/render-app';

const ENDPOINT = 'GET /aircraft';

function renderAircraft(response = buildList([buildAircraft()])) {
  return renderApp('/aircraft', { responses: { [ENDPOINT]: response } });
}

function getMap() {
  return screen.getByLabelText('Uçak haritası');
}

function findAircraftMarker() {
  return getMap().props.markers.find(({ id }) => id === '4bb1c5');
}

function pressAircraftMarker() {
  fireEvent.press(within(getMap()).getByRole('button', { name: 'THY2834' }));
}

describe('the map', () => {
  it('turns the east-pointing icon a quarter turn for a southbound aircraft', async () => {
    await renderAircraft(buildList([buildAircraft({ headingDeg: 180 })]));

    expect(findAircraftMarker().appearance).toMatchObject({ kind: 'glyph', rotationDeg: 90 });
  });

  it('draws an aircraft without a heading as a dot', async () => {
    await renderAircraft(buildList([buildAircraft({ headingDeg: null })]));

    expect(findAircraftMarker().appearance.kind).toBe('dot');
  });

  it('omits an aircraft over 200 km from the airport', async () => {
    await renderAircraft(buildList([buildAircraft({ lat: 42.8, lng: 39.79 })]));

    expect(findAircraftMarker()).toBeUndefined();
  });

  it('shows the callsign, altitude and distance of a tapped aircraft', async () => {
    await renderAircraft();

    pressAircraftMarker();

    expect(screen.getByRole('heading', { name: 'THY2834' })).toBeOnTheScreen();
    expect(screen.getByLabelText('İrtifa: 1.520 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Havalimanına: 17 km')).toBeOnTheScreen();
  });

  it('closes the card when the selected aircraft is no longer listed', async () => {
    const { server } = await renderAircraft();
    pressAircraftMarker();
    server.setResponse(ENDPOINT, buildList([]));

    await advanceTime(11 * SECOND_MS);

    expect(screen.queryByRole('heading', { name: 'THY2834' })).not.toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('starts with the aircraft nearest to the airport', async () => {
    const distantAircraft = buildAircraft({ icao24: '06a001', callsign: 'QTR8KW', lat: 41.6 });

    await renderAircraft(buildList([distantAircraft, buildAircraft()]));

    expect(screen.getAllByRole('button', { name: /irtifa/ })[0]).toHaveTextContent(/THY2834/);
  });

  it('moves the map to a pressed aircraft', async () => {
    await renderAircraft(buildList([buildAircraft({ lat: 42 })]));

    fireEvent.press(screen.getByRole('button', { name: /irtifa/ }));

    expect(getMap().props.focus.north).toBeGreaterThan(42);
  });

  it('uncovers the map when an aircraft is pressed in the expanded sheet', async () => {
    await renderAircraft();
    const handle = screen.getByRole('button', { name: 'Listeyi büyüt ya da küçült' });
    fireEvent.press(handle);

    fireEvent.press(screen.getByRole('button', { name: /irtifa/ }));

    expect(handle).toBeCollapsed();
  });

  it('reports an empty sky when a live list is empty', async () => {
    await renderAircraft(buildList([]));

    expect(screen.getByText('Gökyüzü sakin')).toBeOnTheScreen();
  });

  it('reports missing data when the feed has delivered nothing', async () => {
    await renderAircraft(buildList([], { updatedAt: null }));

    expect(screen.getByText('Uçak konumları yok')).toBeOnTheScreen();
  });

  it('is stale once it is over two minutes old', async () => {
    await renderAircraft();

    await advanceTime(MINUTE_MS);
    expect(screen.getByText('Canlı · 2 dk önce')).toBeOnTheScreen();

    await advanceTime(10 * SECOND_MS);
    expect(screen.getByText('Güncel değil · 2 dk önce')).toBeOnTheScreen();
  });
});

describe('polling', () => {
  it('moves a marker within the polling interval', async () => {
    const { server } = await renderAircraft();
    server.setResponse(ENDPOINT, buildList([buildAircraft({ lng: 39.61 })]));

    await advanceTime(11 * SECOND_MS);

    expect(findAircraftMarker().position.lng).toBe(39.61);
  });

  it('stops while another screen covers the map', async () => {
    const { server } = await renderAircraft();

    act(() => router.push('/about'));
    await server.announceUpdate('aircraft');
    await advanceTime(MINUTE_MS);

    expect(server.getRequests(ENDPOINT)).toHaveLength(1);
  });

  it('stops in the background', async () => {
    const { server } = await renderAircraft();

    await setAppState('background');
    await advanceTime(MINUTE_MS);

    expect(server.getRequests(ENDPOINT)).toHaveLength(1);
  });
});
