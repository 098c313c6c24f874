import DataLoader from 'dataloader';
import { type SQL, sql } from 'drizzle-orm';

import type { Executor } from './client.ts';
import { definePreparedQuery } from './queries.ts';

/** Spreads a burst over several connections, so PostgreSQL works while Node does. */
const MAX_BATCH_SIZE = 25;

interface ValuesBySqlType {
  uuid: string;
  'uuid[]': string[];
  text: string;
  date: string;
  timestamptz: Date;
  'timestamptz[]': Date[];
  integer: number;
  bigint: number;
}

type SqlTypes = Record<string, keyof ValuesBySqlType>;
type Values<Types extends SqlTypes> = { [Name in keyof Types]: ValuesBySqlType[Types[Name]] };

/**
 * Groups the calls that one turn of the event loop makes on one executor. A round trip costs more
 * than most statements, so a burst of requests becomes cheaper per request. Nothing is cached: a
 * batch starts after each of its calls.
 *
 * `runBatch` returns one result per call, in order. An error fails every call of the batch, so a
 * call must hold only validated values.
 */
export function defineBatch<Call, Result>(
  runBatch: (executor: Executor, calls: readonly Call[]) => Promise<Result[]>,
): (executor: Executor, call: Call) => Promise<Result> {
  const getLoader = definePreparedQuery(
    (executor) =>
      new DataLoader<Call, Result>((calls) => runBatch(executor, calls), {
        cache: false,
        maxBatchSize: MAX_BATCH_SIZE,
        batchScheduleFn: setImmediate,
      }),
  );
  return (executor, call) => getLoader(executor).load(call);
}

/** A read whose batch is one prepared statement, which evaluates `selectResult` for each call. */
export function defineBatchedQuery<const Types extends SqlTypes, Result>(
  statementName: string,
  parameterTypes: Types,
  selectResult: (parameters: Record<keyof Types, SQL>) => SQL<Result>,
): (executor: Executor, values: Values<Types>) => Promise<Result> {
  const entries = Object.entries(parameterTypes);
  const definitions = entries.map(([name, type]) => sql`${sql.identifier(name)} ${sql.raw(type)}`);
  const parameters = Object.fromEntries(
    entries.map(([name]) => [name, sql`batch.${sql.identifier(name)}`]),
  ) as Record<keyof Types, SQL>;
  const batch = sql`rows from (
    json_to_recordset(${sql.placeholder('calls')}) as (${sql.join(definitions, sql`, `)})
  ) with ordinality as batch`;

  const prepareQuery = definePreparedQuery((executor) =>
    executor
      // The outer `sql` keeps Drizzle from removing the table names from the expression's columns.
      .select({ result: sql<Result>`${selectResult(parameters)}` })
      .from(batch)
      .orderBy(sql`batch.ordinality`)
      .prepare(statementName),
  );
  return defineBatch(async (executor, calls) => {
    const rows = await prepareQuery(executor).execute({ calls: JSON.stringify(calls) });
    return rows.map(({ result }) => result);
  });
}
