// Rows cross the driver as JSON: one parameter or cell costs far less than one per column, both in
// the query builder and on the phone's native bridge.
import { type Column, getTableColumns, getTableName, type SQL, sql, type Table } from 'drizzle-orm';

import type { Session } from './database';

/** Bounds the size of one JSON parameter. */
const ROWS_PER_STATEMENT = 1_000;

/** Inserts `rows`. With `shouldUpsert`, a row whose `id` exists is updated in place. */
export async function insertRows<RowTable extends Table>(
  session: Session,
  table: RowTable,
  rows: readonly RowTable['$inferSelect'][],
  { shouldUpsert = false } = {},
): Promise<void> {
  if (rows.length === 0) return;

  const columns = Object.entries<Column>(getTableColumns(table));
  const fields = columns.map(([field]) => field);
  const names = columns.map(([, column]) => column.name);
  const values = fields.map((field) => `value ->> '${field}'`);
  const assignments = names
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);

  const insert = sql.raw(`INSERT INTO ${getTableName(table)} (${names}) SELECT ${values}`);
  // SQLite's parser needs a WHERE clause between SELECT and ON CONFLICT.
  const upsert = sql.raw(
    shouldUpsert ? `WHERE TRUE ON CONFLICT (id) DO UPDATE SET ${assignments}` : '',
  );

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT), fields);
    await session.run(sql`${insert} FROM json_each(${json}) ${upsert}`);
  }
}

interface RowCodec<Row> {
  /** An SQL expression for a row as a JSON array. Keys would double the text to write and parse. */
  expression: string;
  decodeRow(values: readonly unknown[]): Row;
}

export function createRowCodec<RowTable extends Table>(
  table: RowTable,
): RowCodec<RowTable['$inferSelect']> {
  const columns = Object.entries<Column>(getTableColumns(table));
  const names = columns.map(([, { name }]) => `${getTableName(table)}.${name}`);
  const fields = columns.map(([key, { dataType }]) => ({ key, isBoolean: dataType === 'boolean' }));
  // Copying a template gives every row the same shape, which is faster than adding keys one by one.
  const emptyRow = Object.fromEntries(fields.map(({ key }) => [key, null]));
  return {
    expression: `json_array(${names})`,
    decodeRow(values) {
      const row: Record<string, unknown> = { ...emptyRow };
      fields.forEach(({ key, isBoolean }, index) => {
        row[key] = isBoolean ? values[index] === 1 : values[index];
      });
      return row;
    },
  };
}

/** Returns `column IN (values)` with a single parameter, so `values` can have any length. */
export function isIn(column: Column, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
