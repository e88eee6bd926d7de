import { openDatabaseAsync } from 'expo-sqlite';
import PQueue from 'p-queue';

import type { SqlDriver, SqlValue } from '../sqlDriver';

const DATABASE_NAME = 'lanewise.db';

export async function openExpoSqlDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // A statement takes several native calls. Without the queue, two statements interleave, and an
  // unfinished SELECT makes VACUUM or a checkpoint fail.
  const statementQueue = new PQueue({ concurrency: 1 });

  async function readRows(sql: string, params: readonly SqlValue[]): Promise<unknown[][]> {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, unknown>>([...params]);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  }

  return {
    exec: (sql) => statementQueue.add(() => database.execAsync(sql)),
    async run(sql, params) {
      await statementQueue.add(() => database.runAsync(sql, [...params]));
    },
    all: (sql, params) => statementQueue.add(() => readRows(sql, params)),
    close: () => statementQueue.add(() => database.closeAsync()),
  };
}
