import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPharmacy, buildPharmacyList } from '@test/builders/pharmacy';
import { createFakeLocation } from '@test/fakes/location';
import { renderApp } from '@test/render-app';

const CALL_BUTTON = { name: 'Ara: Liman Eczanesi' };
const DIRECTIONS_BUTTON = { name: 'Yol tarifi: Liman Eczanesi' };

const openURL = jest.mocked(Linking.openURL);

function renderPharmacy(overrides = {}) {
  return renderApp('/pharmacies', {
    responses: { 'GET /pharmacies': buildPharmacyList([buildPharmacy(overrides)]) },
    services: { location: createFakeLocation({ permission: 'granted' }) },
  });
}

it('reads the name, district, distance, address and landmark as one sentence', async () => {
  await renderPharmacy();

  expect(
    await screen.findByLabelText(
      'Liman Eczanesi, Ortahisar, 450 m, İskenderpaşa Mah. Örnek Sok. No: 4, Meydan Parkı karşısı',
    ),
  ).toBeOnTheScreen();
});

it('opens the dialler with the number', async () => {
  await renderPharmacy();

  fireEvent.press(screen.getByRole('button', CALL_BUTTON));

  expect(openURL).toHaveBeenCalledWith('tel:+904622280001');
});

it('shows the number when the dialler does not open', async () => {
  openURL.mockRejectedValueOnce(new Error('No handler'));
  await renderPharmacy();

  fireEvent.press(screen.getByRole('button', CALL_BUTTON));

  expect(await screen.findByText(/Numara: \+904622280001/)).toBeOnTheScreen();
});

it('disables Call without a number', async () => {
  await renderPharmacy({ phone: null });

  expect(screen.getByRole('button', CALL_BUTTON)).toBeDisabled();
});

it.each([
  ['the position', {}, '41.0041,39.732'],
  [
    'the address when there is no position',
    { lat: null, lng: null },
    'İskenderpaşa Mah. Örnek Sok. No: 4, Ortahisar, Trabzon',
  ],
])('opens directions to %s', async (_description, overrides, destination) => {
  await renderPharmacy(overrides);

  fireEvent.press(screen.getByRole('button', DIRECTIONS_BUTTON));

  expect(openURL).toHaveBeenCalledWith(expect.stringContaining(encodeURIComponent(destination)));
});

it('reports that the maps app did not open', async () => {
  openURL.mockRejectedValueOnce(new Error('No handler'));
  await renderPharmacy();

  fireEvent.press(screen.getByRole('button', DIRECTIONS_BUTTON));

  expect(await screen.findByText('Harita uygulaması açılamadı.')).toBeOnTheScreen();
});

it('shows an early end in Trabzon time', async () => {
  await renderPharmacy({ dutyEndsAt: '2027-01-08T20:00:00Z' });

  expect(screen.getByText('Nöbet bitişi: 23:00')).toBeOnTheScreen();
});

it('labels a duty that has ended', async () => {
  await renderPharmacy({ dutyEndsAt: '2027-01-08T14:00:00Z' });

  expect(screen.getByText('Nöbeti bitti (17:00)')).toBeOnTheScreen();
});
