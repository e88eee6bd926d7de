import { getTableConfig } from 'drizzle-orm/sqlite-core';

import { openNodeSqlDriver } from '../../test/nodeSqlDriver';
import { migrateDatabase, NewerDatabaseError } from './migrate';
import { MIGRATIONS } from './migrations';
import * as schema from './schema';

const REBUILD_TASKS = `
  CREATE TABLE rebuilt_tasks (id TEXT PRIMARY KEY, title TEXT);
  INSERT INTO rebuilt_tasks SELECT id, title FROM tasks;
  DROP TABLE tasks;
  ALTER TABLE rebuilt_tasks RENAME TO tasks;`;

async function openWithTask(migrations = MIGRATIONS) {
  const driver = openNodeSqlDriver();
  await migrateDatabase(driver, migrations);
  await driver.exec(`
    PRAGMA foreign_keys = ON;
    INSERT INTO tasks (id, title, status, priority, sort_index, created_at, updated_at, source, description, notes)
      VALUES ('a', 'Report', 'todo', 'low', 0, '2027-01-01', '2027-01-01', 'manual', '', '');
    INSERT INTO subtasks VALUES ('a', 's', 'Outline', 0, 0);`);
  return driver;
}

it.each(Object.entries(schema))('creates the columns that %s declares', async (_name, table) => {
  const driver = await openWithTask();
  const { name, columns } = getTableConfig(table);

  const rows = await driver.all('SELECT name FROM pragma_table_info(?)', [name]);

  expect(rows.flat().sort()).toEqual(columns.map((column) => column.name).sort());
});

it('adds the repeat and snooze columns to existing tasks', async () => {
  const driver = await openWithTask(MIGRATIONS.slice(0, 1));

  await migrateDatabase(driver, MIGRATIONS);

  expect(
    await driver.all('SELECT title, repeat_frequency, has_successor, snoozed_until FROM tasks', []),
  ).toEqual([['Report', null, 0, null]]);
});

it('keeps subtasks when a migration rebuilds the task table', async () => {
  const driver = await openWithTask();

  await migrateDatabase(driver, [...MIGRATIONS, REBUILD_TASKS]);

  expect(await driver.all('SELECT title FROM subtasks', [])).toEqual([['Outline']]);
});

it.each([
  ['has invalid SQL', 'DELETE FROM subtasks; SELECT * FROM missing_table'],
  ['leaves an orphan', 'DELETE FROM tasks'],
])('keeps the old version and data when a migration %s', async (_description, migration) => {
  const driver = await openWithTask();

  await expect(migrateDatabase(driver, [...MIGRATIONS, migration])).rejects.toThrow();

  expect(await driver.all('PRAGMA user_version', [])).toEqual([[MIGRATIONS.length]]);
  expect(
    await driver.all('SELECT count(*) FROM tasks JOIN subtasks ON task_id = tasks.id', []),
  ).toEqual([[1]]);
});

it('rejects a database from a newer release', async () => {
  const driver = await openWithTask();

  await expect(migrateDatabase(driver, MIGRATIONS.slice(0, -1))).rejects.toThrow(
    NewerDatabaseError,
  );
});
