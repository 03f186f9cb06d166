import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  buildEmptyPharmacyList,
  buildOutdatedPharmacyList,
  buildPharmacy,
  buildPharmacyList,
} from '@test/builders/pharmacy';
import { advanceTime } from '@test/clock';
import { stallRequest } from '@test/fakes/server';
import { setNetworkConnected } from '@test/phone-state';
import { renderApp, terminateApp } from '@test/render-app';

const ENDPOINT = 'GET /pharmacies';
const CURRENT_LABEL = 'Bugünün listesi';
const OUTDATED_WARNING = 'Bugünün listesi henüz alınamadı';

const NEXT_DAY_LIST = buildPharmacyList(
  [
    buildPharmacy({
      name: 'Fener Eczanesi',
      dutyDate: '2027-01-09',
      dutyEndsAt: '2027-01-10T05:00:00Z',
    }),
  ],
  { dutyDate: '2027-01-09' },
);

function renderList(responder = buildPharmacyList()) {
  return renderApp('/pharmacies', { responses: { [ENDPOINT]: responder } });
}

function renderListAt0759() {
  jest.setSystemTime(Date.parse('2027-01-09T07:59:00+03:00'));
  return renderList();
}

describe('the 08:00 switch', () => {
  it('presents the list of the night as current at 07:59', async () => {
    await renderListAt0759();

    expect(screen.getByText(CURRENT_LABEL)).toBeOnTheScreen();
    expect(screen.getByText('Sabah 08:00’e kadar · 2 eczane')).toBeOnTheScreen();
  });

  it('loads the next list while the screen is open', async () => {
    const { server } = await renderListAt0759();
    server.setResponse(ENDPOINT, NEXT_DAY_LIST);

    await advanceTime(MINUTE_MS);

    expect(await screen.findByText('Fener Eczanesi')).toBeOnTheScreen();
  });

  it('requests again when the server switches after the phone', async () => {
    const { server } = await renderListAt0759();
    await advanceTime(MINUTE_MS);
    await advanceTime(5 * SECOND_MS);
    server.setResponse(ENDPOINT, NEXT_DAY_LIST);

    await advanceTime(5 * SECOND_MS);

    expect(await screen.findByText('Fener Eczanesi')).toBeOnTheScreen();
  });

  it('warns about the cached list when the phone is offline', async () => {
    await renderListAt0759();
    await setNetworkConnected(false);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText(OUTDATED_WARNING)).toBeOnTheScreen();
    expect(screen.getByText('Liman Eczanesi')).toBeOnTheScreen();
  });
});

it('names the date of the previous list when the current one is missing', async () => {
  await renderList(buildOutdatedPharmacyList());

  expect(screen.getByText(/^Bu liste 7 Ocak nöbetine ait/)).toBeOnTheScreen();
  expect(screen.queryByText(CURRENT_LABEL)).not.toBeOnTheScreen();
});

it('shows the stored list as stale after an offline restart', async () => {
  await renderList();
  await terminateApp();
  await setNetworkConnected(false);

  await renderList();

  expect(screen.getByText('Liman Eczanesi')).toBeOnTheScreen();
  expect(screen.getByText('Güncel değil · 1 dk önce')).toBeOnTheScreen();
});

it('shows a skeleton while the list loads', async () => {
  await renderList(stallRequest);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('says where else to look when there is no list', async () => {
  await renderList(buildEmptyPharmacyList());

  expect(screen.getByText(/her eczanenin camında asılıdır/)).toBeOnTheScreen();
});

it('loads the list on retry after a failure', async () => {
  const { server } = await renderApp('/pharmacies');
  server.setResponse(ENDPOINT, buildPharmacyList());

  fireEvent.press(screen.getByRole('button', { name: 'Tekrar dene' }));

  expect(await screen.findByText('Liman Eczanesi')).toBeOnTheScreen();
});
