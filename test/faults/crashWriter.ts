// Usage: crashWriter DATABASE_PATH RUN_ID
// Writes through the store until it is killed, and prints each change once its commit has resolved.
import { writeSync } from 'node:fs';

import { openStore } from '@/store/openStore';
import { createTasks, moveTask } from '@/store/thunks/tasks';

import { createTestServices } from '../createTestServices';
import { openNodeSqlDriver } from '../nodeSqlDriver';

const STDOUT = 1;
const MAX_TASK_COUNT = 5_000;

async function writeUntilKilled(databasePath: string, runId: string): Promise<void> {
  const openDatabase = async () => openNodeSqlDriver(databasePath);
  const { dispatch } = await openStore(createTestServices({ openDatabase }));

  for (let index = 0; index < MAX_TASK_COUNT; index += 1) {
    const id = `${runId}-${index}`;
    const draft = { title: id, notes: id.repeat(500), tagNames: [`tag ${index % 7}`] };
    await dispatch(createTasks([{ id, source: 'manual', draft, subtaskTitles: ['One', 'Two'] }]));
    writeSync(STDOUT, `created ${id}\n`);
    await dispatch(moveTask(id, 'done'));
    writeSync(STDOUT, `completed ${id}\n`);
  }
}

void writeUntilKilled(process.argv[2], process.argv[3]);
