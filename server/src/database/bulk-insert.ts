import { getTableColumns, is, type Placeholder, SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

function selectValue(key: string, column: PgColumn): SQL {
  if (column.default === undefined) return sql`${sql.identifier(key)}`;
  const defaultValue = is(column.default, SQL) ? column.default : sql.param(column.default, column);
  return sql`coalesce(${sql.identifier(key)}, ${defaultValue})`;
}

/**
 * The query for `insert(table).select()` that reads the rows from one JSON array, which is many
 * times faster to build than a parameter per value. An absent value takes its column's default.
 */
export function selectRowsFromJson(table: PgTable, json: Placeholder): SQL {
  const columns = Object.entries(getTableColumns(table));
  const values = columns.map(([key, column]) => selectValue(key, column));
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select ${sql.join(values, sql`, `)}
    from json_to_recordset(${json}) as new_rows (${sql.join(definitions, sql`, `)})`;
}
