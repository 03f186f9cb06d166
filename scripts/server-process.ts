import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  logLines: string[];
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

/** Starts the built server on a free loopback port, and resolves when it listens. */
export async function startServerProcess(
  settings: Record<string, string>,
  [command, ...commandArguments]: [string, ...string[]] = ['server/target/debug/yoroz-server'],
): Promise<ServerProcess> {
  const child = spawn(command, commandArguments, {
    env: {
      ...process.env,
      BIND_ADDRESS: '127.0.0.1:0',
      RUST_LOG: 'warn,yoroz_server=info',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = /listening on (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    exit.then(
      () => reject(new Error(`${command} exited with code ${child.exitCode} before listening`)),
      reject,
    );
  });
  return {
    url,
    child,
    logLines,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
