/** Exports the production Hermes bundles, and fails if they are too large or hold dev tooling. */
import { execFileSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

const PLATFORMS = ['ios', 'android'];
/** Source maps give each path from the project root. */
const DEV_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;
const ENTRY_SOURCE = '/index.ts';
const MAX_BYTECODE_BYTES = 5_000_000;

function exportBundles(outputDirectory: string): void {
  const options = [...PLATFORMS.flatMap((platform) => ['--platform', platform]), '--source-maps'];
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...options, '--output-dir', outputDirectory],
    { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function checkBundle(outputDirectory: string, platform: string): void {
  const [bundlePath] = globSync(path.join(outputDirectory, `_expo/static/js/${platform}/*.hbc`));
  if (!bundlePath) throw new Error(`The export has no Hermes bytecode for platform=${platform}`);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The source map for platform=${platform} does not list ${ENTRY_SOURCE}`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The bundle for platform=${platform} contains ${devSources.join(', ')}`);
  }

  const { size } = statSync(bundlePath);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The bundle for platform=${platform} has ${size} bytes, over ${MAX_BYTECODE_BYTES}`,
    );
  }

  const sizeMb = (size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB of bytecode, ${sources.length} modules, no dev tooling`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lanewise-bundles-'));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
