import DataLoader from 'dataloader';
import { type SQL, sql } from 'drizzle-orm';

import type { Executor } from './client.ts';
import { definePreparedQuery } from './queries.ts';

/** Spreads a burst over several connections, so PostgreSQL works while Node does. */
const MAX_BATCH_SIZE = 16;

interface ValuesBySqlType {
  uuid: string;
  'uuid[]': string[];
  text: string;
  date: string;
  timestamptz: Date;
  'timestamptz[]': Date[];
  integer: number;
}

type SqlTypes = Record<string, keyof ValuesBySqlType>;
type Values<Types extends SqlTypes> = { [Name in keyof Types]: ValuesBySqlType[Types[Name]] };

/**
 * Defines a read whose calls in one turn of the event loop share one prepared statement. A round
 * trip costs more than most reads, so a burst of requests becomes cheaper per request. Nothing is
 * cached: the statement starts after each of its calls.
 *
 * `selectResult` builds one expression from the parameters. A value that PostgreSQL refuses fails
 * the whole batch, so every value must have been validated.
 */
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

  const getLoader = definePreparedQuery((executor) => {
    const query = executor
      // The outer `sql` keeps Drizzle from removing the table names from the expression's columns.
      .select({ result: sql<Result>`${selectResult(parameters)}` })
      .from(batch)
      .orderBy(sql`batch.ordinality`)
      .prepare(statementName);
    return new DataLoader<Values<Types>, Result>(
      async (calls) => {
        const rows = await query.execute({ calls: JSON.stringify(calls) });
        return rows.map(({ result }) => result);
      },
      { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
    );
  });
  return (executor, values) => getLoader(executor).load(values);
}
