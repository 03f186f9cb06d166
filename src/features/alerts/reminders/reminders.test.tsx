import { screen } from 'expo-router/testing-library';

import { createFakePush } from '@test/fakes/push';
import { pressControl, renderAlerts, selectTime } from '@test/render-alerts';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'generated-id' }));

const REMINDER = { id: 'commute', time: '08:00', days: [3], routeId: 'coastal-westbound' };

function renderReminders(reminders) {
  return renderAlerts('/alerts', { isPremium: true, preferences: { reminders } });
}

async function openStoredReminder() {
  const app = await renderReminders([REMINDER]);
  await pressControl('button', /^08:00 · Çar/);
  return app;
}

it('adds a reminder with its time, weekdays and route', async () => {
  const { getSentSettings } = await renderReminders([]);
  await pressControl('button', 'Hatırlatıcı ekle');

  await selectTime('Saat', '07:40');
  await pressControl('checkbox', 'Cumartesi');
  await pressControl('radio', 'Sahil Yolu');
  await pressControl('radio', 'Rize yönü');
  await pressControl('button', 'Kaydet');

  expect(getSentSettings().reminders).toEqual([
    { id: 'generated-id', time: '07:40', days: [1, 2, 3, 4, 5, 6], routeId: 'coastal-eastbound' },
  ]);
});

it('shows an edit in the list', async () => {
  await openStoredReminder();

  await pressControl('checkbox', 'Pazartesi');
  await pressControl('button', 'Kaydet');

  expect(screen.getByRole('button', { name: /^08:00/ })).toHaveAccessibleName(
    '08:00 · Pzt, Çar, Sahil Yolu · Akçaabat yönü',
  );
});

it('says when the route of a reminder is no longer listed', async () => {
  await renderReminders([{ ...REMINDER, routeId: 'removed-route' }]);

  expect(screen.getByText('Artık listede olmayan yol')).toBeOnTheScreen();
});

it('discards an edit that is closed without saving', async () => {
  const { getSentSettings } = await openStoredReminder();

  await selectTime('Saat', '09:00');
  await pressControl('button', 'Kapat');

  expect(getSentSettings().reminders).toEqual([REMINDER]);
});

it('deletes a reminder', async () => {
  const { getSentSettings } = await openStoredReminder();

  await pressControl('button', 'Hatırlatıcıyı sil');

  expect(getSentSettings().reminders).toEqual([]);
});

it('does not save a reminder without a weekday', async () => {
  const { getSentSettings } = await openStoredReminder();

  await pressControl('checkbox', 'Çarşamba');
  await pressControl('button', 'Kaydet');

  expect(screen.getByText('En az bir gün seçin.')).toBeOnTheScreen();
  expect(getSentSettings().reminders).toEqual([REMINDER]);
});

it('does not save a reminder without a route', async () => {
  await renderReminders([]);
  await pressControl('button', 'Hatırlatıcı ekle');

  await pressControl('button', 'Kaydet');

  expect(screen.getByText('Bir yol seçin.')).toBeOnTheScreen();
});

it('requests permission when the first reminder is saved', async () => {
  const { push } = await renderAlerts('/reminder', { isPremium: true, push: createFakePush() });
  await pressControl('radio', 'Tanjant');

  await pressControl('button', 'Kaydet');

  expect(push.register).toHaveBeenCalled();
});

it('preselects the first followed route', async () => {
  await renderAlerts('/reminder', {
    isPremium: true,
    preferences: { followedRoutes: ['coastal-eastbound'] },
  });

  expect(screen.getByRole('radio', { name: 'Rize yönü' })).toBeChecked();
});

it('replaces the add button with the limit at 20 reminders', async () => {
  await renderReminders(
    Array.from({ length: 20 }, (_, index) => ({ ...REMINDER, id: `${index}` })),
  );

  expect(screen.queryByRole('button', { name: 'Hatırlatıcı ekle' })).not.toBeOnTheScreen();
  expect(screen.getByText('En fazla 20 hatırlatıcı kurabilirsiniz.')).toBeOnTheScreen();
});

it('locks the editor for a free user who opens its link', async () => {
  await renderAlerts('/reminder');

  expect(
    screen.getByRole('button', { name: 'Yola çıkış hatırlatıcısı, Premium' }),
  ).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown reminder id', async () => {
  await renderAlerts('/reminder?id=unknown', { isPremium: true });

  expect(screen.getByText('Sayfa bulunamadı')).toBeOnTheScreen();
});
