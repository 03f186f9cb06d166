import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { SafeAreaListener } from 'react-native-safe-area-context';

import { buildRouteLines } from '@/features/routes/route-lines';
import '@/i18n';
import { flowColors } from '@/theme';
import { buildOppositeRoute, buildRoute } from '@test/builders/route';
import { advanceTime, START_TIME } from '@test/clock';
import { nativeMapCalls, Polyline } from '@test/fakes/native-maps';

import { PhoneMapView } from './phone-map-view';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => jest.requireActual('@test/fakes/native-maps'));

const onLinePress = jest.fn();

const FOCUS = { south: 41, west: 39, north: 42, east: 40 };
const PADDING = { top: 200, right: 20, bottom: 400, left: 20 };

function buildMap({ routes = [], ...props } = {}) {
  const lines = routes.flatMap((route) => buildRouteLines(route, START_TIME, { width: 4 }));
  return (
    <PhoneMapView
      accessibilityLabel="Harita"
      focus={FOCUS}
      padding={PADDING}
      lines={lines}
      onLinePress={onLinePress}
      {...props}
    />
  );
}

function buildLabelMarker(text) {
  const appearance = { kind: 'label', color: 'danger', text };
  return { id: 'label', position: { lat: 41, lng: 39.7 }, appearance };
}

const getNativeMap = () => screen.getByLabelText('Harita');

function loadMap({ height = 800 } = {}) {
  fireEvent(getNativeMap(), 'layout', { nativeEvent: { layout: { width: 400, height } } });
  fireEvent(getNativeMap(), 'mapReady');
}

beforeEach(() => {
  Constants.expoConfig.extra.hasGoogleMapsApiKey = true;
});

it('redraws only the lines of the route that changed', () => {
  render(buildMap({ routes: [buildRoute(), buildOppositeRoute()] }));
  Polyline.mockClear();

  screen.rerender(buildMap({ routes: [buildRoute(), buildOppositeRoute({ level: 'jammed' })] }));

  expect(Polyline.mock.calls.map(([props]) => props.strokeColor)).toEqual([flowColors.jammed]);
});

it('recreates a line in its current colour when the native map is rebuilt', () => {
  render(buildMap({ routes: [buildRoute({ level: 'free' })] }));
  loadMap();
  screen.rerender(buildMap({ routes: [buildRoute({ level: 'jammed' })] }));

  fireEvent(getNativeMap(), 'mapReady');

  expect(screen.getByTestId('polyline').props.initialColor).toBe(flowColors.jammed);
});

it('reports the route of a pressed line', () => {
  render(buildMap({ routes: [buildRoute()] }));

  Polyline.mock.lastCall[0].onPress();

  expect(onLinePress).toHaveBeenCalledWith('coastal-westbound');
});

it('redraws a marker whose text changed', async () => {
  render(buildMap({ markers: [buildLabelMarker('12 dk')] }));
  await advanceTime(1000);
  nativeMapCalls.redraw.mockClear();

  screen.rerender(buildMap({ markers: [buildLabelMarker('18 dk')] }));
  await advanceTime(1000);

  expect(nativeMapCalls.redraw).toHaveBeenCalledTimes(1);
});

it('fits the focus in a later frame than the one that sets the padding', async () => {
  render(buildMap());

  loadMap();
  expect(nativeMapCalls.fitToCoordinates).not.toHaveBeenCalled();
  await advanceTime(1000);

  expect(nativeMapCalls.fitToCoordinates.mock.lastCall[0]).toEqual([
    { latitude: 41, longitude: 39 },
    { latitude: 42, longitude: 40 },
  ]);
});

it('reduces a padding that would cover the whole map', () => {
  render(buildMap());

  loadMap({ height: 380 });

  expect(getNativeMap().props.mapPadding).toEqual({ ...PADDING, top: 100, bottom: 200 });
});

if (Platform.OS === 'ios') {
  it('omits the safe area from the padding of Apple Maps', () => {
    render(buildMap());
    loadMap();

    const insets = { top: 59, right: 0, bottom: 83, left: 0 };
    fireEvent(screen.UNSAFE_getByType(SafeAreaListener), 'change', { insets });

    expect(getNativeMap().props.mapPadding).toEqual({ ...PADDING, top: 141, bottom: 317 });
  });
}

it('reports the scale of the area inside the padding', () => {
  const onScaleChange = jest.fn();
  render(buildMap({ onScaleChange }));
  loadMap();

  fireEvent(getNativeMap(), 'regionChangeComplete', { latitude: 0, longitudeDelta: 0.36 });

  expect(onScaleChange).toHaveBeenCalledWith(expect.closeTo(111.32));
});

it('replaces the map with a message only on Android when the build has no Google Maps key', () => {
  Constants.expoConfig.extra.hasGoogleMapsApiKey = false;

  render(buildMap());

  expect(screen.queryByText('Harita bu cihazda kullanılamıyor') !== null).toBe(
    Platform.OS === 'android',
  );
});
