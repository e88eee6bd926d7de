import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getTimestampInDays } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { createTestStore } from '../../../test/createTestStore';
import { openNodeSqlDriver } from '../../../test/nodeSqlDriver';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory';
import { createTasks, deleteTask, updateTask } from './tasks';
import { deleteAllData } from './userData';

const SECRET = 'confidential';

const buildSecretTask = (index) => ({
  id: `T${index}`,
  source: 'manual',
  subtaskTitles: [SECRET],
  draft: {
    title: `${SECRET} ${index}`,
    notes: SECRET.repeat(index * 8),
    dueAt: getTimestampInDays(3),
    tagNames: [SECRET],
    categoryName: SECRET,
  },
});

async function createUsedBoard(services) {
  const app = await createTestStore({ services });
  await app.dispatch(
    createTasks(Array.from({ length: 100 }, (_, index) => buildSecretTask(index))),
  );
  await app.dispatch(updateTask('T90', { notes: 'Shorter' }));
  await app.dispatch(deleteTask('T80'));
  await app.waitForIdle();
  return app;
}

it('leaves no task text in the database file or its journal', async () => {
  const directory = createTemporaryDirectory();
  const driver = openNodeSqlDriver(join(directory, 'board.db'));
  const app = await createUsedBoard(createTestServices({ openDatabase: async () => driver }));
  const findFilesWithSecret = () =>
    readdirSync(directory).filter((name) => readFileSync(join(directory, name)).includes(SECRET));
  expect(findFilesWithSecret()).not.toEqual([]);

  await app.dispatch(deleteAllData());

  expect(findFilesWithSecret()).toEqual([]);
});

it('leaves no task text in Redux, the pending Undo included', async () => {
  const app = await createUsedBoard();

  await app.dispatch(deleteAllData());

  expect(JSON.stringify(app.store.getState())).not.toContain(SECRET);
});

it('clears pending and delivered notifications', async () => {
  const app = await createUsedBoard();
  const { scheduler } = app.services;
  scheduler.deliver(scheduler.getArmed()[0].id);

  await app.dispatch(deleteAllData());

  expect([...scheduler.getListed(), ...scheduler.getDelivered()]).toEqual([]);
});

it('deletes temporary files', async () => {
  const app = await createUsedBoard();
  const { files } = app.services;
  files.setFileToPick({ name: 'lanewise.json', text: SECRET });
  await files.pickFile();

  await app.dispatch(deleteAllData());

  expect(files.getTemporaryFileCount()).toBe(0);
});

it('keeps the entitlement', async () => {
  const app = await createUsedBoard();
  const driver = await app.services.openDatabase();
  await driver.exec(`INSERT INTO entitlement VALUES (1, 'active', 'yearly', NULL, NULL, '', 0)`);

  await app.dispatch(deleteAllData());

  expect(await driver.all('SELECT status FROM entitlement', [])).toEqual([['active']]);
});
