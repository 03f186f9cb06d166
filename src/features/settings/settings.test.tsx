import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { useCameraPreferencesStore } from '@/stores/camera-preferences';
import { themes } from '@/theme';
import { storageCredentialStore } from '@test/fakes/credential-store';
import { pressButton } from '@test/press-button';
import { renderApp, terminateApp } from '@test/render-app';

it.each([
  [/^Kameralar/, '/cameras'],
  [/^Nöbetçi eczaneler/, '/pharmacies'],
  [/^Rota planla/, '/planner'],
  [/^Bildirimler/, '/alerts'],
  [/^Sesli komutlar/, '/voice'],
  [/^Premium/, '/premium'],
])('opens the More row %s at %s', async (name, expectedPath) => {
  await renderApp('/more');

  await pressButton(name);

  expect(screen).toHavePathname(expectedPath);
  expect(screen.queryByText('Sayfa bulunamadı')).not.toBeOnTheScreen();
});

describe('appearance', () => {
  it('applies the light theme', async () => {
    await renderApp('/appearance');

    fireEvent.press(screen.getByRole('radio', { name: 'Açık' }));

    expect(screen.getByText('Tema')).toHaveStyle({ color: themes.light.colors.text });
  });

  it('keeps the language after a restart', async () => {
    await renderApp('/appearance');
    fireEvent.press(screen.getByRole('radio', { name: 'English' }));
    await terminateApp();

    await renderApp('/about');

    expect(screen.getByText('This is not an official app')).toBeOnTheScreen();
  });

  it('reports a change that could not be stored', async () => {
    await renderApp('/appearance');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    fireEvent.press(screen.getByRole('radio', { name: 'Açık' }));

    expect(await screen.findByText(/^Değişiklik kaydedilemedi/)).toBeOnTheScreen();
  });
});

describe('data deletion', () => {
  async function deleteData(responses) {
    await storageCredentialStore.setToken('stored-token');
    useCameraPreferencesStore.setState({ favourites: ['meydan'] });
    const app = await renderApp('/about', { responses });
    fireEvent.press(screen.getByRole('button', { name: /^Verilerimi sil/ }));
    fireEvent.press(screen.getByRole('button', { name: 'Sil' }));
    return app;
  }

  it('deletes the server record and the local preferences', async () => {
    const { server } = await deleteData({
      'DELETE /devices/me': new Response(null, { status: 204 }),
    });

    await screen.findByText('Verileriniz silindi.');

    expect(server.getRequests('DELETE /devices/me')).toMatchObject([
      { authorization: 'Bearer stored-token' },
    ]);
    expect(useCameraPreferencesStore.getState().favourites).toEqual([]);
  });

  it('deletes nothing when the server is unavailable', async () => {
    await deleteData({});

    await screen.findByText(/hiçbir şey silinmedi/);

    expect(useCameraPreferencesStore.getState().favourites).toEqual(['meydan']);
  });
});
