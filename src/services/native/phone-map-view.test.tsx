import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { buildRouteLines } from '@/features/routes/route-lines';
import '@/i18n';
import { flowColors } from '@/theme';
import { buildOppositeRoute, buildRoute } from '@test/builders/route';
import { START_TIME } from '@test/clock';

import { PhoneMapView } from './phone-map-view';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMap',
  Polyline: jest.fn(() => null),
}));

const onLinePress = jest.fn();

function buildMap(routes) {
  const lines = routes.flatMap((route) => buildRouteLines(route, START_TIME, { width: 4 }));
  return (
    <PhoneMapView
      focus={{ south: 41, west: 39, north: 42, east: 40 }}
      lines={lines}
      onLinePress={onLinePress}
    />
  );
}

beforeEach(() => {
  Constants.expoConfig.extra.hasGoogleMapsApiKey = true;
});

it('redraws only the lines of the route that changed', () => {
  render(buildMap([buildRoute(), buildOppositeRoute()]));
  Polyline.mockClear();

  screen.rerender(buildMap([buildRoute(), buildOppositeRoute({ level: 'jammed' })]));

  expect(Polyline.mock.calls.map(([props]) => props.strokeColor)).toEqual([flowColors.jammed]);
});

it('reports the route of a pressed line', () => {
  render(buildMap([buildRoute()]));

  Polyline.mock.lastCall[0].onPress();

  expect(onLinePress).toHaveBeenCalledWith('coastal-westbound');
});

it('replaces the map with a message only on Android when the build has no Google Maps key', () => {
  Constants.expoConfig.extra.hasGoogleMapsApiKey = false;

  render(buildMap([]));

  expect(screen.queryByText('Harita bu cihazda kullanılamıyor') !== null).toBe(
    Platform.OS === 'android',
  );
});
