import concurrently from 'concurrently';

import { DEV_PORTS } from './ports';
import { loadServerEnvironment } from './server-environment';
import { startStandIn } from './stand-in';
import { checkDatabaseConnection, databaseUrl } from '../scripts/database';
import { runScript } from '../scripts/run-script';

runScript(async () => {
  await checkDatabaseConnection();

  const lanHost = process.env.DEV_LAN_HOST;
  const publicHost = lanHost || '127.0.0.1';
  const bindHost = lanHost ? '0.0.0.0' : '127.0.0.1';
  const standInUrl = `http://${publicHost}:${DEV_PORTS.standIn}`;
  const standIn = await startStandIn(bindHost, DEV_PORTS.standIn);

  console.log(`App                http://localhost:${DEV_PORTS.app}`);
  if (lanHost) console.log(`App on a phone     exp://${lanHost}:${DEV_PORTS.app}`);
  console.log(
    `API                http://${publicHost}:${DEV_PORTS.server} (the first build takes a few minutes)`,
  );
  console.log(`Stand-in controls  ${standInUrl}`);

  const { result } = concurrently(
    [
      {
        name: 'server',
        command: 'cargo run --locked --manifest-path server/Cargo.toml',
        env: {
          ...loadServerEnvironment(standInUrl),
          ...process.env,
          DATABASE_URL: databaseUrl,
          BIND_ADDRESS: `${bindHost}:${DEV_PORTS.server}`,
        },
      },
      {
        name: 'app',
        command: `expo start --port ${DEV_PORTS.app} --host ${lanHost ? 'lan' : 'localhost'}`,
        cwd: __dirname,
        env: { EXPO_OFFLINE: '1', REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'cyan'] },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
  standIn.close();
});
