import { screen } from '@testing-library/react-native';

import { buildIncident } from '@test/builders/incident';
import { buildList } from '@test/builders/list';
import { buildRoute } from '@test/builders/route';
import { advanceTime } from '@test/clock';
import { createFakeLocation, MEYDAN_POSITION } from '@test/fakes/location';
import { buildProblemResponse, stallRequest } from '@test/fakes/server';
import { setAppState, setNetworkConnected } from '@test/phone-state';
import { pressButton } from '@test/press-button';
import { renderApp } from '@test/render-app';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const PENDING_ACCIDENT = buildIncident({
  type: 'accident',
  source: 'user',
  status: 'pending',
  reportCount: 1,
});

function renderTraffic({ response = PENDING_ACCIDENT, location = createFakeLocation() } = {}) {
  return renderApp('/traffic', {
    responses: {
      'GET /routes': buildList([buildRoute()]),
      'GET /incidents': buildList([]),
      'POST /incidents': response,
    },
    services: { location },
  });
}

async function submitReport() {
  await pressButton('Kaza bildir');
  await pressButton('Evet, bildir');
}

const getSentIds = (server) => server.getRequests('POST /incidents').map(({ body }) => body.id);

describe('confirmation', () => {
  it('sends the position with the device token once the user confirms', async () => {
    const { server } = await renderTraffic();

    await submitReport();
    await screen.findByText('Bildiriminiz alındı');

    expect(server.getRequests('POST /incidents')).toMatchObject([
      {
        authorization: 'Bearer device-token',
        body: { id: expect.any(String), ...MEYDAN_POSITION },
      },
    ]);
  });

  it('requires a position within 150 m', async () => {
    const { services } = await renderTraffic();

    await pressButton('Kaza bildir');

    expect(services.location.getCurrentPosition).toHaveBeenCalledWith(150);
  });

  it('sends nothing when the user cancels', async () => {
    const { server } = await renderTraffic();

    await pressButton('Kaza bildir');
    await pressButton('Vazgeç');

    expect(getSentIds(server)).toEqual([]);
  });

  it('cannot be sent twice while the request is pending', async () => {
    await renderTraffic({ response: stallRequest });

    await submitReport();

    expect(screen.getByRole('button', { name: 'Evet, bildir' })).toBeDisabled();
  });
});

describe('outcome', () => {
  it.each([
    ['a pending accident', PENDING_ACCIDENT, /Başka sürücüler de bildirince/],
    ['a confirmed accident', { ...PENDING_ACCIDENT, status: 'confirmed' }, /Kaza doğrulandı/],
    [
      'the device rate limit',
      buildProblemResponse(429, 'report_rate_limited', { headers: { 'Retry-After': '361' } }),
      '7 dakika sonra yeniden bildirebilirsiniz.',
    ],
    ['the address rate limit', buildProblemResponse(429, 'rate_limited'), 'Bildirim gönderilemedi'],
    [
      'a position outside the province',
      buildProblemResponse(422, 'outside_province'),
      'Trabzon dışındasınız',
    ],
  ])('explains %s', async (_name, response, expectedText) => {
    await renderTraffic({ response });

    await submitReport();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('says that nothing was sent when the phone is offline', async () => {
    await renderTraffic();
    await setNetworkConnected(false);

    await submitReport();

    expect(await screen.findByText('İnternet bağlantısı yok')).toBeOnTheScreen();
  });

  it('retries a timed-out report with the same id', async () => {
    const { server } = await renderTraffic({ response: stallRequest });
    await submitReport();
    await advanceTime(10_000);

    await pressButton('Tekrar dene');

    const [firstId, retryId] = getSentIds(server);
    expect(retryId).toBe(firstId);
  });

  it('gives a later report a new id', async () => {
    const { server } = await renderTraffic();
    await submitReport();
    await pressButton('Tamam');

    await submitReport();

    expect(new Set(getSentIds(server)).size).toBe(2);
  });

  it('shows the accident on the map at once, outlined while it is pending', async () => {
    await renderTraffic();

    await submitReport();
    await pressButton('Tamam');

    expect(screen.getByLabelText('Trafik haritası').props.markers[0]).toMatchObject({
      accessibilityLabel: 'Kaza · Moloz, Doğrulanmadı',
      appearance: { isOutlined: true },
    });
  });
});

describe('location', () => {
  it('disables reporting when location is denied, and links the reason to the settings', async () => {
    const location = createFakeLocation({ permission: 'denied' });
    await renderTraffic({ location });

    await pressButton('Konum izni gerekli');

    expect(screen.getByRole('button', { name: 'Kaza bildir' })).toBeDisabled();
    expect(location.openSettings).toHaveBeenCalled();
  });

  it('enables reporting when the user returns from the settings with permission', async () => {
    const location = createFakeLocation({ permission: 'denied' });
    await renderTraffic({ location });

    await setAppState('background');
    location.state.permission = 'granted';
    await setAppState('active');
    await advanceTime(1);

    expect(screen.getByRole('button', { name: 'Kaza bildir' })).toBeEnabled();
  });

  it('says so when the phone has no fix', async () => {
    const location = createFakeLocation();
    location.getCurrentPosition.mockRejectedValue(new Error('No position fix'));
    await renderTraffic({ location });

    await pressButton('Kaza bildir');

    expect(screen.getByText(/^Tam konumunuz bulunamadı/)).toBeOnTheScreen();
  });
});

it('shows the status and report count of an accident in Route detail', async () => {
  await renderApp('/routes/coastal-westbound', {
    responses: {
      'GET /routes': buildList([buildRoute()]),
      'GET /incidents': buildList([{ ...PENDING_ACCIDENT, reportCount: 2 }]),
    },
  });

  expect(
    await screen.findByLabelText('Kaza · Moloz, 35 dk önce · 2 kişi bildirdi, Doğrulanmadı'),
  ).toBeOnTheScreen();
});
