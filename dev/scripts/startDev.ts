/** Starts the backend and Expo. Command-line arguments are passed to `expo start`. */
import { once } from 'node:events';

import { findFreePort, startProcess } from './childProcesses';
import { ROOT_DIRECTORY } from './paths';
import { type Backend, startBackend } from './startBackend';

const SERVER_PORT = 8000;

async function tryStartBackend(): Promise<Backend | null> {
  try {
    const backend = await startBackend({
      serverPort: SERVER_PORT,
      providerPort: await findFreePort(),
      host: '0.0.0.0',
    });
    console.log(`The server is listening on port ${SERVER_PORT}.`);
    return backend;
  } catch (error) {
    console.warn(`\nThe server did not start. ${error instanceof Error ? error.message : error}`);
    console.warn('The board works without it; Premium and the assistant do not.\n');
    return null;
  }
}

async function startDev(): Promise<void> {
  // The default signal action would skip the exit handlers that terminate the child processes.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => process.exit());
  }
  const backend = await tryStartBackend();
  const expo = startProcess(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', './dev', '--dev-client', ...process.argv.slice(2)],
    { cwd: ROOT_DIRECTORY, stdio: 'inherit' },
  );
  await once(expo, 'exit');
  await backend?.stop();
  process.exitCode = expo.exitCode ?? 1;
}

void startDev();
