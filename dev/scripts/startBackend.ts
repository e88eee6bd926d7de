import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { findFreePort, startProcess, stopProcess, waitUntilHealthy } from './childProcesses';
import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

const DEFAULT_DATABASE_URL = 'postgres:///lanewise_dev';
const DEV_SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/server');
const INSTALL_INSTRUCTION = 'With no virtual environment active, run: poetry -C server install';

export interface BackendOptions {
  serverPort: number;
  providerPort: number;
  /** Replaces the database name in DATABASE_URL. The database is created if it is missing. */
  databaseName?: string;
  /** The server's bind address. */
  host?: string;
  /** The Python module whose `application` is served. */
  asgiModule?: string;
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
  asgiModule = 'config.asgi',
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
    ['-m', 'uvicorn', `${asgiModule}:application`, `--host=${host}`, `--port=${serverPort}`],
    { cwd: SERVER_DIRECTORY, env, stdio: ['ignore', 'inherit', 'inherit'] },
  );
  const stop = async (): Promise<void> => {
    await Promise.all([stopProcess(server), stopProcess(provider)]);
  };

  try {
    await Promise.all([
      waitUntilHealthy(provider, `http://127.0.0.1:${providerPort}/health`),
      waitUntilHealthy(server, `http://127.0.0.1:${serverPort}/health`).catch((cause: unknown) => {
        const message = `Its log is above. It may name a missing Python package. ${INSTALL_INSTRUCTION}`;
        throw new Error(message, { cause });
      }),
    ]);
  } catch (error) {
    await stop();
    throw error;
  }
  // A process that has answered a request has a pid.
  return { serverPid: server.pid!, databaseUrl, stop };
}

function getDatabaseUrl(databaseName: string | undefined): string {
  const address = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(address)) {
    throw new Error(
      'DATABASE_URL must be postgres://ROLE:PASSWORD@HOST:PORT/NAME, with PASSWORD percent-encoded.',
    );
  }
  const url = new URL(address);
  if (databaseName !== undefined) {
    url.pathname = `/${databaseName}`;
  }
  return url.href;
}

function prepareDatabase(env: NodeJS.ProcessEnv): void {
  const scriptPath = path.join(DEV_SERVER_DIRECTORY, 'prepare_database.py');
  const result = spawnSync(PYTHON_PATH, [scriptPath], { env, encoding: 'utf8' });
  if (result.error || result.stderr.includes('ModuleNotFoundError')) {
    throw new Error(`Its Python packages are missing from server/.venv. ${INSTALL_INSTRUCTION}`);
  }
  if (result.status !== 0) {
    throw new Error(result.stderr.trim());
  }
}
