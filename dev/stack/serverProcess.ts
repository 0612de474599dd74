import { execa } from 'execa';
import pWaitFor from 'p-wait-for';

import { SetupError } from './errors.ts';

const START_TIMEOUT_MS = 60_000;

export interface ServerProcess extends AsyncDisposable {
  pid: number | undefined;
  /** Resolves when the process has ended, for any reason. */
  exited: Promise<unknown>;
}

async function checkHealth(apiUrl: string): Promise<boolean> {
  const response = await fetch(`${apiUrl}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts `semestead-server serve` and resolves once it answers at `apiUrl`. */
export async function startServerProcess(
  executablePath: string,
  env: Record<string, string>,
  apiUrl: string,
): Promise<ServerProcess> {
  const subprocess = execa(executablePath, ['serve'], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  const exitController = new AbortController();
  const exited = subprocess.then(() =>
    exitController.abort(
      new SetupError('The server stopped during start-up: see its error above.'),
    ),
  );

  await pWaitFor(() => checkHealth(apiUrl), {
    interval: 50,
    timeout: START_TIMEOUT_MS,
    signal: exitController.signal,
  });
  return {
    pid: subprocess.pid,
    exited,
    async [Symbol.asyncDispose]() {
      subprocess.kill();
      await exited;
    },
  };
}
