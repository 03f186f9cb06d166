import { screen } from '@testing-library/react-native';

import { createFakePush, FAKE_PUSH_TOKEN } from '@test/fakes/push';
import { setAppState } from '@test/phone-state';
import { pressControl, renderAlerts, settleApp } from '@test/render-alerts';

const preferences = { followedRoutes: ['coastal-westbound'] };

async function followFirstRoute(push = createFakePush()) {
  const app = await renderAlerts('/routes/coastal-westbound', { push });
  await pressControl('switch', /^Bu yolu takip et/);
  return app;
}

async function changePermissionInSystemSettings(push, permission) {
  await setAppState('background');
  push.state.permission = permission;
  await setAppState('active');
  await settleApp();
}

it('does not prompt at launch', async () => {
  const { push } = await renderAlerts('/alerts', { preferences, push: createFakePush() });

  expect(push.register).not.toHaveBeenCalled();
});

it('gives the reason before the system prompt at the first follow', async () => {
  const { push } = await followFirstRoute();

  expect(screen.getByText(/^Uygulama kapalıyken de haber verebilmemiz/)).toBeOnTheScreen();
  expect(push.register).not.toHaveBeenCalled();
});

it('sends the token when permission is granted', async () => {
  const { getSentSettings } = await followFirstRoute();

  await pressControl('button', 'Devam et');

  expect(getSentSettings().pushToken).toBe(FAKE_PUSH_TOKEN);
});

it('keeps the follow and shows a banner when permission is refused', async () => {
  await followFirstRoute(createFakePush({ promptResult: 'denied' }));

  await pressControl('button', 'Devam et');

  expect(screen.getByRole('switch', { name: /^Bu yolu takip et/ })).toBeChecked();
  expect(screen.getByText('Bildirimler kapalı')).toBeOnTheScreen();
});

it('offers a postponed prompt in a banner', async () => {
  const { getSentSettings } = await followFirstRoute();
  await pressControl('button', 'Şimdi değil');

  await pressControl('button', /^Bildirimlere izin verin/);

  expect(getSentSettings().pushToken).toBe(FAKE_PUSH_TOKEN);
});

it('links to the system settings when permission is denied', async () => {
  const { push } = await renderAlerts('/alerts', {
    push: createFakePush({ permission: 'denied' }),
  });

  await pressControl('button', /^Bildirimler kapalı/);

  expect(push.openSettings).toHaveBeenCalledTimes(1);
});

it('sends the token after permission is granted in the system settings', async () => {
  const push = createFakePush({ permission: 'denied' });
  const { getSentSettings } = await renderAlerts('/alerts', { preferences, push });

  await changePermissionInSystemSettings(push, 'granted');

  expect(getSentSettings().pushToken).toBe(FAKE_PUSH_TOKEN);
});

it('clears the token after permission is revoked in the system settings', async () => {
  const { push, getSentSettings } = await renderAlerts('/alerts', { preferences });

  await changePermissionInSystemSettings(push, 'denied');

  expect(getSentSettings().pushToken).toBeNull();
});

it('sends a token that the system has replaced', async () => {
  const { push, getSentSettings } = await renderAlerts('/alerts', { preferences });

  await push.changeToken('replacement-token');
  await settleApp();

  expect(getSentSettings().pushToken).toBe('replacement-token');
});

describe('when the token request fails', () => {
  function createFailingPush() {
    const push = createFakePush({ permission: 'granted' });
    push.register.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    return push;
  }

  it('keeps the stored token', async () => {
    const { getSentSettings } = await renderAlerts('/alerts', {
      preferences: { ...preferences, pushToken: 'stored-token' },
      push: createFailingPush(),
    });

    expect(getSentSettings().pushToken).toBe('stored-token');
  });

  it('offers a retry when no token is stored', async () => {
    const { getSentSettings } = await renderAlerts('/alerts', {
      preferences,
      push: createFailingPush(),
    });

    await pressControl('button', /^Bildirimler etkinleştirilemedi/);

    expect(getSentSettings().pushToken).toBe(FAKE_PUSH_TOKEN);
  });
});
