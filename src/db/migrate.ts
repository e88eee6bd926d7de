import type { SqlDriver } from '@/services/sqlDriver';

import { runTransaction } from './transaction';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version=${storedVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies the pending `migrations` in one transaction, so a failure keeps the old version. */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations: readonly string[],
): Promise<void> {
  const [versionRow] = await driver.all('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) return;

  // With foreign keys on, dropping a table to rebuild it would cascade to its children.
  // SQLite ignores this pragma inside a transaction.
  await driver.exec('PRAGMA foreign_keys = OFF');
  await runTransaction(driver, async () => {
    for (const migration of migrations.slice(storedVersion)) await driver.exec(migration);
    const violations = await driver.all('PRAGMA foreign_key_check', []);
    if (violations.length > 0) {
      throw new Error(`Migration left ${violations.length} foreign key violations`);
    }
    await driver.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
