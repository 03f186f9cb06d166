import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { buildCamera, buildCameraList } from '@test/builders/camera';
import { buildList } from '@test/builders/list';
import { getTileNames, renderWithCameras } from '@test/cameras';
import { getPlayers } from '@test/fakes/expo-video';
import { setNetworkConnected } from '@test/phone-state';
import { pressButton } from '@test/press-button';
import { renderApp } from '@test/render-app';

async function searchCameras(text) {
  await pressButton('Kamera ara');
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

it('starts no stream for its tiles', async () => {
  await renderWithCameras('/cameras');

  expect(getTileNames('Tüm kameralar')).toHaveLength(5);
  expect(getPlayers()).toEqual([]);
});

it('counts the cameras that are online', async () => {
  await renderWithCameras('/cameras', { cameras: { ganita: { online: false } } });

  expect(screen.getByText('4 / 5 yayında')).toBeOnTheScreen();
});

it('lists the favourites in their own section', async () => {
  await renderWithCameras('/cameras', { preferences: { favourites: ['boztepe', 'meydan'] } });

  expect(getTileNames('Favorilerim')).toEqual(['Boztepe', 'Meydan']);
});

it('filters by category', async () => {
  await renderWithCameras('/cameras');

  fireEvent.press(screen.getByRole('radio', { name: 'Turistik' }));

  expect(getTileNames('Turistik')).toEqual(['Uzungöl', 'Boztepe']);
});

it.each(['carsibasi', 'ÇARŞI'])('finds Çarşıbaşı from %s', async (text) => {
  await renderWithCameras('/cameras');

  await searchCameras(text);

  expect(getTileNames('Sonuçlar')).toEqual(['Çarşıbaşı']);
});

it('offers all cameras when a search finds none', async () => {
  await renderWithCameras('/cameras');
  await searchCameras('rize');

  await pressButton('Tümünü göster');

  expect(getTileNames('Tüm kameralar')).toHaveLength(5);
});

it('keeps the grid with a stale label while the phone is offline', async () => {
  await renderWithCameras('/cameras');

  await setNetworkConnected(false);

  expect(screen.getByText('Güncel değil · 1 dk önce')).toBeOnTheScreen();
  expect(getTileNames('Tüm kameralar')).toHaveLength(5);
});

it('loads the grid on retry after a failed request', async () => {
  const { server } = await renderApp('/cameras');
  server.setResponse('GET /cameras', buildCameraList());

  await pressButton('Tekrar dene');

  expect(getTileNames('Tüm kameralar')).toHaveLength(5);
});

describe('when no camera has a stream', () => {
  beforeEach(async () => {
    const list = buildList([buildCamera({ streamUrl: null, online: false })]);
    await renderApp('/cameras', { responses: { 'GET /cameras': list } });
  });

  it('does not offer Multi-view', () => {
    expect(screen.queryByRole('button', { name: 'Çoklu izle' })).not.toBeOnTheScreen();
  });

  it('does not count the cameras as off air', () => {
    expect(screen.queryByText('0 / 1 yayında')).not.toBeOnTheScreen();
  });
});

it('shows the ad slot to a free user', async () => {
  await renderWithCameras('/cameras', { services: { AdSlot: () => <Text>Reklam</Text> } });

  expect(screen.getByText('Reklam')).toBeOnTheScreen();
});

it('shows no ad when no camera matches the search', async () => {
  await renderWithCameras('/cameras', { services: { AdSlot: () => <Text>Reklam</Text> } });

  await searchCameras('rize');

  expect(screen.queryByText('Reklam')).not.toBeOnTheScreen();
});
