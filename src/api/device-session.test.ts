import { storageCredentialStore } from '@test/fakes/credential-store';
import { buildProblemResponse, FAKE_SERVER_URL, installFakeServer } from '@test/fakes/server';

import { createApiClient } from './client';
import { createDeviceSession } from './device-session';

function createSession(responses) {
  const server = installFakeServer({ 'GET /health': {}, ...responses });
  const client = createApiClient(FAKE_SERVER_URL);
  const session = createDeviceSession(client, storageCredentialStore);
  return {
    server,
    sendRequest: () => session.sendRequest((headers) => client.GET('/health', { headers })),
  };
}

it('registers once for concurrent requests', async () => {
  const { server, sendRequest } = createSession();

  await Promise.all([sendRequest(), sendRequest()]);

  expect(server.getRequests('POST /devices')).toHaveLength(1);
});

it('registers again and retries when the stored token is rejected', async () => {
  await storageCredentialStore.setToken('revoked');
  const { sendRequest } = createSession({
    'GET /health': ({ authorization }) =>
      authorization === 'Bearer revoked'
        ? buildProblemResponse(401, 'unauthorized')
        : { feeds: [] },
  });

  await expect(sendRequest()).resolves.toEqual({ feeds: [] });
});

it('registers on a later request after registration failed', async () => {
  const { server, sendRequest } = createSession({
    'POST /devices': buildProblemResponse(503, 'service_unavailable'),
  });
  await expect(sendRequest()).rejects.toThrow('service_unavailable');
  server.setResponse('POST /devices', { token: 'late-token' });

  await sendRequest();

  expect(server.getRequests('GET /health')).toMatchObject([{ authorization: 'Bearer late-token' }]);
});
