export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Foreign keys are off until the caller turns them on. */
export interface SqlDriver {
  /** Runs one or more statements that take no parameters. */
  exec(sql: string): Promise<void>;
  run(sql: string, params: readonly SqlValue[]): Promise<void>;
  /** Returns each row as an array of values in column order, as drizzle-orm/sqlite-proxy expects. */
  all(sql: string, params: readonly SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}
