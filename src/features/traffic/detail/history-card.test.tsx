import { fireEvent, screen } from '@testing-library/react-native';

import { buildList } from '@test/builders/list';
import { buildRoute } from '@test/builders/route';
import { getTimestampMinutesAgo } from '@test/clock';
import { renderApp } from '@test/render-app';

function buildPoint(minutesAgo, currentMin) {
  return { routeId: 'coastal-westbound', time: getTimestampMinutesAgo(minutesAgo), currentMin };
}

function renderHistory(points, { isPremium = true } = {}) {
  return renderApp('/routes/coastal-westbound', {
    isPremium,
    responses: {
      'GET /routes': buildList([buildRoute()]),
      'GET /routes/coastal-westbound/history': buildList(points),
    },
  });
}

async function stepScrubber(actionName) {
  const chart = await screen.findByRole('adjustable');
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
}

it('rests the scrubber on the latest reading', async () => {
  await renderHistory([buildPoint(61, 12), buildPoint(1, 18)]);

  expect(await screen.findByText('17:41 · 18 dk')).toBeOnTheScreen();
});

it('moves the scrubber by an hour for a screen reader', async () => {
  await renderHistory([buildPoint(61, 12), buildPoint(30, 15), buildPoint(1, 18)]);

  await stepScrubber('decrement');

  expect(screen.getByText('16:41 · 12 dk')).toBeOnTheScreen();
});

it('follows new readings after the scrubber is moved back to the latest', async () => {
  const points = [buildPoint(65, 12), buildPoint(5, 18)];
  const { server } = await renderHistory(points);
  await stepScrubber('decrement');
  await stepScrubber('increment');
  server.setResponse(
    'GET /routes/coastal-westbound/history',
    buildList([...points, buildPoint(0, 20)]),
  );

  await server.announceUpdate('route_history');

  expect(await screen.findByText('17:42 · 20 dk')).toBeOnTheScreen();
});

it('does not present the readings of yesterday as today', async () => {
  await renderHistory([buildPoint(18 * 60, 12)]);

  expect(await screen.findByText('Bugün henüz ölçüm yok')).toBeOnTheScreen();
});

describe('for a free user', () => {
  const UPGRADE_LABEL = 'Grafiği Premium ile aç';

  it('requests no history', async () => {
    const { server } = await renderHistory([buildPoint(1, 18)], { isPremium: false });

    expect(server.getRequests('GET /routes/coastal-westbound/history')).toEqual([]);
  });

  it('opens the paywall with the chart as its first benefit', async () => {
    await renderHistory([], { isPremium: false });

    fireEvent.press(screen.getByRole('button', { name: UPGRADE_LABEL }));

    const [firstBenefit] = await screen.findAllByRole('listitem');
    expect(firstBenefit).toHaveTextContent(/Gün içi yoğunluk grafiği/);
  });

  it('shows the readings after a purchase', async () => {
    await renderHistory([buildPoint(1, 18)], { isPremium: false });
    fireEvent.press(screen.getByRole('button', { name: UPGRADE_LABEL }));

    fireEvent.press(await screen.findByRole('button', { name: 'Premium’a geç', disabled: false }));
    fireEvent.press(await screen.findByRole('button', { name: 'Devam et' }));

    expect(await screen.findByText('17:41 · 18 dk')).toBeOnTheScreen();
  });
});
