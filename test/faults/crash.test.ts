import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { buildSync } from 'esbuild';

import { createRandom } from '../../dev/sampleData/random';
import { createTestServices } from '../createTestServices';
import { createTestStore } from '../createTestStore';
import { openNodeSqlDriver } from '../nodeSqlDriver';
import { createTemporaryDirectory } from '../temporaryDirectory';

const KILL_COUNT = 200;
const MAX_KILL_DELAY_MS = 40;
const TIMEOUT_MS = 600_000;

/** Kills a writer `delayMs` after its first commit, and returns the lines that it printed. */
async function runAndKillWriter(args, delayMs) {
  const writer = spawn(process.execPath, ['--no-warnings', ...args], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  writer.stdout.on('data', (chunk) => (output += chunk));
  const closed = once(writer, 'close');

  await Promise.race([once(writer.stdout, 'data'), closed]);
  await sleep(delayMs);
  writer.kill('SIGKILL');

  expect(await closed).toEqual([null, 'SIGKILL']);
  return output.split('\n').filter(Boolean);
}

it(
  `loses no acknowledged change when a writer is killed ${KILL_COUNT} times`,
  async () => {
    const directory = createTemporaryDirectory();
    const [writerPath, databasePath] = ['writer.js', 'board.db'].map((name) =>
      join(directory, name),
    );
    const entryPoints = [join(__dirname, 'crashWriter.ts')];
    buildSync({ entryPoints, outfile: writerPath, bundle: true, platform: 'node' });
    const random = createRandom(1);

    const acknowledged = [];
    for (let runIndex = 0; runIndex < KILL_COUNT; runIndex += 1) {
      const delayMs = random.getInteger(MAX_KILL_DELAY_MS);
      acknowledged.push(...(await runAndKillWriter([writerPath, databasePath, runIndex], delayMs)));
    }

    const driver = openNodeSqlDriver(databasePath);
    const services = createTestServices({ openDatabase: async () => driver });
    const tasks = await (await createTestStore({ services })).getStoredTasks();
    const stored = new Set(
      tasks.flatMap(({ id, completedAt }) => [`created ${id}`, completedAt && `completed ${id}`]),
    );
    expect(acknowledged.length).toBeGreaterThanOrEqual(KILL_COUNT);
    expect(acknowledged.filter((line) => !stored.has(line))).toEqual([]);
    expect(tasks.filter((task) => task.subtasks.length !== 2 || !task.tagIds[0])).toEqual([]);
    expect(await driver.all('PRAGMA integrity_check', [])).toEqual([['ok']]);
    expect(await driver.all('PRAGMA foreign_key_check', [])).toEqual([]);
    await driver.close();
  },
  TIMEOUT_MS,
);
