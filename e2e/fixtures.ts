/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern */
import { createHash } from 'node:crypto';

import { test as baseTest, expect, type CDPSession } from '@playwright/test';

import { findFreePort } from '../dev/scripts/childProcesses';
import { startBackend, type Backend } from '../dev/scripts/startBackend';
import { AppDriver } from './harness/appDriver';
import { ROOT_DIRECTORY } from './harness/paths';
import { startPreviewServer, type PreviewServer } from './harness/previewServer';
import { Touch } from './harness/touch';

interface TestFixtures {
  app: AppDriver;
  touch: Touch;
  session: CDPSession;
}

interface WorkerFixtures {
  previewServer: PreviewServer;
  /** Starts the worker's backend on the first call. */
  getBackendUrl(): Promise<string>;
}

/** Each checkout and worker has its own database, so several runs can share one PostgreSQL. */
async function startWorkerBackend(workerIndex: number): Promise<Backend & { url: string }> {
  const checkoutId = createHash('sha256').update(ROOT_DIRECTORY).digest('hex').slice(0, 8);
  const [serverPort, providerPort] = await Promise.all([findFreePort(), findFreePort()]);
  const databaseName = `lanewise_e2e_${checkoutId}_${workerIndex}`;
  const backend = await startBackend({ serverPort, providerPort, databaseName });
  return { ...backend, url: `http://127.0.0.1:${serverPort}` };
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  previewServer: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server);
      server.stop();
    },
    { scope: 'worker' },
  ],

  getBackendUrl: [
    async ({}, provide, { parallelIndex }) => {
      let backend: ReturnType<typeof startWorkerBackend> | undefined;
      await provide(async () => (await (backend ??= startWorkerBackend(parallelIndex))).url);
      // A failed start has already failed its test.
      await (await backend?.catch(() => null))?.stop();
    },
    { scope: 'worker' },
  ],

  session: async ({ context, page }, provide) => provide(await context.newCDPSession(page)),

  touch: ({ page, session }, provide) => provide(new Touch(page, session)),

  app: async ({ page, session, previewServer, getBackendUrl }, provide, testInfo) => {
    const pageErrors: string[] = [];
    const consoleErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') consoleErrors.push(message.text());
    });

    await provide(new AppDriver(page, session, previewServer, getBackendUrl));

    // An error that a React error boundary catches appears only in the console.
    if (testInfo.status !== 'passed') consoleErrors.forEach((text) => console.error(text));
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
