import { act, render } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { createBackend } from '@/api/backend';
import { startCarApp } from '@/features/car/start-car-app';
import { createAutoPlayCarScreen } from '@/services/native/auto-play-car-screen';

import { advanceTime } from './clock';
import { carHost, resetCarHost, setCarConnected } from './fakes/car-host';
import { storageCredentialStore } from './fakes/credential-store';
import { createFakeLocation } from './fakes/location';
import { FAKE_SERVER_URL, installFakeServer } from './fakes/server';

jest.mock('react-native-nitro-modules', () => jest.requireActual('./fakes/car-host'));
jest.mock('@/theme/fonts', () => ({ loadFonts: async () => undefined }));
jest.spyOn(AppRegistry, 'registerComponent');

/** Starts the app without a phone screen, connects a car, and lets the first requests finish. */
export async function connectCar(
  mode,
  { responses, location = createFakeLocation({ permission: 'granted' }) } = {},
) {
  resetCarHost();
  const server = installFakeServer(responses);
  const backend = createBackend(FAKE_SERVER_URL, storageCredentialStore);
  startCarApp(createAutoPlayCarScreen(mode), { backend, location });
  setCarConnected(true);
  await advanceTime(1);
  return { server, location };
}

afterEach(() => setCarConnected(false));

/** Renders the component that the library registered, with the props that the car gives it. */
export function renderCarSurface() {
  const Surface = jest.mocked(AppRegistry.registerComponent).mock.lastCall[1]();
  render(
    <Surface
      id="AutoPlayRoot"
      colorScheme="dark"
      window={{ width: 533, height: 320, scale: 1.5 }}
    />,
  );
}

export function getVisibleTemplate() {
  return carHost.stack.at(-1);
}

/** Each row of the visible list as `[title, detail]`. */
export function getVisibleRows() {
  const rows = getVisibleTemplate().sections?.[0].items ?? [];
  return rows.map(({ title, detailedText }) => [title.text, detailedText?.text]);
}

/** Presses the visible button or row with this title. */
export async function pressInCar(title) {
  const { headerActions = [], actions = [], sections = [] } = getVisibleTemplate();
  const controls = [...headerActions, ...actions, ...sections.flatMap(({ items }) => items)];
  const control = controls.find(
    (candidate) => (candidate.title?.text ?? candidate.title) === title,
  );
  if (!control) throw new Error(`The visible template has no control titled "${title}"`);
  act(() => control.onPress());
  await advanceTime(1);
}
