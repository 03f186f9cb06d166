import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildDistantPharmacy,
  buildEmptyPharmacyList,
  buildOutdatedPharmacyList,
  buildPharmacy,
  buildPharmacyList,
} from '@test/builders/pharmacy';
import { getTimestampMinutesAgo } from '@test/clock';
import { createFakeLocation } from '@test/fakes/location';
import { renderApp } from '@test/render-app';

const ENDED_PHARMACY = buildPharmacy({ dutyEndsAt: getTimestampMinutesAgo(1) });

function renderHome({ list = buildPharmacyList(), permission = 'granted' } = {}) {
  return renderApp('/', {
    responses: { 'GET /pharmacies': list },
    services: { location: createFakeLocation({ permission }) },
  });
}

describe('NearestPharmacyCard', () => {
  it('shows the nearest pharmacy with its landmark', async () => {
    await renderHome();

    expect(await screen.findByText('Ortahisar · Meydan Parkı karşısı')).toBeOnTheScreen();
  });

  it('skips a nearer pharmacy whose duty has ended', async () => {
    const list = buildPharmacyList([buildDistantPharmacy(), ENDED_PHARMACY]);

    await renderHome({ list });

    expect(await screen.findByText('Poyraz Eczanesi')).toBeOnTheScreen();
  });

  it('refers to the list when no open pharmacy has a position', async () => {
    const list = buildPharmacyList([
      buildDistantPharmacy({ lat: null, lng: null }),
      ENDED_PHARMACY,
    ]);

    await renderHome({ list });

    expect(await screen.findByText(/^En yakın açık eczane belirlenemedi/)).toBeOnTheScreen();
  });

  it('names no pharmacy when location is denied', async () => {
    await renderHome({ permission: 'denied' });

    expect(await screen.findByText('Konum izni kapalı')).toBeOnTheScreen();
    expect(screen.queryByText(/Eczanesi$/)).not.toBeOnTheScreen();
  });

  it('warns about an outdated list', async () => {
    await renderHome({ list: buildOutdatedPharmacyList() });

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
    await renderHome(options);

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});

it.each(['En yakın nöbetçi eczane', 'Eczane: 450 m'])('opens the list from "%s"', async (name) => {
  await renderHome();

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(screen).toHavePathname('/pharmacies');
});
