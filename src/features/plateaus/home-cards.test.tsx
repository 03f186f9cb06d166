import { fireEvent, screen } from '@testing-library/react-native';

import { buildNamedPlateau, buildPlateau, buildPlateauList } from '@test/builders/plateau';
import { getTimestampMinutesAgo } from '@test/clock';
import { stallRequest } from '@test/fakes/server';
import { setNetworkConnected } from '@test/phone-state';
import { renderApp, terminateApp } from '@test/render-app';

function renderHome(list = buildPlateauList()) {
  return renderApp('/', { responses: { 'GET /plateaus': list } });
}

it.each([/^Merkez: 9°$/, /yaylada kar yağıyor/])('opens the tab from %s', async (name) => {
  await renderHome();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await screen.findByRole('heading', { name: 'Yaylalar' })).toBeOnTheScreen();
});

describe('PlateauAlertBanner', () => {
  it('names only the plateaus with the most severe warning', async () => {
    await renderHome(
      buildPlateauList([
        buildNamedPlateau('Yente', { warnings: ['fog'] }),
        buildNamedPlateau('Kadırga'),
        buildPlateau(),
      ]),
    );

    expect(screen.getByText('2 yaylada kar yağıyor')).toBeOnTheScreen();
    expect(screen.getByText('Kadırga, Zigana: zincir gerekebilir.')).toBeOnTheScreen();
  });

  it('names at most three plateaus', async () => {
    const names = ['Erikbeli', 'Kadırga', 'Karester', 'Yente', 'Zigana'];

    await renderHome(buildPlateauList(names.map((name) => buildNamedPlateau(name))));

    expect(screen.getByText(/^Erikbeli, Kadırga, Karester ve 2 yayla daha:/)).toBeOnTheScreen();
  });

  it.each([
    ['no warning', { warnings: [] }],
    ['a stale warning', { updatedAt: getTimestampMinutesAgo(91) }],
  ])('renders nothing for %s', async (_state, overrides) => {
    await renderHome(buildPlateauList([buildPlateau(overrides)]));

    expect(screen.queryByText(/yaylada/)).not.toBeOnTheScreen();
  });

  it('adds no stale label while a recent warning is refreshed at launch', async () => {
    await renderHome();
    await terminateApp();

    await renderHome(stallRequest);

    expect(screen.getByText('Zigana: zincir gerekebilir.')).toBeOnTheScreen();
  });

  it('labels a recent warning as stale when offline', async () => {
    await renderHome();

    await setNetworkConnected(false);

    expect(screen.getByText(/zincir gerekebilir\.\sGüncel değil · 6 dk önce/)).toBeOnTheScreen();
  });
});

describe('CityTemperatureStatTile', () => {
  it('shows a dash when only the reading of the centre is stale', async () => {
    await renderHome(
      buildPlateauList([buildPlateau()], { cityUpdatedAt: getTimestampMinutesAgo(91) }),
    );

    expect(screen.getByRole('button', { name: 'Merkez: –' })).toBeOnTheScreen();
  });

  it('shows a dash when the request fails', async () => {
    await renderApp('/');

    expect(screen.getByRole('button', { name: 'Merkez: –' })).toBeOnTheScreen();
  });
});
