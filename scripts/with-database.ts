// Runs the shell command in its argument from `server/`, with DATABASE_URL set to an empty database.
import { spawnSync } from 'node:child_process';

import { createTemporaryDatabase } from './database';
import { runScript } from './run-script';

runScript(async () => {
  const database = await createTemporaryDatabase();
  const { status } = spawnSync(process.argv.slice(2).join(' '), {
    cwd: 'server',
    env: { ...process.env, DATABASE_URL: database.url },
    shell: true,
    stdio: 'inherit',
  });
  await database.drop();
  process.exitCode = status ?? 1;
});
