import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'dotenv';

import { DEV_PORTS } from './ports';

/** Reads `server.env`, with its feed and gateway addresses moved to `standInUrl`. */
export function loadServerEnvironment(standInUrl: string): Record<string, string> {
  const text = readFileSync(path.join(__dirname, 'server.env'), 'utf8');
  return parse(text.replaceAll(`http://127.0.0.1:${DEV_PORTS.standIn}`, standInUrl));
}
