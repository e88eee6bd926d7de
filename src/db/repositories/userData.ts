import { sql } from 'drizzle-orm';

import type { Session } from '../database';

/** Empties every table except `entitlement`, which mirrors a purchase. The caller holds a transaction. */
export async function deleteUserData(session: Session): Promise<void> {
  const tableRows = await session.values<[string]>(sql`
    SELECT name FROM sqlite_schema
    WHERE type = 'table' AND name != 'entitlement' AND name NOT GLOB 'sqlite_*'`);
  for (const [tableName] of tableRows) {
    await session.run(sql`DELETE FROM ${sql.identifier(tableName)}`);
  }
}

/**
 * Removes deleted content from the files. `secure_delete` has zeroed the freed pages in the
 * write-ahead log; the checkpoint copies them to the database file and truncates the log.
 */
export async function purgeDeletedData(session: Session): Promise<void> {
  await session.values(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
