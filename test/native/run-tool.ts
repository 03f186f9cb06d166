import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs a tool of `node_modules/.bin` as a production build would, and returns its output. */
export function runTool(name, toolArguments, { cwd, env } = {}) {
  return execFileSync(path.resolve('node_modules/.bin', name), toolArguments, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: 'https://api.yoroz.test',
      NODE_ENV: 'production',
      JEST_WORKER_ID: undefined,
      ...env,
    },
  });
}
