import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { PREVIEW_DIRECTORY, ROOT_DIRECTORY } from './paths';

/** Exports the dev entry point for the browser. `E2E_SKIP_BUILD=1` reuses the last export. */
export default async function buildPreview(): Promise<void> {
  if (process.env.E2E_SKIP_BUILD) return;
  const options = ['--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY];
  await promisify(execFile)('npx', ['expo', 'export', ...options, './dev'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
