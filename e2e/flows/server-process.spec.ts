import { spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { loadServerEnvironment } from '../../dev/server-environment';
import { createTemporaryDatabase } from '../../scripts/database';
import { startHttpServer } from '../../scripts/http-server';
import { startServerProcess } from '../../scripts/server-process';
import { test as baseTest, expect } from '../fixtures';

const PUSH_TOKEN = 'private-push-token';
const POSITION = { lat: 41.01171, lng: 39.72283 };

const test = baseTest.extend({
  /** Starts any number of processes on one database. */
  startServer: async ({ standIn }, provide) => {
    const database = await createTemporaryDatabase();
    const servers = [];
    await provide(async (settings) => {
      const server = await startServerProcess({
        ...loadServerEnvironment(standIn.url),
        DATABASE_URL: database.url,
        ...settings,
      });
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await database.drop();
  },
});

/** An HTTP server that accepts a request and never answers it. */
async function startStalledServer() {
  const events = new EventTarget();
  const server = await startHttpServer(() => events.dispatchEvent(new Event('request')));
  return { ...server, firstRequest: once(events, 'request') };
}

/** Follows a route that the stand-in reports as heavy, and returns the device's token. */
async function followCongestedRoute(request, server) {
  const registration = await request.post(`${server.url}/devices`, { data: { platform: 'ios' } });
  const { token } = await registration.json();
  const settings = {
    followedRoutes: ['coastal-westbound'],
    sensitivity: 'medium',
    quietStart: '00:00',
    quietEnd: '00:00',
    morningSummary: null,
    eveningSummary: null,
    snowAlertPlateaus: [],
    reminders: [],
    pushToken: PUSH_TOKEN,
    locale: 'tr',
    entitlement: { premium: false, expiresAt: null },
  };
  await expect(
    await request.put(`${server.url}/devices/me`, {
      data: settings,
      headers: { authorization: `Bearer ${token}` },
    }),
  ).toBeOK();
  return token;
}

async function getJson(request, url) {
  return (await request.get(url)).json();
}

test('a feed read that was killed is repeated by the next process', async ({
  request,
  startServer,
}) => {
  const source = await startStalledServer();
  const hourlyInterval = { TRAFFIC_FEED_INTERVAL_SECONDS: '3600' };
  const killedServer = await startServer({ ...hourlyInterval, TRAFFIC_FEED_URL: source.url });
  await source.firstRequest;

  await killedServer.stop('SIGKILL');
  source.close();
  const server = await startServer(hourlyInterval);

  await expect
    .poll(async () => (await getJson(request, `${server.url}/routes`)).items[0].currentMin)
    .toBe(18);
});

test('a push batch that was killed is delivered by the next process', async ({
  request,
  standIn,
  startServer,
}) => {
  const gateway = await startStalledServer();
  const killedServer = await startServer({ PUSH_GATEWAY_URL: gateway.url });
  await followCongestedRoute(request, killedServer);
  await standIn.setControl('routes/coastal-westbound', { ratio: 1.9 });
  await gateway.firstRequest;

  await killedServer.stop('SIGKILL');
  gateway.close();
  await startServer();

  await expect
    .poll(() => getJson(request, `${standIn.url}/controls/pushes`))
    .toMatchObject([{ token: PUSH_TOKEN }]);
});

test('the log holds no token, key or position', async ({ request, standIn, startServer }) => {
  const failingSource = await startHttpServer((incoming) => incoming.destroy());
  await standIn.setControl('push', { gateway: 'unregistered' });
  const server = await startServer({
    FLIGHT_FEED_URL: `${failingSource.url}/?key=private-query-key`,
    FLIGHT_FEED_API_KEY: 'private-api-key',
  });
  const getLog = () => server.logLines.join('\n');

  const token = await followCongestedRoute(request, server);
  await request.post(`${server.url}/incidents`, {
    data: { id: crypto.randomUUID(), ...POSITION },
    headers: { authorization: `Bearer ${token}` },
  });
  await request.post(`${server.url}/route-plans`, {
    data: { origin: POSITION, destination: { ...POSITION, lat: String(POSITION.lat) } },
  });
  await standIn.setControl('routes/coastal-westbound', { ratio: 1.9 });
  await expect.poll(getLog).toContain('gateway reported failed pushes');
  await expect.poll(getLog).toContain('flight-feed');
  await server.stop();
  failingSource.close();

  expect(getLog()).toContain('/route-plans');
  expect(getLog()).not.toMatch(
    new RegExp(`private-|${token}|${POSITION.lat}\\b|${POSITION.lng}\\b`),
  );
});

test('an unreachable database ends the process with a message that names the setting', async () => {
  const closedServer = await startHttpServer(() => undefined);
  closedServer.close();

  const { status, stderr } = spawnSync('server/target/debug/yoroz-server', {
    env: { DATABASE_URL: `${closedServer.url.replace('http', 'postgres')}/yoroz` },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('DATABASE_URL: check that PostgreSQL is running');
});
