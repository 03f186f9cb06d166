import path from 'node:path';

import express from 'express';

import { startHttpServer } from '../scripts/http-server';

const PREVIEW_DIRECTORY = path.resolve('dev/dist');

/** Serves the output of `npm run build:preview`. */
export function startPreviewServer() {
  const app = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }));
  return startHttpServer(app);
}

export function setAddresses(page, serverUrl, standInUrl) {
  return page.addInitScript(
    (addresses) => {
      globalThis.YOROZ_ADDRESSES = addresses;
    },
    { serverUrl, standInUrl },
  );
}
