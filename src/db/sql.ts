import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** SQLite allows 32,766 parameters per statement; the widest table has 18 columns. */
const ROWS_PER_STATEMENT = 500;

/** Calls `insert` for successive chunks of `rows`, and not at all when `rows` is empty. */
export async function insertInChunks<Row>(
  rows: readonly Row[],
  insert: (chunk: Row[]) => PromiseLike<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await insert(rows.slice(start, start + ROWS_PER_STATEMENT));
  }
}

/** Returns `column IN (values)` with a single parameter, so `values` can have any length. */
export function isIn(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
