import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 90_000;
const SHUTDOWN_TIMEOUT_MS = 3_000;
const POLL_INTERVAL_MS = 100;

/** Spawns a process that is terminated when this one exits. */
export function startProcess(
  command: string,
  commandArguments: string[],
  options: SpawnOptions,
): ChildProcess {
  const child = spawn(command, commandArguments, options);
  const terminateChild = (): void => void child.kill();
  process.once('exit', terminateChild);
  child.once('exit', () => process.off('exit', terminateChild));
  return child;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) {
    return;
  }
  const killTimer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  child.kill();
  await once(child, 'exit');
  clearTimeout(killTimer);
}

/** Resolves when `url`, which `child` serves, responds with a success status. */
export async function waitUntilHealthy(child: ChildProcess, url: string): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!hasExited(child) && Date.now() < deadlineMs) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not become healthy.`);
}

/** Returns `port` if it is free, or any free port when it is 0. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch((cause: unknown) => {
    throw new Error(`Port ${port} is in use.`, { cause });
  });
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}
