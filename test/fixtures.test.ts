import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { MIGRATIONS } from '@/db/migrations';
import { updateTask } from '@/store/thunks/tasks';

import { createTestServices } from './createTestServices';
import { createTestStore } from './createTestStore';
import { exportText, importText } from './dataTransfer';
import { EXPORT_V1, readFixture } from './exportFixture';

const DATABASE_FILE_NAMES = readdirSync(join(__dirname, 'fixtures')).filter((fileName) =>
  fileName.startsWith('database-'),
);

async function openDatabaseFixture(fileName: string) {
  const services = createTestServices();
  await (await services.openDatabase()).exec(readFixture(fileName));
  return createTestStore({ services });
}

/** Every fixture holds the content of the version 1 export. Later versions can add fields. */
function expectFixtureContent(json: string) {
  const { settings, tags, categories, tasks, assistantHistory } = JSON.parse(EXPORT_V1);
  expect(JSON.parse(json)).toMatchObject({ settings, tags, categories, tasks, assistantHistory });
}

it('imports the version 1 export', async () => {
  const app = await createTestStore();

  await importText(app, EXPORT_V1);

  expectFixtureContent(await exportText(app));
});

describe.each(DATABASE_FILE_NAMES)('%s', (fileName) => {
  it('opens with all its data', async () => {
    expectFixtureContent(await exportText(await openDatabaseFixture(fileName)));
  });

  it('accepts an edit', async () => {
    const app = await openDatabaseFixture(fileName);
    const [task] = app.store.getState().board.columns.in_progress;

    await app.dispatch(updateTask(task.id, { title: 'Edited', repeatFrequency: 'weekly' }));

    expect(await app.getStoredTasks()).toContainEqual(
      expect.objectContaining({ title: 'Edited', repeatFrequency: 'weekly' }),
    );
  });
});

it('has a database of the first and of the current schema version', () => {
  expect(DATABASE_FILE_NAMES).toEqual(
    expect.arrayContaining(['database-v1.sql', `database-v${MIGRATIONS.length}.sql`]),
  );
});
