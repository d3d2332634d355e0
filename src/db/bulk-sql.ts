import { getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './connection';

// Lists are bound as one JSON parameter: SQLite limits the parameter count, and on a phone every
// parameter crosses into native code separately.

const ROWS_PER_STATEMENT = 2_000;

/** `column in (values)`, for any number of values. */
export const isIn = (column: SQLWrapper, values: Iterable<string>) =>
  sql`${column} in (select value from json_each(${JSON.stringify([...values])}))`;

const joinNames = (columns: SQLiteColumn[]) =>
  sql.raw(columns.map(({ name }) => `"${name}"`).join(', '));

/**
 * Inserts `rows`, updating those whose `primaryKey` exists. The first row decides which columns are
 * written; other columns keep their stored value or default.
 */
export const upsertRows = async <Table extends SQLiteTable>(
  db: Database,
  table: Table,
  primaryKey: SQLiteColumn[],
  rows: readonly Table['$inferInsert'][],
) => {
  const [firstRow] = rows;
  if (!firstRow) return;

  const written = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([key]) => key in firstRow,
  );
  const columns = written.map(([, column]) => column);
  const values = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  const assignments = sql.raw(
    columns
      .filter((column) => !primaryKey.includes(column))
      .map(({ name }) => `"${name}" = excluded."${name}"`)
      .join(', '),
  );

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const tuples = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row: Record<string, unknown>) => written.map(([key]) => row[key]));
    // "where true" keeps SQLite from parsing "on conflict" as a join condition.
    await db.run(sql`
      insert into ${table} (${joinNames(columns)})
      select ${values} from json_each(${JSON.stringify(tuples)}) where true
      on conflict (${joinNames(primaryKey)}) do update set ${assignments}
    `);
  }
};
