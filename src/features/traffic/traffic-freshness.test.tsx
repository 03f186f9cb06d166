import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { QUERY_CACHE_KEY } from '@/api/query-client';
import { MINUTE_MS } from '@/lib/time';
import { buildList } from '@test/builders/list';
import { buildRoute } from '@test/builders/route';
import { advanceTime } from '@test/clock';
import { stallRequest } from '@test/fakes/server';
import { setAppState, setNetworkConnected } from '@test/phone-state';
import { renderApp, terminateApp } from '@test/render-app';

function renderTraffic(response = buildList([buildRoute()])) {
  return renderApp('/traffic', { responses: { 'GET /routes': response } });
}

describe('stale data', () => {
  it('shows the last data with a stale label when reopened offline', async () => {
    await renderTraffic();
    await terminateApp();
    await setNetworkConnected(false);

    await renderTraffic();

    expect(screen.getByText('+8 dk')).toBeOnTheScreen();
    expect(screen.getByText('Güncel değil · 1 dk önce')).toBeOnTheScreen();
    expect(screen.getByText('Bağlantı yok')).toBeOnTheScreen();
  });

  it('shows cached data before the first request returns', async () => {
    await renderTraffic();
    await terminateApp();

    await renderTraffic(stallRequest);

    expect(screen.getByText('+8 dk')).toBeOnTheScreen();
  });

  it('keeps the cache across a launch whose requests failed', async () => {
    await renderTraffic();
    await terminateApp();
    await setNetworkConnected(false);
    await renderTraffic();
    await terminateApp();

    await renderTraffic();

    expect(screen.getByText('+8 dk')).toBeOnTheScreen();
  });

  it('keeps data live while its own timestamp is ten minutes old', async () => {
    await renderTraffic();

    await advanceTime(9 * MINUTE_MS);

    expect(screen.getByText('Canlı · 10 dk önce')).toBeOnTheScreen();
  });

  it('marks data stale once its own timestamp is over ten minutes old', async () => {
    await renderTraffic();

    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText('Güncel değil · 11 dk önce')).toBeOnTheScreen();
  });

  it('marks data stale when a request times out', async () => {
    const { server } = await renderTraffic();
    server.setResponse('GET /routes', stallRequest);

    await server.announceUpdate('routes');
    await advanceTime(10_001);

    expect(screen.getByText('17:41 itibarıyla son durum gösteriliyor.')).toBeOnTheScreen();
  });
});

describe('without a cache', () => {
  it('shows a skeleton while loading', async () => {
    await renderTraffic(stallRequest);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('loads the list when retry is pressed', async () => {
    const { server } = await renderApp('/traffic');
    server.setResponse('GET /routes', buildList([buildRoute()]));

    fireEvent.press(screen.getByRole('button', { name: 'Tekrar dene' }));

    expect(await screen.findByText('+8 dk')).toBeOnTheScreen();
  });

  it('recovers without a touch when the server starts', async () => {
    const { server } = await renderApp('/traffic');
    server.setResponse('GET /routes', buildList([buildRoute()]));

    await advanceTime(5001);

    expect(screen.getByText('+8 dk')).toBeOnTheScreen();
  });

  it.each(['{"clientSt', 'null', '{"clientState":{"queries":[7]}}'])(
    'launches with the corrupt cache %s',
    async (text) => {
      await AsyncStorage.setItem(QUERY_CACHE_KEY, text);
      jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
      jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

      await renderTraffic();

      expect(screen.getByText('+8 dk')).toBeOnTheScreen();
    },
  );
});

describe('live updates', () => {
  it('does not poll in the background', async () => {
    const { server } = await renderTraffic();

    await setAppState('background');
    await advanceTime(5 * MINUTE_MS);

    expect(server.getRequests('GET /routes')).toHaveLength(1);
  });

  it('closes the WebSocket in the background', async () => {
    const { server } = await renderTraffic();

    await setAppState('background');

    expect(server.sockets.size).toBe(0);
  });

  it('does not poll for a hidden screen', async () => {
    const { server } = await renderTraffic();

    act(() => router.push('/about'));
    await advanceTime(5 * MINUTE_MS);

    expect(server.getRequests('GET /routes')).toHaveLength(1);
  });

  it('reconnects after the server closes the WebSocket', async () => {
    const { server } = await renderTraffic();
    const [socket] = server.sockets;

    socket.close();
    socket.onclose();
    await advanceTime(1000);

    expect(server.sockets.size).toBe(1);
  });
});
