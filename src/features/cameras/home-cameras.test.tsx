import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';

import { buildCameraList, buildStreamUrl } from '@test/builders/camera';
import { getTileNames, publishCameras, renderWithCameras } from '@test/cameras';
import { advanceTime } from '@test/clock';
import { getPlayers } from '@test/fakes/expo-video';
import { pressButton } from '@test/press-button';
import { renderApp, terminateApp } from '@test/render-app';

const ROW = 'En çok izlenenler';
const RESPONSE_DELAY_MS = 3000;

/** Relaunches with Meydan first in the cache, and Ganita first in a delayed response. */
async function relaunchWithOutdatedOrder() {
  await renderWithCameras('/');
  await terminateApp();
  const list = buildCameraList({ ganita: { viewCount: 5 } });
  const respond = () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, list));
  await renderApp('/', { responses: { 'GET /cameras': respond } });
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getAllByType(RefreshControl)[0], 'refresh');
  await advanceTime(1);
}

it('shows the view count of a watched camera', async () => {
  await renderWithCameras('/', { cameras: { ganita: { viewCount: 6100 } } });

  expect(screen.getByRole('button', { name: 'Ganita, 6,1 B izlenme, Yayında' })).toBeOnTheScreen();
});

it('shows the category of a camera without views', async () => {
  await renderWithCameras('/');

  expect(screen.getByRole('button', { name: 'Ganita, Sahil, Yayında' })).toBeOnTheScreen();
});

it('starts a stream with one press', async () => {
  await renderWithCameras('/');

  await pressButton(/^Ganita,/);

  expect(getPlayers()).toMatchObject([{ source: { uri: buildStreamUrl('ganita') } }]);
});

it('updates a count without moving its tile', async () => {
  const { server } = await renderWithCameras('/');

  await publishCameras(server, { ganita: { viewCount: 5 } });

  expect(screen.getByText('5 izlenme')).toBeOnTheScreen();
  expect(getTileNames(ROW)[0]).toBe('Meydan');
});

it('applies a new order when the user returns to Home', async () => {
  const { server } = await renderWithCameras('/');
  await publishCameras(server, { ganita: { viewCount: 5 } });
  await pressButton('Tüm kameralar');

  await act(async () => router.back());

  expect(getTileNames(ROW)[0]).toBe('Ganita');
});

it('replaces a cached order with that of the first response', async () => {
  await relaunchWithOutdatedOrder();

  await advanceTime(RESPONSE_DELAY_MS + 1);

  expect(getTileNames(ROW)[0]).toBe('Ganita');
});

it('keeps a cached order after the user has touched the row', async () => {
  await relaunchWithOutdatedOrder();

  fireEvent(screen.getByLabelText(ROW), 'touchStart');
  await advanceTime(RESPONSE_DELAY_MS + 1);

  expect(getTileNames(ROW)[0]).toBe('Meydan');
});

it('reloads the cameras on pull to refresh', async () => {
  const { server } = await renderWithCameras('/');
  server.setResponse('GET /cameras', buildCameraList({ meydan: { viewCount: 7 } }));

  await pullToRefresh();

  expect(screen.getByText('7 izlenme')).toBeOnTheScreen();
});

it('applies a new order on pull to refresh', async () => {
  const { server } = await renderWithCameras('/');
  server.setResponse('GET /cameras', buildCameraList({ ganita: { viewCount: 7 } }));

  await pullToRefresh();

  expect(getTileNames(ROW)[0]).toBe('Ganita');
});
