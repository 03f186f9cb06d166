import { screen } from '@testing-library/react-native';

import { openDirections } from '@/lib/directions';
import { MINUTE_MS } from '@/lib/time';
import { flowColors } from '@/theme';
import { buildLeg, buildPlan } from '@test/builders/route-plan';
import { advanceTime } from '@test/clock';
import { MEYDAN_POSITION } from '@test/fakes/location';
import { buildProblemResponse, stallRequest } from '@test/fakes/server';
import { setNetworkConnected } from '@test/phone-state';
import { pressButton } from '@test/press-button';
import { KTU_POSITION, renderPlanner } from '@test/render-planner';

jest.mock('@/lib/directions', () => ({ openDirections: jest.fn(async () => undefined) }));

async function renderResult(response) {
  const app = await renderPlanner({ response });
  await pressButton('KTÜ');
  return app;
}

const getMap = () => screen.getByLabelText('Rota haritası');

function getLegColors() {
  const legLines = getMap().props.lines.filter(({ groupId }) => groupId !== 'connector');
  return legLines.map(({ color }) => color);
}

describe('plan', () => {
  it('shows the total, the distance, the arrival time and the delay', async () => {
    await renderResult();

    expect(
      await screen.findByLabelText('20 dakika, 11 km · varış 18:02, Normalden 8 dk uzun'),
    ).toBeOnTheScreen();
  });

  it('shows a total that is the sum of the displayed rows', async () => {
    const legs = [
      buildLeg({ currentMin: 5.4, delayMin: 2.4 }),
      buildLeg({ routeId: 'coastal-eastbound', currentMin: 3.4, delayMin: 0, level: 'free' }),
    ];

    await renderResult(buildPlan({ legs, accessMin: 1.4, totalMin: 10.2 }));

    expect(await screen.findByLabelText(/^9 dakika/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Güzergâh')).toHaveTextContent(
      /Akçaabat yönü.*5 dk.*Rize yönü.*3 dk.*Ara yollar.*1 dk/,
    );
  });

  it('colours the path by segment', async () => {
    const segments = [
      { startIndex: 0, endIndex: 1, level: 'free' },
      { startIndex: 1, endIndex: 2, level: 'heavy' },
    ];

    await renderResult(buildPlan({ legs: [buildLeg({ segments })] }));

    expect(getLegColors()).toEqual([flowColors.free, flowColors.heavy]);
  });

  it('marks a plan without a fresh reading as an estimate, in grey', async () => {
    const legs = [buildLeg({ level: null, segments: [], delayMin: 0 })];

    await renderResult(buildPlan({ legs, isEstimate: true }));

    expect(screen.getByText('Süre tahminidir')).toBeOnTheScreen();
    expect(getLegColors()).toEqual([flowColors.unknown]);
  });

  it('labels a closed leg', async () => {
    await renderResult(buildPlan({ legs: [buildLeg({ isClosed: true })] }));

    expect(screen.getByRole('button', { name: /^Sahil Yolu.*Kapalı$/ })).toBeOnTheScreen();
  });

  it('leads with the maps button when the plan is a detour', async () => {
    await renderResult(buildPlan({ isDetour: true }));

    const [firstButton] = screen.getAllByRole('button', { name: /Haritalar’da aç|Sahil Yolu/ });
    expect(firstButton).toHaveAccessibleName('Haritalar’da aç');
    expect(screen.getByText('Ara yollar daha kısa')).toBeOnTheScreen();
  });

  it('refreshes on a traffic update without moving the map', async () => {
    const { server } = await renderResult();
    const { focus } = getMap().props;
    server.setResponse(
      'POST /route-plans',
      buildPlan({ legs: [buildLeg({ currentMin: 25, delayMin: 15 })] }),
    );

    await server.announceUpdate('routes');

    expect(await screen.findByText('Normalden 15 dk uzun')).toBeOnTheScreen();
    expect(getMap().props.focus).toBe(focus);
  });

  it('stays on screen with a warning when the phone goes offline', async () => {
    await renderResult();

    await setNetworkConnected(false);

    expect(screen.getByText('Bağlantı yok')).toBeOnTheScreen();
    expect(screen.getByText('Sahil Yolu')).toBeOnTheScreen();
  });

  it('shows its age instead of its delay when it is stale', async () => {
    await renderResult();
    await setNetworkConnected(false);

    await advanceTime(5.5 * MINUTE_MS);

    expect(screen.getByLabelText(/^20 dakika.*, Güncel değil · 5 dk önce$/)).toBeOnTheScreen();
  });
});

describe('without a plan', () => {
  it('shows a skeleton while the request is pending', async () => {
    await renderResult(stallRequest);

    expect(screen.getAllByRole('progressbar')).not.toHaveLength(0);
  });

  it.each([
    ['origin', 'Başlangıç noktası ana yollara uzak'],
    ['destination', 'Varış noktası ana yollara uzak'],
  ])('says that the %s is too far from the main roads', async (field, expectedText) => {
    await renderResult(buildProblemResponse(422, 'too_far_from_road', { field }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that no main road is needed when there are no legs', async () => {
    await renderResult(buildPlan({ legs: [] }));

    expect(screen.getByText('Ana yola çıkmanız gerekmiyor')).toBeOnTheScreen();
  });

  it('plans again on retry after a server error', async () => {
    const { server } = await renderResult(buildProblemResponse(503, 'service_unavailable'));
    server.setResponse('POST /route-plans', buildPlan());

    await pressButton('Tekrar dene');

    expect(await screen.findByText('Sahil Yolu')).toBeOnTheScreen();
  });
});

describe('system maps button', () => {
  it('passes a chosen origin', async () => {
    await renderResult();
    await pressButton('Başlangıç ile varışın yerini değiştir');

    await pressButton('Haritalar’da aç');

    expect(openDirections).toHaveBeenCalledWith(MEYDAN_POSITION, KTU_POSITION);
  });

  it('starts from the phone’s position, even when the plan was refused', async () => {
    await renderResult(buildProblemResponse(422, 'too_far_from_road', { field: 'origin' }));

    await pressButton('Haritalar’da aç');

    expect(openDirections).toHaveBeenCalledWith(KTU_POSITION, undefined);
  });

  it('says so when no maps app opens', async () => {
    jest.mocked(openDirections).mockRejectedValueOnce(new Error('No activity found'));
    await renderResult();

    await pressButton('Haritalar’da aç');

    expect(screen.getByText('Harita uygulaması açılamadı.')).toBeOnTheScreen();
  });
});
