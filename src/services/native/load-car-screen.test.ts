import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { loadCarScreen } from './load-car-screen';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));

function configureBuild({ mode, isLibraryLinked }) {
  Constants.expoConfig.extra = { carModes: { [Platform.OS]: mode } };
  jest.resetModules();
  jest.doMock('react-native-nitro-modules', () => {
    if (!isLibraryLinked) throw new Error('The native module NitroModules could not be found');
    return jest.requireActual('@test/fakes/car-host');
  });
}

it('does not import the library when the mode is off', () => {
  configureBuild({ mode: 'off', isLibraryLinked: false });

  expect(loadCarScreen()).toBeNull();
});

it('does not import the library in Expo Go', () => {
  configureBuild({ mode: 'map', isLibraryLinked: false });
  jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);

  expect(loadCarScreen()).toBeNull();
});

it("loads the adapter in the platform's mode", () => {
  configureBuild({ mode: 'templates', isLibraryLinked: true });

  expect(loadCarScreen().mode).toBe('templates');
});
