import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/time';
import { useEntitlementStore } from '@/stores/entitlement';
import { advanceTime } from '@test/clock';
import { storageCredentialStore } from '@test/fakes/credential-store';
import { buildProblemResponse } from '@test/fakes/server';
import { setNetworkConnected } from '@test/phone-state';
import {
  buildNoContentResponse,
  pressControl,
  renderAlerts,
  SETTINGS_ENDPOINT,
  settleApp,
} from '@test/render-alerts';
import { terminateApp } from '@test/render-app';

const preferences = { followedRoutes: ['coastal-westbound'], pushToken: 'push-token' };
const UNAVAILABLE = { [SETTINGS_ENDPOINT]: buildProblemResponse(503, 'service_unavailable') };
const UNSENT_NOTICE = 'Ayarlar henüz iletilemedi';

it('does not register a device that has no alert', async () => {
  const { server } = await renderAlerts('/alerts');

  await pressControl('radio', 'Düşük');

  expect(server.getRequests('POST /devices')).toEqual([]);
});

it('sends the stored settings once at each launch', async () => {
  await renderAlerts('/alerts', { preferences });
  await terminateApp();

  const { server } = await renderAlerts('/alerts');

  expect(server.getRequests(SETTINGS_ENDPOINT)).toMatchObject([{ body: preferences }]);
});

it('sends a change of language', async () => {
  const { getSentSettings } = await renderAlerts('/appearance', { preferences });

  await pressControl('radio', 'English');

  expect(getSentSettings().locale).toBe('en');
});

it('sends a change of entitlement', async () => {
  const { getSentSettings } = await renderAlerts('/alerts', { preferences });
  const entitlement = { premium: true, expiresAt: '2027-02-08T00:00:00.000Z' };

  act(
    () =>
      void useEntitlementStore.setState({ ...entitlement, checkedAt: new Date().toISOString() }),
  );
  await settleApp();

  expect(getSentSettings().entitlement).toEqual(entitlement);
});

it('waits for the request in flight, then sends only the latest settings', async () => {
  let completeFirstRequest;
  const firstResponse = new Promise((resolve) => (completeFirstRequest = resolve));
  const responses = { [SETTINGS_ENDPOINT]: () => firstResponse };
  const { server } = await renderAlerts('/alerts', { preferences, responses });
  await pressControl('radio', 'Düşük');
  await pressControl('radio', 'Yüksek');

  completeFirstRequest(buildNoContentResponse());
  await settleApp();

  const sentValues = server.getRequests(SETTINGS_ENDPOINT).map(({ body }) => body.sensitivity);
  expect(sentValues).toEqual(['medium', 'high']);
});

it('retries after 2, 4 and 8 seconds', async () => {
  const { server } = await renderAlerts('/alerts', { preferences, responses: UNAVAILABLE });

  await advanceTime(14_000);

  expect(server.getRequests(SETTINGS_ENDPOINT)).toHaveLength(4);
});

it('shows a notice until a retry succeeds', async () => {
  const { server } = await renderAlerts('/alerts', { preferences, responses: UNAVAILABLE });
  expect(screen.getByText(UNSENT_NOTICE)).toBeOnTheScreen();

  server.setResponse(SETTINGS_ENDPOINT, buildNoContentResponse());
  await advanceTime(2000);

  expect(screen.queryByText(UNSENT_NOTICE)).not.toBeOnTheScreen();
});

it('sends a change made offline on reconnection', async () => {
  const { getSentSettings } = await renderAlerts('/alerts', { preferences });
  await setNetworkConnected(false);
  await pressControl('radio', 'Düşük');

  await setNetworkConnected(true);
  await settleApp();

  expect(getSentSettings().sensitivity).toBe('low');
});

it('sends the offline removal of the last alert after a restart', async () => {
  await renderAlerts('/alerts', { preferences });
  await setNetworkConnected(false);
  await pressControl('switch', 'Sahil Yolu, Akçaabat yönü');
  await terminateApp();
  await setNetworkConnected(true);

  const { getSentSettings } = await renderAlerts('/alerts');

  expect(getSentSettings().followedRoutes).toEqual([]);
});

it('resends the settings when another request registers the device again', async () => {
  const { server, services } = await renderAlerts('/alerts', { preferences });
  await storageCredentialStore.deleteToken();
  server.setResponse('POST /devices', { id: 'new-id', token: 'new-token' });

  await act(() =>
    services.backend.device.sendRequest(async () => ({ response: buildNoContentResponse() })),
  );
  await settleApp();

  expect(server.getRequests(SETTINGS_ENDPOINT).at(-1).authorization).toBe('Bearer new-token');
});

it.each([
  ['the settings are synchronised', {}],
  ['a retry is pending', UNAVAILABLE],
])('does not register again after a data deletion while %s', async (_condition, responses) => {
  await storageCredentialStore.setToken('stored-token');
  const { server } = await renderAlerts('/about', {
    preferences,
    responses: { 'DELETE /devices/me': buildNoContentResponse(), ...responses },
  });

  await pressControl('button', /^Verilerimi sil/);
  await pressControl('button', 'Sil');
  await advanceTime(2 * MINUTE_MS);

  expect(server.getRequests('DELETE /devices/me')).toHaveLength(1);
  expect(server.getRequests('POST /devices')).toEqual([]);
});
