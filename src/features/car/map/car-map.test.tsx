import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { themes } from '@/theme';
import { buildIncident } from '@test/builders/incident';
import { buildList } from '@test/builders/list';
import { buildRoute } from '@test/builders/route';
import { advanceTime, getTimestampMinutesAgo } from '@test/clock';
import { connectCar, getVisibleTemplate, pressInCar, renderCarSurface } from '@test/connect-car';
import { emitCarEvent, setCarConnected } from '@test/fakes/car-host';
import { stallRequest } from '@test/fakes/server';
import { setAppState, setNetworkConnected } from '@test/phone-state';

import { MIN_REFRESH_INTERVAL_MS, REFRESH_INTERVAL_MS } from '../refresh-scheduler';

async function openMap(responseOverrides = {}) {
  const connection = await connectCar('map', {
    responses: {
      'GET /routes': buildList([buildRoute()]),
      'GET /incidents': buildList([buildIncident()]),
      ...responseOverrides,
    },
  });
  renderCarSurface();
  return connection;
}

it('shows the time and delay of the worst route', async () => {
  await openMap();

  expect(screen.getByText('Sahil Yolu')).toBeOnTheScreen();
  expect(screen.getByText('+8 dk')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sahil Yolu/)).toHaveTextContent('18 dk');
});

it('marks incidents', async () => {
  await openMap();

  expect(screen.getByLabelText('Yol çalışması · Moloz, Doğrulandı')).toBeOnTheScreen();
});

it('shows that the first request is pending', async () => {
  await openMap({ 'GET /routes': stallRequest });

  expect(screen.getByText('Yükleniyor')).toBeOnTheScreen();
});

it('keeps the times with a stale label when offline', async () => {
  await openMap();

  await setNetworkConnected(false);
  await advanceTime(REFRESH_INTERVAL_MS);

  expect(screen.getByText('Güncel değil · 17:41 · Bağlantı yok')).toBeOnTheScreen();
  expect(screen.getByText('+8 dk')).toBeOnTheScreen();
});

it('labels a stale route in a live list', async () => {
  await openMap({
    'GET /routes': buildList([buildRoute({ updatedAt: getTimestampMinutesAgo(11) })]),
  });

  expect(screen.getByText('eski veri')).toBeOnTheScreen();
});

it('refreshes while the phone app is in the background', async () => {
  const { server } = await openMap();
  await setAppState('background');

  server.setResponse('GET /routes', buildList([buildRoute({ currentMin: 22 })]));
  await advanceTime(REFRESH_INTERVAL_MS);

  expect(screen.getByText('+12 dk')).toBeOnTheScreen();
});

it('refreshes without a timer when the driver returns to the app', async () => {
  const { server } = await openMap();
  jest.setSystemTime(Date.now() + MIN_REFRESH_INTERVAL_MS);

  emitCarEvent('renderState', 'didAppear');
  await advanceTime(1);

  expect(server.getRequests('GET /routes')).toHaveLength(2);
});

it('makes no request after the car disconnects', async () => {
  const { server } = await openMap();

  setCarConnected(false);
  await advanceTime(2 * REFRESH_INTERVAL_MS);

  expect(server.getRequests('GET /routes')).toHaveLength(1);
});

it('shows the map again on the next connection', async () => {
  await openMap();
  setCarConnected(false);

  setCarConnected(true);
  await advanceTime(1);

  expect(getVisibleTemplate().id).toBe('AutoPlayRoot');
});

it('zooms out to the neighbouring districts', async () => {
  await openMap();
  const [, zoomOutButton] = getVisibleTemplate().mapButtons;

  act(() => zoomOutButton.onPress());

  expect(screen.getByText('Yomra')).toBeOnTheScreen();
});

it("follows the car's day mode", async () => {
  await openMap();

  act(() => getVisibleTemplate().onAppearanceDidChange('light'));

  expect(screen.getByText('Sahil Yolu')).toHaveStyle({ color: themes.light.colors.text });
});

it('opens the departures from the header', async () => {
  await openMap();

  await pressInCar('Giden uçuş');

  expect(getVisibleTemplate().title.text).toBe('Giden uçuşlar');
});

it('uses the stored language when the car starts the app', async () => {
  await AsyncStorage.setItem(
    'yoroz.appearance',
    JSON.stringify({ state: { language: 'en' }, version: 1 }),
  );

  await openMap();

  expect(screen.getByText('Live · 17:41')).toBeOnTheScreen();
});
