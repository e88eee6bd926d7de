import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { findFreePort, startProcess, stopProcess, waitUntilHealthy } from './childProcesses';
import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

const DEFAULT_DATABASE_URL = 'postgres:///lanewise_dev';
const DEV_SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/server');

export interface BackendOptions {
  serverPort: number;
  providerPort: number;
  /** Replaces the database name in DATABASE_URL. The database is created if it is missing. */
  databaseName?: string;
  /** The server's bind address. */
  host?: string;
  /** Additional variables for the server and the stand-in provider. */
  environment?: Record<string, string>;
}

export interface Backend {
  serverPid: number;
  databaseUrl: string;
  stop: () => Promise<void>;
}

/** Prepares the database, then starts the stand-in provider and the server with dev settings. */
export async function startBackend({
  serverPort,
  providerPort,
  databaseName,
  host = '127.0.0.1',
  environment,
}: BackendOptions): Promise<Backend> {
  const databaseUrl = getDatabaseUrl(databaseName);
  const env = {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'dev_settings',
    PYTHONPATH: [SERVER_DIRECTORY, DEV_SERVER_DIRECTORY].join(path.delimiter),
    DATABASE_URL: databaseUrl,
    STAND_IN_PROVIDER_PORT: String(providerPort),
    UVICORN_LOG_LEVEL: 'warning',
    ...environment,
  };
  await Promise.all([findFreePort(serverPort), findFreePort(providerPort)]);
  prepareDatabase(env);

  const provider = startProcess(process.execPath, ['--import=tsx', 'dev/provider/main.ts'], {
    cwd: ROOT_DIRECTORY,
    env: { ...env, PORT: String(providerPort) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = startProcess(
    PYTHON_PATH,
    ['-m', 'uvicorn', 'config.asgi:application', `--host=${host}`, `--port=${serverPort}`],
    { cwd: SERVER_DIRECTORY, env, stdio: ['ignore', 'inherit', 'inherit'] },
  );
  const stop = async (): Promise<void> => {
    await Promise.all([stopProcess(server), stopProcess(provider)]);
  };

  try {
    await Promise.all([
      waitUntilHealthy(provider, `http://127.0.0.1:${providerPort}/health`),
      waitUntilHealthy(server, `http://127.0.0.1:${serverPort}/health`),
    ]);
  } catch (error) {
    await stop();
    throw error;
  }
  // A process that has answered a request has a pid.
  return { serverPid: server.pid!, databaseUrl, stop };
}

function getDatabaseUrl(databaseName: string | undefined): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName !== undefined) {
    url.pathname = `/${databaseName}`;
  }
  return url.href;
}

function prepareDatabase(env: NodeJS.ProcessEnv): void {
  const scriptPath = path.join(DEV_SERVER_DIRECTORY, 'prepare_database.py');
  const result = existsSync(PYTHON_PATH)
    ? spawnSync(PYTHON_PATH, [scriptPath], { env, encoding: 'utf8' })
    : null;
  if (result === null || result.stderr.includes('ModuleNotFoundError')) {
    throw new Error("The server's Python packages are missing. Run: poetry -C server install");
  }
  if (result.status !== 0) {
    throw new Error(result.stderr.trim());
  }
}
