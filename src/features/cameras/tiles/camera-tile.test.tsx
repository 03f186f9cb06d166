import { fireEvent, screen } from '@testing-library/react-native';

import { publishCameras, renderWithCameras } from '@test/cameras';
import { advanceTime } from '@test/clock';
import { setAppState, setNetworkConnected } from '@test/phone-state';
import { pressButton } from '@test/press-button';

function getTile() {
  return screen.getByRole('button', { name: /^Meydan,/ });
}

function getThumbnail() {
  return screen.getByTestId('thumbnail-meydan', { includeHiddenElements: true });
}

function getThumbnailSource() {
  return getThumbnail().props.source[0];
}

async function renderWithLoadedThumbnail() {
  const result = await renderWithCameras('/');
  fireEvent(getThumbnail(), 'load', { nativeEvent: {} });
  return result;
}

it('reads as live when the thumbnail has loaded', async () => {
  await renderWithLoadedThumbnail();

  expect(getTile()).toHaveTextContent(/Canlı/);
});

it('does not call a poster live', async () => {
  await renderWithCameras('/', { cameras: { meydan: { thumbnailUrl: null } } });

  expect(getTile()).toHaveTextContent(/Yayında/);
});

it('stops reading as live when the thumbnail fails', async () => {
  await renderWithLoadedThumbnail();

  fireEvent(getThumbnail(), 'error', { nativeEvent: {} });

  expect(getTile()).toHaveTextContent(/Yayında/);
});

it('removes the thumbnail of a camera that goes offline', async () => {
  const { server } = await renderWithLoadedThumbnail();

  await publishCameras(server, { meydan: { online: false } });

  expect(getTile()).toHaveTextContent(/Yayın yok/);
  expect(screen.queryByTestId('thumbnail-meydan')).not.toBeOnTheScreen();
});

it('claims no status while the phone is offline', async () => {
  await renderWithLoadedThumbnail();

  await setNetworkConnected(false);

  expect(getTile()).not.toHaveTextContent(/Canlı|Yayında/);
});

it('requests a new thumbnail after 30 seconds', async () => {
  await renderWithCameras('/');
  const { uri } = getThumbnailSource();

  await advanceTime(30_000);

  expect(getThumbnailSource().uri).not.toBe(uri);
});

it('refreshes a signed thumbnail without changing its address', async () => {
  const thumbnailUrl = 'https://cameras.example/meydan.jpg?signature=1';
  await renderWithCameras('/', { cameras: { meydan: { thumbnailUrl } } });
  const { cacheKey } = getThumbnailSource();

  await advanceTime(30_000);

  expect(getThumbnailSource().uri).toBe(thumbnailUrl);
  expect(getThumbnailSource().cacheKey).not.toBe(cacheKey);
});

it('requests no thumbnail for a hidden screen', async () => {
  await renderWithCameras('/');
  const { uri } = getThumbnailSource();
  await pressButton('En yoğun yollar');

  await advanceTime(30_000);

  expect(getThumbnailSource().uri).toBe(uri);
});

it('requests no thumbnail in the background', async () => {
  await renderWithCameras('/');
  const { uri } = getThumbnailSource();
  await setAppState('background');

  await advanceTime(30_000);

  expect(getThumbnailSource().uri).toBe(uri);
});
