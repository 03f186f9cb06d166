import { test as baseTest, expect } from '@playwright/test';

import { setAddresses, startPreviewServer } from './preview-server';
import { loadServerEnvironment } from '../dev/server-environment';
import { startStandIn } from '../dev/stand-in';
import { createTemporaryDatabase } from '../scripts/database';
import { type ServerProcess, startServerProcess } from '../scripts/server-process';

interface Fixtures {
  /** Control bodies by path, applied before the server's first read. Set it with `test.use`. */
  initialControls: Record<string, object>;
  standIn: { url: string; setControl: (controlPath: string, body: object) => Promise<void> };
  server: ServerProcess & { databaseUrl: string };
}

/** Gives each test its own stand-in, server and database, all on temporary ports. */
export const test = baseTest.extend<Fixtures>({
  initialControls: [{}, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  baseURL: async ({}, provide) => {
    const preview = await startPreviewServer();
    await provide(preview.url);
    preview.close();
  },

  standIn: async ({ request, initialControls }, provide) => {
    const { url, close } = await startStandIn('127.0.0.1', 0);
    async function setControl(controlPath: string, data: object) {
      await expect(await request.put(`${url}/controls/${controlPath}`, { data })).toBeOK();
    }
    for (const [controlPath, body] of Object.entries(initialControls))
      await setControl(controlPath, body);
    await provide({ url, setControl });
    close();
  },

  server: async ({ standIn, baseURL }, provide) => {
    const database = await createTemporaryDatabase();
    const server = await startServerProcess({
      ...loadServerEnvironment(standIn.url),
      DATABASE_URL: database.url,
      CORS_ALLOWED_ORIGINS: baseURL,
    });
    await provide({ ...server, databaseUrl: database.url });
    await server.stop('SIGKILL');
    await database.drop();
  },

  page: async ({ page, server, standIn }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await setAddresses(page, server.url, standIn.url);
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
