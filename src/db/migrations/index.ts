import { boardMigration } from './0001_board';
import { sharedItemsMigration } from './0002_sharedItems';
import { repeatAndSnoozeMigration } from './0003_repeatAndSnooze';

/** `PRAGMA user_version` is the count of applied entries. Append only; never edit a released one. */
export const MIGRATIONS: readonly string[] = [
  boardMigration,
  sharedItemsMigration,
  repeatAndSnoozeMigration,
];
