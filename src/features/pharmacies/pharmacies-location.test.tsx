import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { buildDistantPharmacy, buildPharmacyList } from '@test/builders/pharmacy';
import { advanceTime, START_TIME } from '@test/clock';
import { createFakeLocation, MEYDAN_POSITION } from '@test/fakes/location';
import { stallRequest } from '@test/fakes/server';
import { setAppState } from '@test/phone-state';
import { pressButton } from '@test/press-button';
import { renderApp } from '@test/render-app';

const NAMES_BY_DISTANCE = ['Liman Eczanesi', 'Poyraz Eczanesi'];
const NAMES_BY_DISTRICT = ['Poyraz Eczanesi', 'Liman Eczanesi'];

function renderWithLocation(location) {
  return renderApp('/pharmacies', {
    responses: { 'GET /pharmacies': buildPharmacyList() },
    services: { location },
  });
}

async function getListedNames() {
  await advanceTime(10);
  return screen.getAllByText(/Eczanesi$/).map((element) => element.props.children);
}

async function resumeApp() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime(1);
}

it('lists the nearest pharmacy first when location is granted', async () => {
  await renderWithLocation(createFakeLocation({ permission: 'granted' }));

  expect(await getListedNames()).toEqual(NAMES_BY_DISTANCE);
});

it('returns to the district order, with a banner, when location is then denied', async () => {
  const location = createFakeLocation({ permission: 'granted' });
  await renderWithLocation(location);
  await screen.findByText('450 m');

  location.state.permission = 'denied';
  await resumeApp();

  expect(await getListedNames()).toEqual(NAMES_BY_DISTRICT);
  expect(screen.getByText('Konum izni kapalı')).toBeOnTheScreen();
});

it('opens the system settings from the banner when location is denied', async () => {
  const location = createFakeLocation({ permission: 'denied' });
  await renderWithLocation(location);

  fireEvent.press(screen.getByRole('button', { name: /^Konum izni kapalı/ }));

  expect(location.openSettings).toHaveBeenCalled();
});

it('does not ask for permission by itself', async () => {
  const location = createFakeLocation();

  await renderWithLocation(location);

  expect(location.requestPermission).not.toHaveBeenCalled();
});

it('sorts by distance after the user grants permission', async () => {
  await renderWithLocation(createFakeLocation());

  fireEvent.press(screen.getByRole('button', { name: 'Konumumu kullan' }));
  await screen.findByText('450 m');

  expect(await getListedNames()).toEqual(NAMES_BY_DISTANCE);
});

it('shows the list without waiting for a fix', async () => {
  const location = createFakeLocation({ permission: 'granted' });
  location.getCurrentPosition.mockImplementation(stallRequest);

  await renderWithLocation(location);

  expect(await getListedNames()).toEqual(NAMES_BY_DISTRICT);
});

it('uses the last known position until a fix arrives', async () => {
  const location = createFakeLocation({ permission: 'granted' });
  location.getCurrentPosition.mockImplementation(stallRequest);
  location.getLastKnownPosition.mockResolvedValue(MEYDAN_POSITION);

  await renderWithLocation(location);

  expect(await getListedNames()).toEqual(NAMES_BY_DISTANCE);
});

it('sorts again after the user has moved', async () => {
  const location = createFakeLocation({ permission: 'granted', position: buildDistantPharmacy() });
  await renderWithLocation(location);
  await screen.findByText('0 m');

  location.getCurrentPosition.mockResolvedValue(MEYDAN_POSITION);
  await advanceTime(2 * MINUTE_MS);

  expect(await getListedNames()).toEqual(NAMES_BY_DISTANCE);
});

it('shows no distance from a fix that is an hour old', async () => {
  const location = createFakeLocation({ permission: 'granted' });
  await renderWithLocation(location);
  await screen.findByText('450 m');

  location.getCurrentPosition.mockImplementation(stallRequest);
  jest.setSystemTime(START_TIME + HOUR_MS);
  await resumeApp();

  expect(screen.queryByText('450 m')).not.toBeOnTheScreen();
});

describe('after a failed fix', () => {
  async function renderWithFailedFix() {
    const location = createFakeLocation({ permission: 'granted' });
    location.getCurrentPosition.mockRejectedValueOnce(new Error('Location is off'));
    await renderWithLocation(location);
    await screen.findByText('Konumunuz bulunamadı');
    return location;
  }

  it.each([
    ['the banner is pressed', () => pressButton(/^Konumunuz bulunamadı/)],
    ['the app is resumed', resumeApp],
    ['two minutes have passed', () => advanceTime(2 * MINUTE_MS)],
  ])('locates again when %s', async (_trigger, triggerAttempt) => {
    await renderWithFailedFix();

    await triggerAttempt();

    expect(await screen.findByText('450 m')).toBeOnTheScreen();
  });

  it('keeps the banner during an automatic attempt', async () => {
    const location = await renderWithFailedFix();
    location.getCurrentPosition.mockImplementation(stallRequest);

    await resumeApp();

    expect(screen.getByText('Konumunuz bulunamadı')).toBeOnTheScreen();
  });

  it('shows progress during an attempt that the user started', async () => {
    const location = await renderWithFailedFix();
    location.getCurrentPosition.mockImplementation(stallRequest);

    await pressButton(/^Konumunuz bulunamadı/);

    expect(screen.getByText('Konumunuz alınıyor…')).toBeOnTheScreen();
  });
});
