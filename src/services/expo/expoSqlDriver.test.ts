import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoSqlDriver } from './expoSqlDriver';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openDriver() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [['a', 1]] })),
    finalizeAsync: jest.fn(),
  };
  const database = { prepareAsync: async () => statement, execAsync: jest.fn() };
  (openDatabaseAsync as jest.Mock).mockResolvedValue(database);
  return { driver: await openExpoSqlDriver(), database, statement };
}

it('binds params and returns rows as arrays', async () => {
  const { driver, statement } = await openDriver();
  expect(await driver.all('SELECT ?, 1', ['a'])).toEqual([['a', 1]]);
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['a']);
});

it('finalizes a statement that fails', async () => {
  const { driver, statement } = await openDriver();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  await expect(driver.all('SELECT 1', [])).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalled();
});

it('finalizes one statement before it starts the next', async () => {
  const { driver, database, statement } = await openDriver();
  await Promise.all([driver.all('SELECT 1', []), driver.exec('VACUUM')]);
  expect(statement.finalizeAsync.mock.invocationCallOrder[0]).toBeLessThan(
    database.execAsync.mock.invocationCallOrder[0]!,
  );
});
