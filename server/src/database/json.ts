import {
  type AnyColumn,
  Column,
  type GetColumnData,
  is,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { PgTimestamp } from 'drizzle-orm/pg-core';

// Rows as one JSON value. Node parses that several times faster than pg and Drizzle decode the
// same rows column by column, and one statement can return several sets of rows.

type Fields = Record<string, AnyColumn | SQL>;

type SelectedRow<Selection extends Fields> = {
  [Key in keyof Selection]: Selection[Key] extends Column
    ? GetColumnData<Selection[Key]>
    : Selection[Key] extends SQL<infer Value>
      ? Value
      : never;
};

/** A selection that gives `Row`. */
export type FieldsOf<Row> = Record<keyof Row, AnyColumn | SQL>;

type JsonValue<Value> = Value extends Date ? string : Value;

/** `Row` with each Date as ISO 8601 text. */
export type JsonRow<Row> = { [Key in keyof Row]: JsonValue<Row[Key]> };

/** Gives instants the format of `Date.toISOString`, and clock times that of `clockTime`. */
function formatField(field: AnyColumn | SQL): SQLWrapper {
  if (is(field, PgTimestamp)) {
    return sql`to_char(${field} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  return is(field, Column) && field.getSQLType() === 'time' ? sql`left(${field}::text, 5)` : field;
}

function buildRowQuery(fields: Fields, clauses: SQL | undefined): SQL {
  const columns = Object.entries(fields).map(
    ([key, field]) => sql`${formatField(field)} as ${sql.identifier(key)}`,
  );
  return sql`select to_json(json_row) from (select ${sql.join(columns, sql`, `)} ${clauses}) as json_row`;
}

/**
 * For `clauses` that always give one row, as an aggregate does. Without them, `fields` refer to
 * the tables of the enclosing query.
 */
export function selectJsonObject<Selection extends Fields>(
  fields: Selection,
  clauses?: SQL,
): SQL<JsonRow<SelectedRow<Selection>>> {
  return sql`(${buildRowQuery(fields, clauses)})`;
}

/** The first row of `select fields clauses`, or null when there is none. */
export function selectJsonRow<Selection extends Fields>(
  fields: Selection,
  clauses: SQL,
): SQL<JsonRow<SelectedRow<Selection>> | null> {
  return sql`(${buildRowQuery(fields, clauses)} limit 1)`;
}

/** The rows of `select fields clauses`, in order. */
export function selectJsonRows<Selection extends Fields>(
  fields: Selection,
  clauses: SQL,
): SQL<JsonRow<SelectedRow<Selection>>[]> {
  return sql`to_json(array(${buildRowQuery(fields, clauses)}))`;
}

/** Like `selectJsonRows`, but each row stays JSON text. It cannot be a field of another row. */
export function selectSerializedRows(fields: Fields, clauses: SQL): SQL<string[]> {
  // JSON escapes every line break within a row.
  return sql`array_to_string(array(${buildRowQuery(fields, clauses)}), chr(10))`.mapWith(
    (lines: string) => (lines === '' ? [] : lines.split('\n')),
  );
}

/** The number of rows of `select clauses`. */
export function selectRowCount(clauses: SQL): SQL<number> {
  return sql`(select count(*)::integer ${clauses})`;
}
