import { screen } from '@testing-library/react-native';

import { buildStreamUrl } from '@test/builders/camera';
import { publishCameras, renderWithCameras } from '@test/cameras';
import { advanceTime } from '@test/clock';
import { exhaustRetries, failStream, getPlayers, playStreams } from '@test/fakes/expo-video';
import { setNetworkConnected } from '@test/phone-state';
import { pressButton } from '@test/press-button';

const PATH = '/cameras/meydan';
const STREAM_URL = buildStreamUrl('meydan');

it('retries after 1, 2 and 4 seconds', async () => {
  await renderWithCameras(PATH);

  for (const delayMs of [1000, 2000, 4000]) {
    await failStream(STREAM_URL);
    await advanceTime(delayMs - 1);
    expect(getPlayers()).toHaveLength(0);
    await advanceTime(1);
    expect(getPlayers()).toHaveLength(1);
  }
});

it('shows the unavailable tile and stops after the third retry', async () => {
  await renderWithCameras(PATH);

  await exhaustRetries(STREAM_URL);
  await advanceTime(60_000);

  expect(screen.getByText('Yayına ulaşılamıyor')).toBeOnTheScreen();
  expect(getPlayers()).toEqual([]);
});

it('plays again from the retry button', async () => {
  await renderWithCameras(PATH);
  await exhaustRetries(STREAM_URL);

  await pressButton('Tekrar dene');
  await playStreams();

  expect(screen.getByText('Canlı')).toBeOnTheScreen();
});

it('retries a stream that does not start in 10 seconds', async () => {
  await renderWithCameras(PATH);

  await advanceTime(10_000);

  expect(screen.getByText('Yeniden deneniyor (1/3)')).toBeOnTheScreen();
});

it('retries a stream that stalls for 10 seconds', async () => {
  await renderWithCameras(PATH);
  await playStreams(2000);

  await advanceTime(10_000);

  expect(screen.getByText('Yeniden deneniyor (1/3)')).toBeOnTheScreen();
});

it('keeps the player of a stream that advances', async () => {
  await renderWithCameras(PATH);
  const [player] = getPlayers();

  await playStreams(15_000);

  expect(getPlayers()[0]).toBe(player);
});

it.each([
  { playbackMs: 500, expectedRetry: '2/3' },
  { playbackMs: 5000, expectedRetry: '1/3' },
])(
  'continues with retry $expectedRetry after $playbackMs ms of playback',
  async ({ playbackMs, expectedRetry }) => {
    await renderWithCameras(PATH);
    await failStream(STREAM_URL);
    await advanceTime(1000);
    await playStreams(playbackMs);

    await failStream(STREAM_URL);

    expect(screen.getByText(`Yeniden deneniyor (${expectedRetry})`)).toBeOnTheScreen();
  },
);

it('restarts an unavailable stream when its camera comes online', async () => {
  const { server } = await renderWithCameras(PATH, { cameras: { meydan: { online: false } } });
  await exhaustRetries(STREAM_URL);

  await publishCameras(server, { meydan: { online: true } });

  expect(getPlayers()).toHaveLength(1);
});

it('restarts an unavailable stream when the phone reconnects', async () => {
  await renderWithCameras(PATH);
  await setNetworkConnected(false);
  await exhaustRetries(STREAM_URL);

  await setNetworkConnected(true);

  expect(getPlayers()).toHaveLength(1);
});

it('uses a renewed address only for the next attempt', async () => {
  const renewedUrl = `${STREAM_URL}?ticket=2`;
  const { server } = await renderWithCameras(PATH);
  await publishCameras(server, { meydan: { streamUrl: renewedUrl } });

  await failStream(STREAM_URL);
  await advanceTime(1000);

  expect(getPlayers()).toMatchObject([{ source: { uri: renewedUrl } }]);
});
