import type { SqlDriver } from '@/services/sqlDriver';

/** Runs `operation` in a transaction: commits if it resolves, rolls back and rethrows otherwise. */
export async function runTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back. ROLLBACK then fails and must not hide `error`.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
