import { fireEvent, screen } from '@testing-library/react-native';

import { buildPlateau, buildPlateauList, buildPlateauWithoutReading } from '@test/builders/plateau';
import { advanceTime, getTimestampMinutesAgo } from '@test/clock';
import { renderApp } from '@test/render-app';

function renderDetail({ plateauId = 'zigana', plateau = buildPlateau(), isPremium = false } = {}) {
  const list = buildPlateauList([plateau], { updatedAt: getTimestampMinutesAgo(1) });
  return renderApp(`/plateaus/${plateauId}`, { responses: { 'GET /plateaus': list }, isPremium });
}

it.each([
  [-4, 'Açık · merkezden 13° soğuk'],
  [9, 'Açık · merkezle aynı sıcaklıkta'],
  [11, 'Açık · merkezden 2° sıcak'],
])('compares %i °C with the centre', async (tempC, expectedText) => {
  await renderDetail({ plateau: buildPlateau({ tempC, condition: 'clear' }) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows the altitude and the wind', async () => {
  await renderDetail();

  expect(screen.getByLabelText('Rakım: 2.050 m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Rüzgâr: 24 km/sa')).toBeOnTheScreen();
});

it('says that a warning comes from the forecast', async () => {
  await renderDetail();

  expect(screen.getByText('Kar var, zincir gerekebilir')).toBeOnTheScreen();
  expect(screen.getByText('Hava tahminine dayanır, yol raporu değildir.')).toBeOnTheScreen();
});

it('reports the absence of warnings for a live reading', async () => {
  await renderDetail({ plateau: buildPlateau({ warnings: [] }) });

  expect(screen.getByText('Hava durumu uyarısı yok')).toBeOnTheScreen();
});

it.each([
  ['stale', buildPlateau({ warnings: [], updatedAt: getTimestampMinutesAgo(91) })],
  ['missing', buildPlateauWithoutReading()],
])('does not report the absence of warnings for a %s reading', async (_state, plateau) => {
  await renderDetail({ plateau });

  expect(screen.getByRole('heading', { name: 'Zigana' })).toBeOnTheScreen();
  expect(screen.queryByText('Hava durumu uyarısı yok')).not.toBeOnTheScreen();
});

it('uses the age of the plateau, not of the list', async () => {
  await renderDetail({ plateau: buildPlateau({ updatedAt: getTimestampMinutesAgo(120) }) });

  expect(screen.getByText('Güncel değil · 2 sa önce')).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown id', async () => {
  await renderDetail({ plateauId: 'unknown' });

  expect(screen.getByText('Sayfa bulunamadı')).toBeOnTheScreen();
});

it('goes back to Home from an app link whose request failed', async () => {
  await renderApp('/plateaus/zigana');

  fireEvent.press(screen.getByRole('button', { name: 'Geri' }));
  await advanceTime(1);

  expect(screen).toHavePathname('/');
});

describe('for a free user', () => {
  it('shows the forecast of today only', async () => {
    await renderDetail();

    expect(screen.getByLabelText(/en düşük/)).toHaveAccessibleName(
      'Bugün, Kar yağışlı, en düşük −7°, en yüksek −2°',
    );
  });

  it('hides the snow depth', async () => {
    await renderDetail();

    expect(screen.queryByText('42 cm')).not.toBeOnTheScreen();
  });

  it.each(['4 günlük tahmini aç', 'Kar kalınlığı: Premium'])(
    'opens the paywall from "%s"',
    async (name) => {
      await renderDetail();

      fireEvent.press(screen.getByRole('button', { name }));
      await advanceTime(1);

      expect(screen).toHavePathnameWithParams('/premium?benefit=plateaus');
    },
  );
});

describe('for a premium user', () => {
  it('shows four forecast days', async () => {
    await renderDetail({ isPremium: true });

    expect(screen.getAllByLabelText(/en düşük/)).toHaveLength(4);
    expect(screen.getByLabelText('Pazartesi, Açık, en düşük −5°, en yüksek 3°')).toBeOnTheScreen();
  });

  it.each([
    [42, 'Kar kalınlığı: 42 cm'],
    [0, 'Kar kalınlığı: 0 cm'],
    [null, 'Kar kalınlığı: –'],
  ])('shows a snow depth of %s', async (snowCm, expectedLabel) => {
    await renderDetail({ plateau: buildPlateau({ snowCm }), isPremium: true });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('advances the forecast at midnight in Trabzon while the screen is open', async () => {
    await renderDetail({ isPremium: true });

    jest.setSystemTime(Date.parse('2027-01-08T23:59:50+03:00'));
    await advanceTime(10_000);

    expect(screen.getByLabelText('Bugün, Bulutlu, en düşük −9°, en yüksek −3°')).toBeOnTheScreen();
    expect(screen.getByLabelText('Salı, Veri yok')).toBeOnTheScreen();
  });
});
