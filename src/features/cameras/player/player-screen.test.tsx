import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildStreamUrl } from '@test/builders/camera';
import { buildList } from '@test/builders/list';
import { buildOppositeRoute, buildRoute } from '@test/builders/route';
import { getTileNames, renderWithCameras } from '@test/cameras';
import { exhaustRetries, getPlayers, playStreams } from '@test/fakes/expo-video';
import { pressButton } from '@test/press-button';

const PATH = '/cameras/meydan';
const PAGE_ONLY = { meydan: { streamUrl: null, online: false } };

it('does not read as live before the video advances', async () => {
  await renderWithCameras(PATH);

  expect(screen.getByText('Bağlanıyor')).toBeOnTheScreen();
  expect(screen.queryByText('Canlı')).not.toBeOnTheScreen();
});

it('reads as live when the video advances', async () => {
  await renderWithCameras(PATH);

  await playStreams();

  expect(screen.getByText('Canlı')).toBeOnTheScreen();
});

it('starts a muted HLS player that leaves other audio playing', async () => {
  await renderWithCameras(PATH);

  expect(getPlayers()).toMatchObject([
    { source: { contentType: 'hls' }, muted: true, audioMixingMode: 'mixWithOthers' },
  ]);
});

it('unmutes the stream', async () => {
  await renderWithCameras(PATH);

  await pressButton('Sesi aç');

  expect(getPlayers()).toMatchObject([{ muted: false }]);
});

it('lists only the routes near the camera', async () => {
  await renderWithCameras(PATH, {
    cameras: { meydan: { routeIds: ['coastal-eastbound'] } },
    responses: { 'GET /routes': buildList([buildRoute(), buildOppositeRoute()]) },
  });

  expect(screen.getByRole('button', { name: /^Sahil Yolu,/ })).toHaveTextContent(/Rize yönü/);
});

it('shows the routes after the nearest two on request', async () => {
  const routes = [
    buildRoute(),
    buildOppositeRoute(),
    buildRoute({ id: 'tanjant', name: 'Tanjant' }),
  ];
  await renderWithCameras(PATH, {
    cameras: { meydan: { routeIds: routes.map(({ id }) => id) } },
    responses: { 'GET /routes': buildList(routes) },
  });

  await pressButton('Diğer yolları göster (1)');

  expect(screen.getByText('Tanjant')).toBeOnTheScreen();
});

it('omits the traffic card far from the main roads', async () => {
  await renderWithCameras(PATH);

  expect(screen.queryByText('Buradaki trafik')).not.toBeOnTheScreen();
});

it('lists the other cameras by distance', async () => {
  await renderWithCameras(PATH);

  expect(getTileNames('Yakındaki kameralar')).toEqual([
    'Ganita',
    'Boztepe',
    'Çarşıbaşı',
    'Uzungöl',
  ]);
  expect(screen.getByText('330 m')).toBeOnTheScreen();
});

it('opens the page of a camera that has no stream', async () => {
  await renderWithCameras(PATH, { cameras: PAGE_ONLY });

  await pressButton('Belediyenin sayfasında izle');

  expect(Linking.openURL).toHaveBeenCalledWith('https://cameras.example/meydan');
});

it('offers the page of an online camera whose stream fails on the phone', async () => {
  await renderWithCameras(PATH);

  await exhaustRetries(buildStreamUrl('meydan'));

  expect(screen.getByRole('button', { name: 'Belediyenin sayfasında izle' })).toBeOnTheScreen();
});

it('records a view when the page opens', async () => {
  const { server } = await renderWithCameras(PATH, { cameras: PAGE_ONLY });

  await pressButton('Belediyenin sayfasında izle');

  expect(server.getRequests('POST /cameras/meydan/views')).toHaveLength(1);
});

it('reports a page that cannot be opened', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No browser is installed'));
  await renderWithCameras(PATH, { cameras: PAGE_ONLY });

  await pressButton('Belediyenin sayfasında izle');

  expect(screen.getByText(/^Sayfa açılamadı/)).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown id', async () => {
  await renderWithCameras('/cameras/unknown');

  expect(screen.getByText('Sayfa bulunamadı')).toBeOnTheScreen();
});
