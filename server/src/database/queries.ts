import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

import type { Executor } from './client.ts';

/** Keeps a multi-row insert under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

/** Memoizes a prepared statement per executor, so Drizzle builds its SQL once. */
export function definePreparedQuery<Query>(
  prepareQuery: (executor: Executor) => Query,
): (executor: Executor) => Query {
  const queries = new WeakMap<Executor, Query>();
  return (executor) => {
    const query = queries.get(executor) ?? prepareQuery(executor);
    queries.set(executor, query);
    return query;
  };
}

/** Unwraps the result of a statement that always returns one row. */
export function getSingleRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected 1 row; the statement returned 0');
  return row;
}

export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    batches.push(rows.slice(index, index + INSERT_BATCH_SIZE));
  }
  return batches;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof DatabaseError &&
    error.cause.constraint === constraintName
  );
}
