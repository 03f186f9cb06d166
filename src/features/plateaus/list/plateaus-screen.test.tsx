import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import {
  buildNamedPlateau,
  buildPlateau,
  buildPlateauList,
  buildPlateauWithoutReading,
} from '@test/builders/plateau';
import { getTimestampMinutesAgo } from '@test/clock';
import { stallRequest } from '@test/fakes/server';
import { setNetworkConnected } from '@test/phone-state';
import { renderApp, terminateApp } from '@test/render-app';

function renderList(response = buildPlateauList(), options = {}) {
  return renderApp('/plateaus', { responses: { 'GET /plateaus': response }, ...options });
}

function getRowNames() {
  const rows = screen.getAllByRole('button', { name: /rakım \d+ metre/ });
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

it('shows the temperature, range, altitude and wind of a plateau', async () => {
  await renderList();

  expect(screen.getByText('−4°')).toBeOnTheScreen();
  expect(screen.getByText('−7° / −2°')).toBeOnTheScreen();
  expect(screen.getByText('2.050 m · 24 km/sa')).toBeOnTheScreen();
});

it.each([
  ['snow_chains', 'Zincir gerekebilir'],
  ['icing', 'Buzlanma'],
  ['fog', 'Sis, görüş düşük'],
  ['snow_tomorrow', 'Yarın kar'],
])('shows the badge of %s', async (warning, expectedLabel) => {
  await renderList(buildPlateauList([buildPlateau({ warnings: [warning] })]));

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('counts the plateaus and their warnings', async () => {
  await renderList(
    buildPlateauList([buildPlateau(), buildNamedPlateau('Yente', { warnings: ['icing', 'fog'] })]),
  );

  expect(screen.getByText('2 yayla · 3 yol uyarısı')).toBeOnTheScreen();
});

it('shows the city centre for comparison', async () => {
  await renderList();

  expect(screen.getByLabelText('Trabzon merkez, 9°, Parçalı bulutlu')).toBeOnTheScreen();
});

it('says that the warnings are not road reports', async () => {
  await renderList();

  expect(screen.getByText(/yol raporu değildir/)).toBeOnTheScreen();
});

it.each([
  ['Uyarılar', ['Zigana', 'Karester', 'Yente']],
  ['En soğuk', ['Yente', 'Zigana', 'Karester']],
  ['En yüksek', ['Karester', 'Yente', 'Zigana']],
])('sorts the rows when %s is selected', async (optionName, expectedNames) => {
  await renderList(
    buildPlateauList([
      buildNamedPlateau('Yente', { tempC: -9, altitudeM: 2100, warnings: [] }),
      buildNamedPlateau('Karester', { tempC: 1, altitudeM: 2200, warnings: [] }),
      buildPlateau(),
    ]),
  );

  fireEvent.press(screen.getByRole('radio', { name: optionName }));

  expect(getRowNames()).toEqual(expectedNames);
});

it('opens the detail screen from a row', async () => {
  await renderList();

  fireEvent.press(screen.getByRole('button', { name: /^Zigana/ }));

  expect(await screen.findByRole('heading', { name: 'Zigana' })).toBeOnTheScreen();
});

it('shows an ad to a free user', async () => {
  await renderList(buildPlateauList(), { services: { AdSlot: () => <Text>Reklam</Text> } });

  expect(screen.getByText('Reklam')).toBeOnTheScreen();
});

it('labels a stale plateau in a live list', async () => {
  const stalePlateau = buildNamedPlateau('Yente', { updatedAt: getTimestampMinutesAgo(180) });

  await renderList(buildPlateauList([buildPlateau(), stalePlateau]));

  expect(screen.getByText('Canlı · 6 dk önce')).toBeOnTheScreen();
  expect(screen.getByText('Güncel değil · 3 sa önce')).toBeOnTheScreen();
});

it('shows the last list with a stale label when reopened offline', async () => {
  await renderList();
  await terminateApp();
  await setNetworkConnected(false);

  await renderList();

  expect(screen.getByText('Zincir gerekebilir')).toBeOnTheScreen();
  expect(screen.getByText('Güncel değil · 6 dk önce')).toBeOnTheScreen();
});

it('lists the plateaus under a notice when the feed has delivered nothing', async () => {
  await renderList(buildPlateauList([buildPlateauWithoutReading()]));

  expect(screen.getByText('Hava durumu bilgisi yok')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Zigana, Veri yok, rakım 2050 metre' }),
  ).toBeOnTheScreen();
});

it('shows a skeleton while loading', async () => {
  await renderList(stallRequest);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('loads the list when retry is pressed', async () => {
  const { server } = await renderApp('/plateaus');
  server.setResponse('GET /plateaus', buildPlateauList());

  fireEvent.press(screen.getByRole('button', { name: 'Tekrar dene' }));

  expect(await screen.findByText('Zigana')).toBeOnTheScreen();
});
