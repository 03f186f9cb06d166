import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { useAppearanceStore } from '@/stores/appearance';
import { buildList } from '@test/builders/list';
import { buildOppositeRoute, buildRoute } from '@test/builders/route';
import { advanceTime } from '@test/clock';
import { stallRequest } from '@test/fakes/server';
import { pressButton } from '@test/press-button';
import { receiveLink } from '@test/receive-link';
import { renderApp, terminateApp } from '@test/render-app';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const ROUTE_LIST = buildList([
  buildRoute(),
  buildRoute({ id: 'tanjant-westbound', roadId: 'tanjant', name: 'Tanjant', currentMin: 15 }),
  buildRoute({ id: 'akyazi-westbound', roadId: 'akyazi', name: 'Akyazı', currentMin: 12 }),
  buildOppositeRoute(),
]);
const JAMMED_LIST = buildList([buildRoute({ currentMin: 30 })]);

function renderAnswer(path, routeResponder = ROUTE_LIST) {
  return renderApp(path, { responses: { 'GET /routes': routeResponder } });
}

function getSpokenTexts() {
  return jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
}

function getSpeechOptions() {
  return jest.mocked(Speech.speak).mock.lastCall[1];
}

describe('traffic status', () => {
  it('speaks the names and times of the three worst routes', async () => {
    await renderAnswer('/');

    await receiveLink('yoroz://voice/traffic');

    expect(getSpokenTexts()).toEqual([
      'Şu an en yoğun yollar şöyle. ' +
        'Sahil Yolu, Akçaabat yönü, 18 dakika, 8 dakika gecikme. ' +
        'Tanjant, Akçaabat yönü, 15 dakika, 5 dakika gecikme. ' +
        'Akyazı, Akçaabat yönü, 12 dakika, 2 dakika gecikme.',
    ]);
  });

  it('shows the answer on screen', async () => {
    await renderAnswer('/voice/traffic');

    expect(
      screen.getByText('Tanjant, Akçaabat yönü, 15 dakika, 5 dakika gecikme.'),
    ).toBeOnTheScreen();
  });

  it('speaks the failure when nothing is cached', async () => {
    await renderAnswer('/voice/traffic', stallRequest);

    await advanceTime(10 * SECOND_MS);

    expect(getSpokenTexts()).toEqual([expect.stringContaining('Trafik bilgisini alamadım')]);
  });
});

describe('route time', () => {
  it('speaks both directions of the named road', async () => {
    await renderAnswer('/');

    await receiveLink(`yoroz://voice/route?name=${encodeURIComponent('SAHİL yolunda')}`);

    expect(getSpokenTexts()).toEqual([
      'Sahil Yolu, Akçaabat yönü, 18 dakika, 8 dakika gecikme. Sahil Yolu, Rize yönü, 10 dakika, gecikme yok.',
    ]);
  });

  it.each(['name=Ankara', 'name=a&name=b', 'name=100%25'])(
    'says that no road matches %s',
    async (query) => {
      await renderAnswer('/');

      await receiveLink(`yoroz://voice/route?${query}`);

      expect(getSpokenTexts()).toEqual([expect.stringContaining('Bu isimde bir yol bulamadım')]);
    },
  );

  it('asks for a road when a link without a name follows one with a name', async () => {
    await renderAnswer('/voice/route?name=sahil');

    await receiveLink('yoroz://voice/route');

    expect(getSpokenTexts().at(-1)).toContain('Hangi yolun süresini');
  });

  it('speaks the road that the user picks', async () => {
    await renderAnswer('/voice/route');

    await pressButton('Tanjant');

    expect(getSpokenTexts().at(-1)).toBe('Tanjant, Akçaabat yönü, 15 dakika, 5 dakika gecikme.');
  });
});

describe('a cold start with a cached list', () => {
  beforeEach(async () => {
    await renderAnswer('/');
    await terminateApp();
  });

  it('waits for the fresh list', async () => {
    const respondLate = () =>
      new Promise((resolve) => setTimeout(resolve, 2 * SECOND_MS, JAMMED_LIST));
    await renderAnswer('/voice/traffic', respondLate);

    await advanceTime(5 * SECOND_MS);

    expect(getSpokenTexts()).toEqual([expect.stringContaining('30 dakika')]);
  });

  it('speaks the cached times with their age after 3 seconds', async () => {
    await renderAnswer('/voice/traffic', stallRequest);

    await advanceTime(3 * SECOND_MS);

    expect(getSpokenTexts()).toEqual([expect.stringMatching(/1 dakika önceki durum.*18 dakika/)]);
    expect(screen.getByText('Güncel değil')).toBeOnTheScreen();
  });
});

describe('speech', () => {
  it('is not repeated when the traffic changes', async () => {
    const { server } = await renderAnswer('/voice/traffic');

    server.setResponse('GET /routes', JAMMED_LIST);
    await server.announceUpdate('routes');
    await advanceTime(2 * MINUTE_MS);

    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });

  it('is not repeated on return from a route', async () => {
    await renderAnswer('/voice/traffic');
    await pressButton(/^Tanjant/);

    await act(async () => router.back());

    expect(Speech.speak).toHaveBeenCalledTimes(1);
  });

  it('is dropped when the user leaves before the answer is ready', async () => {
    await renderAnswer('/voice/traffic', stallRequest);
    await receiveLink('yoroz://about');
    await advanceTime(MINUTE_MS);

    await act(async () => router.back());

    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('is repeated once when the same link arrives again', async () => {
    await renderAnswer('/voice/traffic');

    await receiveLink('yoroz://voice/traffic');

    expect(Speech.speak).toHaveBeenCalledTimes(2);
  });

  it('uses fresh times when the user asks again', async () => {
    const { server } = await renderAnswer('/voice/traffic');
    act(() => getSpeechOptions().onDone());
    server.setResponse('GET /routes', JAMMED_LIST);

    await pressButton('Yeniden sor');

    expect(getSpokenTexts().at(-1)).toContain('30 dakika');
  });

  it.each(['Durdur', /^Tanjant/])('stops when the user presses %s', async (name) => {
    await renderAnswer('/voice/traffic');

    await pressButton(name);

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it('reports a failure of the speech engine', async () => {
    await renderAnswer('/voice/traffic');

    act(() => getSpeechOptions().onError(new Error('No engine')));

    expect(screen.getByText('Yanıt sesli okunamadı')).toBeOnTheScreen();
  });

  it('reports a failure when the speech has not started after 10 seconds', async () => {
    await renderAnswer('/voice/traffic');

    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText('Yanıt sesli okunamadı')).toBeOnTheScreen();
  });

  it('does not interrupt a speech that lasts over 10 seconds', async () => {
    await renderAnswer('/voice/traffic');
    act(() => getSpeechOptions().onStart());

    await advanceTime(11 * SECOND_MS);

    expect(Speech.stop).not.toHaveBeenCalled();
  });

  it.each([
    ['tr', '18 dakika', { ios: 'tr-TR', android: 'tr' }],
    ['en', '18 minutes', { ios: 'en-GB', android: 'en' }],
  ])('follows the app language %s', async (language, expectedText, expectedTags) => {
    useAppearanceStore.setState({ language });

    await renderAnswer('/voice/traffic');

    expect(Speech.speak).toHaveBeenCalledWith(
      expect.stringContaining(expectedText),
      expect.objectContaining({ language: expectedTags[Platform.OS] }),
    );
  });
});
