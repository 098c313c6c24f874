import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Executor } from './client.ts';

// SQL fragments for prepared statements.

/** What `definePreparedQuery` returns for a statement that selects `Row`. */
export type PreparedQuery<Row> = (executor: Executor) => {
  execute(placeholderValues: Record<string, unknown>): Promise<Row[]>;
};

interface PageQuery {
  /** An instant or a date, and an id. */
  cursor?: [Date | string, string];
  limit: number;
}

/**
 * Returns a placeholder per name, in the form that both `values` and `set` accept. Their values
 * bypass the columns' encoders, so a JSON array needs a plain `sql.placeholder`.
 */
export function createPlaceholders<Name extends string>(...names: Name[]): Record<Name, SQL> {
  const entries = names.map((name) => [name, sql`${sql.placeholder(name)}`]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}

/**
 * A placeholder in a subquery, which hides its value from the planner. When a known value promises
 * a cheaper plan, PostgreSQL rejects the cached one and plans every execution anew.
 */
export function selectPlaceholder(name: string, sqlType: 'uuid' | 'uuid[]'): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(sqlType)})`;
}

/** Matches the ids in the array placeholder `name`. */
export function matchAnyId(column: SQLWrapper, name: string): SQL {
  return sql`${column} = any(${selectPlaceholder(name, 'uuid[]')}::uuid[])`;
}

/** Matches every row when the placeholder `name` is null. `column` must be `not null`. */
export function matchOptionalValue(column: SQLWrapper, name: string): SQL {
  return sql`${column} = coalesce(${sql.placeholder(name)}, ${column})`;
}

/** Matches the rows after the cursor of `buildPageParameters`. */
export function matchAfterCursor(
  instant: SQLWrapper,
  id: SQLWrapper,
  direction: 'ascending' | 'descending',
): SQL {
  const { cursorInstant, cursorId } = createPlaceholders('cursorInstant', 'cursorId');
  // Without a cursor the instant is infinite and decides the comparison, so the id may be null.
  return direction === 'ascending'
    ? sql`(${instant}, ${id}) > (coalesce(${cursorInstant}::timestamptz, '-infinity'), ${cursorId})`
    : sql`(${instant}, ${id}) < (coalesce(${cursorInstant}::timestamptz, 'infinity'), ${cursorId})`;
}

/** Asks for one row more than `limit`, as `buildPage` expects. */
export function buildPageParameters({ cursor, limit }: PageQuery): Record<string, unknown> {
  const [cursorInstant, cursorId] = cursor ?? [null, null];
  return { cursorInstant, cursorId, limit: limit + 1 };
}
