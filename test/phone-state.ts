import { act } from '@testing-library/react-native';
import * as Network from 'expo-network';
import { AppState } from 'react-native';

const networkListeners = new Set();
const appStateListeners = new Set();

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Makes the phone online and the app active. */
export function resetPhoneState() {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_event, listener) => addListener(appStateListeners, listener));
  jest
    .mocked(Network.addNetworkStateListener)
    .mockImplementation((listener) => addListener(networkListeners, listener));
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue({ isConnected: true });
}

export function setNetworkConnected(isConnected) {
  jest.mocked(Network.getNetworkStateAsync).mockResolvedValue({ isConnected });
  return act(async () => networkListeners.forEach((listener) => listener({ isConnected })));
}

export function setAppState(state) {
  AppState.currentState = state;
  return act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}
