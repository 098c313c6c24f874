import type { Database } from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/core/services';

/** Real SQLite for the browser and for Jest. `onWrite` runs after every write. */
export function wrapSqlJsDatabase(database: Database, onWrite?: () => void): SqlDatabase {
  function runStatements(statements: string, parameters?: SqlValue[]): Promise<void> {
    database.run(statements, parameters);
    onWrite?.();
    return Promise.resolve();
  }

  return {
    execAsync: runStatements,
    runAsync: runStatements,
    getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return Promise.resolve(rows);
    },
  };
}
