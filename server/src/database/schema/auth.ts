import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampWithZone } from '../columns.ts';
import { staff } from './staff.ts';

export const credentials = pgTable('credentials', {
  staffId: uuid()
    .primaryKey()
    .references(() => staff.id),
  passwordHash: text().notNull(),
});

/** One row per signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    refreshTokenHash: text().notNull().unique('sessions_refresh_token_unique'),
    expiresAt: timestampWithZone().notNull(),
  },
  (table) => [index('sessions_staff_index').on(table.staffId)],
);

export const passwordTokens = pgTable(
  'password_tokens',
  {
    tokenHash: text().primaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    expiresAt: timestampWithZone().notNull(),
  },
  (table) => [index('password_tokens_staff_index').on(table.staffId)],
);

export const attemptCounters = pgTable('attempt_counters', {
  key: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: timestampWithZone().notNull(),
});
