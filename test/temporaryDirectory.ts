import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

/** Returns a new directory that is removed when the current test ends. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'lanewise-'));
  directories.push(directory);
  return directory;
}

afterEach(() => directories.splice(0).forEach((path) => rmSync(path, { recursive: true })));
