import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import PQueue from 'p-queue';

import type { SqlDriver } from '@/services/sqlDriver';

import { migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './transaction';

/** What a repository function queries through. Valid only inside the operation that received it. */
export type Session = Omit<SqliteRemoteDatabase, 'transaction' | 'batch'>;

type Transact = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/**
 * One connection behind one queue. Reads wait in the queue too, so they never see uncommitted rows.
 * An operation must not call `Database` again: it would wait for itself.
 */
export interface Database {
  /** Runs `operation` alone. It wraps its writes in `transact`. */
  runExclusive<Result>(
    operation: (session: Session, transact: Transact) => Promise<Result>,
  ): Promise<Result>;
  /** Runs `operation` alone, in one transaction. */
  write<Result>(operation: (session: Session) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Configures and migrates the connection. On failure it closes `driver` and changes no data. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  try {
    await driver.exec('PRAGMA journal_mode = WAL');
    await driver.exec('PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');
    await migrateDatabase(driver, MIGRATIONS);
    await driver.exec('PRAGMA foreign_keys = ON');
  } catch (error) {
    await driver.close();
    throw error;
  }

  const session = drizzle(async (query, params, method) => {
    if (method === 'run') {
      await driver.run(query, params);
      return { rows: [] };
    }
    const rows = await driver.all(query, params);
    // For `get`, sqlite-proxy expects the row itself, and undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const transact: Transact = (operation) => runTransaction(driver, operation);
  const queue = new PQueue({ concurrency: 1 });

  return {
    runExclusive: (operation) => queue.add(() => operation(session, transact)),
    write: (operation) => queue.add(() => transact(() => operation(session))),
    close: () => queue.add(() => driver.close()),
  };
}
