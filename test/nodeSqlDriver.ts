import { DatabaseSync, type StatementSync } from 'node:sqlite';

import type { SqlDriver } from '@/services/sqlDriver';

/** Opens real SQLite in Node. Foreign keys start off, as they do on the phone. */
export function openNodeSqlDriver(path = ':memory:'): SqlDriver {
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });

  function prepareStatement(sql: string): StatementSync {
    const statement = database.prepare(sql);
    statement.setReturnArrays(true);
    return statement;
  }

  return {
    async exec(sql) {
      database.exec(sql);
    },
    async run(sql, params) {
      prepareStatement(sql).run(...params);
    },
    async all(sql, params) {
      return prepareStatement(sql).all(...params) as unknown as unknown[][];
    },
    async close() {
      database.close();
    },
  };
}
