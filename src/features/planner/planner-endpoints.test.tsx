import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@test/clock';
import { createFakeLocation, MEYDAN_POSITION } from '@test/fakes/location';
import { pressButton } from '@test/press-button';
import { terminateApp } from '@test/render-app';
import { renderPlanner } from '@test/render-planner';

const KTU_POSITION = { lat: 40.996, lng: 39.769 };
const PIN_POSITION = { lat: 40.9911, lng: 39.6822 };

const getLastPlanRequest = (server) => server.getRequests('POST /route-plans').at(-1)?.body;

async function pressMap() {
  fireEvent(screen.getByLabelText('Rota haritası'), 'press', PIN_POSITION);
  await advanceTime(1);
}

describe('choosing the endpoints', () => {
  it('plans from the current location to a suggested landmark', async () => {
    const { server } = await renderPlanner();

    await pressButton('KTÜ');

    expect(getLastPlanRequest(server)).toEqual({
      origin: MEYDAN_POSITION,
      destination: KTU_POSITION,
    });
  });

  it('swaps the origin and the destination', async () => {
    const { server } = await renderPlanner();
    await pressButton('KTÜ');

    await pressButton('Başlangıçla varışı değiştir');

    expect(getLastPlanRequest(server)).toEqual({
      origin: KTU_POSITION,
      destination: MEYDAN_POSITION,
    });
  });

  it('sets a missing destination by a press on the map', async () => {
    await renderPlanner();

    await pressMap();

    expect(screen.getByRole('button', { name: 'Varış: Haritadaki nokta' })).toBeOnTheScreen();
  });

  it('ignores a press on the map once both endpoints are set', async () => {
    const { server } = await renderPlanner();
    await pressButton('KTÜ');

    await pressMap();

    expect(server.getRequests('POST /route-plans')).toHaveLength(1);
  });

  it('asks for another endpoint when both are the same', async () => {
    await renderPlanner();

    await pressButton('Varış: Nereye?');
    await pressButton('Konumum');

    expect(await screen.findByText('Başlangıç ve varış aynı')).toBeOnTheScreen();
  });

  it('writes neither position to the phone’s storage', async () => {
    await renderPlanner();
    await pressMap();
    await screen.findByText('Sahil Yolu');

    await terminateApp();

    const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).toContain('Sahil Yolu');
    expect(storedText).not.toContain(String(MEYDAN_POSITION.lng));
    expect(storedText).not.toContain(String(PIN_POSITION.lng));
  });
});

describe('place picker', () => {
  it('lists places in Turkish alphabetical order', async () => {
    await renderPlanner();

    await pressButton('Yer ara');

    const [firstRow] = screen.getAllByRole('button', { name: /Değirmendere|Çukurçayır/ });
    expect(firstRow).toHaveAccessibleName('Çukurçayır');
  });

  it('finds a place typed without Turkish letters', async () => {
    await renderPlanner();
    await pressButton('Yer ara');

    fireEvent.changeText(screen.getByRole('searchbox'), 'DEGIRMEN');

    expect(screen.getByRole('button', { name: 'Değirmendere' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Çukurçayır' })).not.toBeOnTheScreen();
  });

  it('offers the map when no place matches', async () => {
    await renderPlanner();
    await pressButton('Yer ara');

    fireEvent.changeText(screen.getByRole('searchbox'), 'Sümela');

    expect(screen.getByRole('button', { name: 'Haritadan seç' })).toBeOnTheScreen();
  });

  it('returns to the planner with the chosen place', async () => {
    await renderPlanner();
    await pressButton('Başlangıç: Konumum');

    await pressButton('Değirmendere');

    expect(screen.getByRole('button', { name: 'Başlangıç: Değirmendere' })).toBeOnTheScreen();
  });

  it('replaces the origin with a point chosen on the map', async () => {
    const { server } = await renderPlanner();
    await pressButton('KTÜ');
    await pressButton('Başlangıç: Konumum');

    await pressButton('Haritadan seç');
    await pressMap();

    expect(getLastPlanRequest(server)).toEqual({ origin: PIN_POSITION, destination: KTU_POSITION });
  });

  it('shows the plan again when a choice on the map is cancelled', async () => {
    await renderPlanner();
    await pressButton('KTÜ');
    await pressButton('Varış: KTÜ');
    await pressButton('Haritadan seç');

    await pressButton('Vazgeç');

    expect(screen.getByText('Sahil Yolu')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('shows no permission prompt on opening', async () => {
    const location = createFakeLocation();

    await renderPlanner({ location });

    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('plans once the user allows location', async () => {
    await renderPlanner({ location: createFakeLocation() });
    await pressButton('KTÜ');

    await pressButton(/^Konumumu kullan/);

    expect(await screen.findByText('Sahil Yolu')).toBeOnTheScreen();
  });

  it('links to the settings when location is denied', async () => {
    const location = createFakeLocation({ permission: 'denied' });
    await renderPlanner({ location });

    await pressButton(/^Konum izni kapalı/);

    expect(location.openSettings).toHaveBeenCalled();
  });

  it('takes the origin from the map when location is denied', async () => {
    const { server } = await renderPlanner({
      location: createFakeLocation({ permission: 'denied' }),
    });
    await pressButton('KTÜ');

    await pressMap();

    expect(getLastPlanRequest(server)).toEqual({ origin: PIN_POSITION, destination: KTU_POSITION });
  });

  it('locates again on request after a failed fix', async () => {
    const location = createFakeLocation({ permission: 'granted' });
    location.getCurrentPosition.mockRejectedValueOnce(new Error('No position fix'));
    await renderPlanner({ location });
    await pressButton('KTÜ');

    await pressButton(/^Konumunuz bulunamadı/);

    expect(await screen.findByText('Sahil Yolu')).toBeOnTheScreen();
  });
});
