import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { buildList } from '@test/builders/list';
import { buildRoute } from '@test/builders/route';
import { renderWithCameras } from '@test/cameras';
import { receiveLink } from '@test/receive-link';
import { renderApp } from '@test/render-app';

it('leads home from an unknown link', async () => {
  await renderApp('/unknown/link');

  fireEvent.press(screen.getByRole('button', { name: 'Ana sayfaya dön' }));

  expect(await screen.findByText('En yoğun yollar')).toBeOnTheScreen();
});

it('recovers from a render error when retry is pressed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { server } = await renderApp('/', { responses: { 'GET /routes': buildList([null]) } });
  await screen.findByText('Bir şeyler ters gitti');
  server.setResponse('GET /routes', buildList([buildRoute()]));

  fireEvent.press(screen.getByRole('button', { name: 'Tekrar dene' }));

  expect(await screen.findByText('+8 dk')).toBeOnTheScreen();
});

it('opens one screen for a double tap', async () => {
  await renderWithCameras('/');
  const tile = screen.getByRole('button', { name: /^Ganita,/ });

  await act(async () => {
    fireEvent.press(tile);
    fireEvent.press(tile);
  });
  await act(async () => router.back());

  expect(screen).toHavePathname('/');
});

describe('a link to the running app', () => {
  it.each([
    ['/flights', 'yoroz://cameras', '/cameras'],
    ['/flights', 'yoroz://traffic', '/traffic'],
    ['/traffic', 'yoroz://traffic', '/traffic'],
    ['/about', 'yoroz://traffic', '/traffic'],
    ['/about', 'yoroz://', '/'],
  ])('leaves %s for %s', async (launchPath, url, expectedPath) => {
    await renderApp(launchPath);

    await receiveLink(url);

    expect(screen).toHavePathname(expectedPath);
  });

  it.each([
    ['/premium', 'yoroz://cameras'],
    ['/planner', 'yoroz://pharmacies'],
  ])('replaces the open screen %s', async (openPath, url) => {
    await renderApp('/');
    await act(async () => router.push(openPath));

    await receiveLink(url);
    await act(async () => router.back());

    expect(screen).toHavePathname('/');
  });

  it.each(['yoroz://traffic', 'yoroz:///traffic', 'YOROZ://traffic'])(
    'returns to the existing tabs for %s',
    async (url) => {
      await renderApp('/');
      await act(async () => router.push('/about'));

      await receiveLink(url);

      expect(screen).toHavePathname('/traffic');
      expect(router.canDismiss()).toBe(false);
    },
  );
});
