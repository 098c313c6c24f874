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
  // Serializing a Date costs more than the rest of a call, so an instant goes as epoch seconds.
  const entries = Object.entries(parameterTypes);
  const definitions = entries.map(([name, type]) =>
    sql.raw(`"${name}" ${type === 'timestamptz' ? 'float8' : type}`),
  );
  const parameters = Object.fromEntries(
    entries.map(([name, type]) => {
      const value = sql`batch.${sql.identifier(name)}`;
      return [name, type === 'timestamptz' ? sql`to_timestamp(${value})` : value];
    }),
  ) as Record<keyof Types, SQL>;
  const encodeCall = (call: Record<string, unknown>): object =>
    Object.fromEntries(
      entries.map(([name]) => [
        name,
        call[name] instanceof Date ? call[name].getTime() / 1000 : call[name],
      ]),
    );
  const batch = sql`rows from (
    json_to_recordset(${sql.placeholder('calls')}) as (${sql.join(definitions, sql`, `)})
  ) with ordinality as batch`;

  const prepareQuery = definePreparedQuery((executor) =>
    executor
      .select({ result: selectResult(parameters) })
      .from(batch)
      // Drizzle qualifies the expression's columns with their tables only in a select with a join.
      .crossJoin(sql`(select) as single_row`)
      .orderBy(sql`batch.ordinality`)
      .prepare(statementName),
  );
  return defineBatch(async (executor, calls) => {
    const rows = await prepareQuery(executor).execute({
      calls: JSON.stringify(calls.map(encodeCall)),
    });
    return rows.map(({ result }) => result);
  });
}
