import { screen } from 'expo-router/testing-library';

import { useAlertPreferencesStore } from '@/stores/alert-preferences';
import { pressControl, renderAlerts, selectTime } from '@test/render-alerts';

const preferences = { followedRoutes: ['coastal-westbound'] };

it('shows a hint in each empty section', async () => {
  await renderAlerts('/alerts', { isPremium: true });

  expect(screen.getByText('Henüz takip ettiğiniz yol yok')).toBeOnTheScreen();
  expect(screen.getByText(/^Çıkış saatinizi seçin/)).toBeOnTheScreen();
  expect(screen.getByText('Bir yaylanın sayfasından açabilirsiniz')).toBeOnTheScreen();
});

it('states the threshold of the selected sensitivity', async () => {
  await renderAlerts('/alerts');

  await pressControl('radio', 'Yüksek');

  expect(screen.getByText(/^Gecikme 5 dakikayı bulunca/)).toBeOnTheScreen();
});

it('lets the user unfollow a route that the server no longer lists', async () => {
  await renderAlerts('/alerts', { preferences: { followedRoutes: ['removed-route'] } });

  await pressControl('switch', 'Artık listede olmayan yol');

  expect(useAlertPreferencesStore.getState().followedRoutes).toEqual([]);
});

it('opens the Plateaus tab from the snow alert row', async () => {
  await renderAlerts('/alerts', { isPremium: true });

  await pressControl('button', /^Kar bildirimi/);

  expect(screen).toHavePathname('/plateaus');
});

describe('quiet hours', () => {
  it('sends the selected times', async () => {
    const { getSentSettings } = await renderAlerts('/alerts', { preferences });

    await selectTime('Başlangıç', '22:30');
    await selectTime('Bitiş', '06:15');

    expect(getSentSettings()).toMatchObject({ quietStart: '22:30', quietEnd: '06:15' });
  });

  it('sends equal times when switched off', async () => {
    const { getSentSettings } = await renderAlerts('/alerts', { preferences });

    await pressControl('switch', 'Sessiz saatler');

    expect(getSentSettings()).toMatchObject({ quietStart: '23:00', quietEnd: '23:00' });
  });

  it('restores the selected times when switched on again', async () => {
    await renderAlerts('/alerts', { preferences: { quietEnd: '06:15' } });

    await pressControl('switch', 'Sessiz saatler');
    await pressControl('switch', 'Sessiz saatler');

    expect(screen.getByRole('button', { name: 'Bitiş, 06:15' })).toBeOnTheScreen();
  });

  it('explains that equal times have no effect', async () => {
    await renderAlerts('/alerts');

    await selectTime('Bitiş', '23:00');

    expect(screen.getByText(/sessiz saatler uygulanmaz/)).toBeOnTheScreen();
  });
});

describe('summaries', () => {
  it('sends the selected time of one summary', async () => {
    const { getSentSettings } = await renderAlerts('/alerts', { isPremium: true });

    await pressControl('switch', 'Sabah özeti');
    await selectTime('Sabah özeti saati', '06:45');

    expect(getSentSettings()).toMatchObject({ morningSummary: '06:45', eveningSummary: null });
  });

  it('sends null when switched off', async () => {
    const { getSentSettings } = await renderAlerts('/alerts', {
      isPremium: true,
      preferences: { eveningSummary: '18:00' },
    });

    await pressControl('switch', 'Akşam özeti');

    expect(getSentSettings().eveningSummary).toBeNull();
  });
});

it.each([
  ['Sabah ve akşam özeti', 'summaries'],
  ['Yola çıkış hatırlatıcısı', 'reminders'],
  ['Kar bildirimi', 'plateaus'],
])('opens the paywall when a free user presses "%s"', async (title, benefit) => {
  await renderAlerts('/alerts');

  await pressControl('button', `${title}, Premium`);

  expect(screen).toHavePathnameWithParams(`/premium?benefit=${benefit}`);
});
