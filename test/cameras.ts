import { screen, within } from '@testing-library/react-native';

import { useCameraPreferencesStore } from '@/stores/camera-preferences';

import { buildCameraList } from './builders/camera';
import { advanceTime } from './clock';
import { renderApp } from './render-app';

/** `cameras` holds overrides by camera id, and `preferences` the stored camera preferences. */
export function renderWithCameras(path, { cameras, preferences, responses, ...options } = {}) {
  if (preferences) useCameraPreferencesStore.setState(preferences);
  return renderApp(path, {
    responses: { 'GET /cameras': buildCameraList(cameras), ...responses },
    ...options,
  });
}

export async function publishCameras(server, cameras) {
  server.setResponse('GET /cameras', buildCameraList(cameras));
  await server.announceUpdate('cameras');
  await advanceTime(1);
}

/** The camera names of a row or grid, in order. */
export function getTileNames(groupLabel) {
  const group = screen.getAllByLabelText(groupLabel).find(({ props }) => props.role === 'group');
  return within(group)
    .getAllByLabelText(/, /)
    .map((tile) => tile.props.accessibilityLabel.split(',')[0]);
}
