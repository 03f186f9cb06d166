import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { MEYDAN_POSITION } from '@test/fakes/location';
import { pressButton } from '@test/press-button';
import { terminateApp } from '@test/render-app';
import {
  getLastPlanRequest,
  KTU_POSITION,
  PIN_POSITION,
  pressMap,
  renderPlanner,
} from '@test/render-planner';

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

    await pressButton('Başlangıç ile varışın yerini değiştir');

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

  it('opens the destination picker from the refusal of identical endpoints', async () => {
    await renderPlanner();
    await pressButton('Varış: Nereye?');
    await pressButton('Konumum');

    await pressButton('Başka bir yer seç');

    expect(await screen.findByText('Önemli noktalar')).toBeOnTheScreen();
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

  it('lowers an expanded sheet for a choice on the map', async () => {
    const handleLabel = 'Listeyi büyüt ya da küçült';
    await renderPlanner();
    await pressButton(handleLabel);
    await pressButton('Yer ara');

    await pressButton('Haritadan seç');

    expect(screen.getByRole('button', { name: handleLabel })).toBeCollapsed();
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
