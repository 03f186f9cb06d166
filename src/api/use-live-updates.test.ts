import { act, screen } from '@testing-library/react-native';

import { buildList } from '@test/builders/list';
import { buildRoute } from '@test/builders/route';
import { advanceTime } from '@test/clock';
import { renderApp } from '@test/render-app';

const RESPONSE_DELAY_MS = 2000;

function createSlowResponder(currentMin) {
  const list = buildList([buildRoute({ currentMin })]);
  return () => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, list));
}

describe('when a list changes during its first request', () => {
  let server;

  beforeEach(async () => {
    const responses = { 'GET /routes': createSlowResponder(18) };
    ({ server } = await renderApp('/', { responses }));
    server.setResponse('GET /routes', createSlowResponder(30));
  });

  it('shows the change that the server announces', async () => {
    await server.announceUpdate('routes');
    await advanceTime(3 * RESPONSE_DELAY_MS);

    expect(screen.getByText('+20 dk')).toBeOnTheScreen();
  });

  it('shows a change from before the WebSocket opened', async () => {
    await act(async () => server.sockets.forEach((socket) => socket.onopen()));
    await advanceTime(3 * RESPONSE_DELAY_MS);

    expect(screen.getByText('+20 dk')).toBeOnTheScreen();
  });

  it('shows the first response until the second arrives', async () => {
    await advanceTime(RESPONSE_DELAY_MS / 2);

    await server.announceUpdate('routes');
    await advanceTime(RESPONSE_DELAY_MS / 2 + 1);

    expect(screen.getByText('+8 dk')).toBeOnTheScreen();
  });
});
