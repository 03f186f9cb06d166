import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { Providers } from '@/providers';
import {
  buildDistantPharmacy,
  buildEmptyPharmacyList,
  buildOutdatedPharmacyList,
  buildPharmacy,
  buildPharmacyList,
} from '@test/builders/pharmacy';
import { advanceTime, getTimestampMinutesAgo } from '@test/clock';
import { createFakeLocation } from '@test/fakes/location';
import { installFakeServer } from '@test/fakes/server';
import { createFakeServices } from '@test/render-app';

import { NearestPharmacyCard } from './nearest-pharmacy-card';
import { PharmacyStatTile } from './pharmacy-stat-tile';

const ENDED_PHARMACY = buildPharmacy({ dutyEndsAt: getTimestampMinutesAgo(1) });

async function renderComponent(
  Component,
  { list = buildPharmacyList(), permission = 'granted' } = {},
) {
  installFakeServer({ 'GET /pharmacies': list });
  const services = createFakeServices({ location: createFakeLocation({ permission }) });
  renderRouter(
    { index: Component, pharmacies: () => null },
    { wrapper: ({ children }) => <Providers services={services}>{children}</Providers> },
  );
  await advanceTime(1);
}

describe('NearestPharmacyCard', () => {
  it('shows the nearest pharmacy with its landmark', async () => {
    await renderComponent(NearestPharmacyCard);

    expect(await screen.findByText('Ortahisar · Meydan Parkı karşısı')).toBeOnTheScreen();
  });

  it('skips a nearer pharmacy whose duty has ended', async () => {
    const list = buildPharmacyList([buildDistantPharmacy(), ENDED_PHARMACY]);

    await renderComponent(NearestPharmacyCard, { list });

    expect(await screen.findByText('Poyraz Eczanesi')).toBeOnTheScreen();
  });

  it('refers to the list when no open pharmacy has a position', async () => {
    const list = buildPharmacyList([
      buildDistantPharmacy({ lat: null, lng: null }),
      ENDED_PHARMACY,
    ]);

    await renderComponent(NearestPharmacyCard, { list });

    expect(await screen.findByText(/^En yakın açık eczane belirlenemedi/)).toBeOnTheScreen();
  });

  it('names no pharmacy when location is denied', async () => {
    await renderComponent(NearestPharmacyCard, { permission: 'denied' });

    expect(await screen.findByText('Konum izni kapalı')).toBeOnTheScreen();
    expect(screen.queryByText(/Eczanesi$/)).not.toBeOnTheScreen();
  });

  it('warns about an outdated list', async () => {
    await renderComponent(NearestPharmacyCard, { list: buildOutdatedPharmacyList() });

    expect(await screen.findByText('Bugünün listesi henüz alınamadı')).toBeOnTheScreen();
  });
});

describe('PharmacyStatTile', () => {
  it.each([
    ['the nearest distance', {}, 'Eczane: 450 m'],
    ['the count without location', { permission: 'denied' }, 'Eczane: 2'],
    ['no figure from an outdated list', { list: buildOutdatedPharmacyList() }, 'Eski liste: –'],
    ['no figure without a list', { list: buildEmptyPharmacyList() }, 'Eczane: –'],
  ])('shows %s', async (_description, options, name) => {
    await renderComponent(PharmacyStatTile, options);

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});

it.each([
  ['En yakın nöbetçi eczane', NearestPharmacyCard],
  ['Eczane: 450 m', PharmacyStatTile],
])('opens the list from "%s"', async (name, Component) => {
  await renderComponent(Component);

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(screen).toHavePathname('/pharmacies');
});
