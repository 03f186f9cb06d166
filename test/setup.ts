// Jest builds this mock by loading the package, which would replace a test's fake `fetch`.
import 'expo-haptics';
import 'expo-router/testing-library';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { persistedStores } from '@/stores';

import { START_TIME } from './clock';
import { resetPhoneState } from './phone-state';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-haptics');
jest.mock('expo-video', () => jest.requireActual('./fakes/expo-video'));
jest.mock('react-native-screens', () => jest.requireActual('./fakes/native-screens').nativeScreens);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'tr' }] }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

// expo-router installs Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  resetPhoneState();
  onlineManager.setOnline(true);
  persistedStores.forEach((store) => store.setState(store.getInitialState(), true));
  await AsyncStorage.clear();
});
