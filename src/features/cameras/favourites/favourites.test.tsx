import { act, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getTileNames, renderWithCameras } from '@test/cameras';
import { pressButton } from '@test/press-button';
import { renderApp, terminateApp } from '@test/render-app';

const ROW = 'Favori kameralarım';

async function openEditor() {
  await renderWithCameras('/', { preferences: { favourites: ['meydan', 'ganita', 'boztepe'] } });
  await pressButton('Düzenle');
}

function dragBeyondLastRow(cameraId, finalState) {
  const translationY = 1000;
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-handle-${cameraId}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, translationY },
      { state: finalState, translationY },
    ]),
  );
}

it('explains how to add a favourite when there is none', async () => {
  await renderWithCameras('/');

  expect(screen.getByText(/kalbe dokunun/)).toBeOnTheScreen();
});

it('appends a favourite from a tile', async () => {
  await renderWithCameras('/', { preferences: { favourites: ['ganita'] } });

  await pressButton('Meydan kamerasını favorilere ekle');

  expect(getTileNames(ROW)).toEqual(['Ganita', 'Meydan']);
});

it('adds a favourite from the player with haptic feedback', async () => {
  await renderWithCameras('/cameras/meydan');

  await pressButton('Meydan kamerasını favorilere ekle');

  expect(screen.getByLabelText('Meydan kamerasını favorilerden çıkar')).toBeOnTheScreen();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('keeps a favourite after a restart without the server', async () => {
  await renderWithCameras('/');
  await pressButton('Ganita kamerasını favorilere ekle');

  await terminateApp();
  await renderApp('/');

  expect(getTileNames(ROW)).toEqual(['Ganita']);
});

it('omits a favourite that the server does not list', async () => {
  await renderWithCameras('/', { preferences: { favourites: ['removed', 'ganita'] } });

  expect(getTileNames(ROW)).toEqual(['Ganita']);
});

it('moves a favourite up with its button', async () => {
  await openEditor();

  await pressButton('Boztepe kamerasını yukarı taşı');
  await pressButton('Kapat');

  expect(getTileNames(ROW)).toEqual(['Meydan', 'Boztepe', 'Ganita']);
});

it('moves a favourite to the position at which it is dropped', async () => {
  await openEditor();

  await dragBeyondLastRow('meydan', State.END);
  await pressButton('Kapat');

  expect(getTileNames(ROW)).toEqual(['Ganita', 'Boztepe', 'Meydan']);
});

it('keeps the order when a drag is cancelled', async () => {
  await openEditor();

  await dragBeyondLastRow('meydan', State.CANCELLED);
  await pressButton('Kapat');

  expect(getTileNames(ROW)).toEqual(['Meydan', 'Ganita', 'Boztepe']);
});

it('removes a favourite in the editor', async () => {
  await openEditor();

  await pressButton('Ganita kamerasını favorilerden çıkar');
  await pressButton('Kapat');

  expect(getTileNames(ROW)).toEqual(['Meydan', 'Boztepe']);
});
