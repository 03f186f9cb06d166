import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/lib/time';
import { buildIncident } from '@test/builders/incident';
import { buildList } from '@test/builders/list';
import { buildRoute } from '@test/builders/route';
import { advanceTime } from '@test/clock';
import { connectCar, getVisibleTemplate, pressInCar, renderCarSurface } from '@test/connect-car';
import { carHost, setCarConnected } from '@test/fakes/car-host';
import { createFakeLocation, MEYDAN_POSITION } from '@test/fakes/location';
import { buildProblemResponse, stallRequest } from '@test/fakes/server';
import { setNetworkConnected } from '@test/phone-state';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'report-id' }));

const responses = {
  'GET /routes': buildList([buildRoute()]),
  'GET /incidents': buildList([]),
  'POST /incidents': buildIncident({ type: 'accident', source: 'user', status: 'pending' }),
};

const getMessageText = () => getVisibleTemplate().message.text;

async function reportAccident() {
  await pressInCar('Kaza bildir');
  await pressInCar('Evet, bildir');
}

it.each(['map', 'templates'])(
  'sends a confirmed report with the position in %s mode',
  async (mode) => {
    const { server } = await connectCar(mode, { responses });

    await reportAccident();

    expect(server.getRequests('POST /incidents')).toMatchObject([
      { authorization: 'Bearer device-token', body: { id: 'report-id', ...MEYDAN_POSITION } },
    ]);
    expect(getMessageText()).toContain('Teşekkürler');
  },
);

it('sends nothing when the driver cancels', async () => {
  const { server } = await connectCar('map', { responses });

  await pressInCar('Kaza bildir');
  await pressInCar('Vazgeç');

  expect(server.getRequests('POST /incidents')).toEqual([]);
  expect(carHost.stack).toHaveLength(1);
});

it('reports the position of the first press, not of the confirmation', async () => {
  const { server, location } = await connectCar('map', { responses });
  await pressInCar('Kaza bildir');
  location.getCurrentPosition.mockResolvedValue({ lat: 41, lng: 39.75 });

  await pressInCar('Evet, bildir');

  expect(server.getRequests('POST /incidents')).toMatchObject([{ body: MEYDAN_POSITION }]);
});

it('sends one report for a double tap on the confirmation', async () => {
  const { server } = await connectCar('map', { responses });
  await pressInCar('Kaza bildir');
  const [confirmButton] = getVisibleTemplate().actions;

  confirmButton.onPress();
  confirmButton.onPress();
  await advanceTime(1);

  expect(server.getRequests('POST /incidents')).toHaveLength(1);
});

it('marks the reported accident on the map', async () => {
  await connectCar('map', { responses });
  renderCarSurface();

  await reportAccident();
  await pressInCar('Tamam');

  expect(screen.getByLabelText('Kaza · Moloz, Doğrulanmadı')).toBeOnTheScreen();
});

it('shows progress while the report is being sent', async () => {
  await connectCar('map', { responses: { ...responses, 'POST /incidents': stallRequest } });

  await reportAccident();

  expect(getMessageText()).toContain('gönderiliyor');
});

it.each(['denied', 'undetermined'])(
  'explains a permission that is %s, without a prompt',
  async (permission) => {
    const location = createFakeLocation({ permission });
    await connectCar('map', { responses, location });

    await pressInCar('Kaza bildir');

    expect(getMessageText()).toContain('konum izni olmadığı için');
    expect(location.requestPermission).not.toHaveBeenCalled();
  },
);

it('says so when no position is found', async () => {
  const { location } = await connectCar('map', { responses });
  location.getCurrentPosition.mockRejectedValue(new Error('No position fix'));

  await reportAccident();

  expect(getMessageText()).toContain('Konumunuz bulunamadı');
});

it('says that an offline report was not sent', async () => {
  await connectCar('map', { responses });
  await setNetworkConnected(false);

  await reportAccident();

  expect(getMessageText()).toContain('Bağlantı gelince tekrar deneyin');
});

it('gives the waiting time of a rate-limited report', async () => {
  const refusal = buildProblemResponse(429, 'report_rate_limited', {
    headers: { 'Retry-After': '240' },
  });
  await connectCar('map', { responses: { ...responses, 'POST /incidents': refusal } });

  await reportAccident();

  expect(getMessageText()).toContain('4 dakika sonra');
});

it('drops the outcome when the car disconnects during the request', async () => {
  await connectCar('map', { responses: { ...responses, 'POST /incidents': stallRequest } });
  await reportAccident();

  setCarConnected(false);
  await advanceTime(11 * SECOND_MS);

  expect(carHost.stack).toEqual([]);
});
