import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildCamera } from '@test/builders/camera';
import { renderWithCameras } from '@test/cameras';
import { getPlayers } from '@test/fakes/expo-video';
import { pressButton } from '@test/press-button';

const MARKER_LABEL = 'Meydan, kamera, Yayında';
const ROW_LABEL = 'Meydan, Merkez, Yayında';

function getMap() {
  return screen.getByLabelText('Trafik haritası');
}

async function showCameraOnMap() {
  await renderWithCameras('/');
  await pressButton(ROW_LABEL);
  await pressButton('Haritada gör');
}

it('hides the cameras until their layer is switched on', async () => {
  await renderWithCameras('/traffic');

  expect(within(getMap()).queryByLabelText(MARKER_LABEL)).not.toBeOnTheScreen();
});

it('plays the camera of a selected marker', async () => {
  await renderWithCameras('/traffic');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Kameralar' }));
  await pressButton(MARKER_LABEL);

  await pressButton(ROW_LABEL);

  expect(getPlayers()).toHaveLength(1);
});

it('centres the map on the camera of the player', async () => {
  await showCameraOnMap();

  const { north, east, south, west } = getMap().props.focus;
  expect((north + south) / 2).toBeCloseTo(buildCamera().lat, 4);
  expect((east + west) / 2).toBeCloseTo(buildCamera().lng, 4);
  expect(within(getMap()).getByLabelText(MARKER_LABEL)).toBeOnTheScreen();
});

it('centres the map again on a second request for the same camera', async () => {
  await showCameraOnMap();
  const firstFocus = getMap().props.focus;
  await pressButton(ROW_LABEL);

  await pressButton('Haritada gör');

  expect(getMap().props.focus).not.toBe(firstFocus);
});
