import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { staff } from './staff.ts';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    operation: text().notNull(),
    key: text().notNull(),
    entityId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.staffId, table.operation, table.key] })],
);
