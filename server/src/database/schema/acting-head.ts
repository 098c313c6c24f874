import { date, index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { staff, units } from './staff.ts';

/** A colleague who decides a unit's queue on behalf of its head for a date range. */
export const actingHeads = pgTable(
  'acting_heads',
  {
    id: uuid().primaryKey().defaultRandom(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    /** The head who is represented. Their successor does not inherit the appointment. */
    headStaffId: uuid()
      .notNull()
      .references(() => staff.id),
    fromDate: date().notNull(),
    /** Inclusive. */
    toDate: date().notNull(),
  },
  (table) => [
    index('acting_heads_unit_index').on(table.unitId, table.toDate),
    index('acting_heads_staff_index').on(table.staffId, table.toDate),
    index('acting_heads_head_index').on(table.headStaffId, table.toDate),
  ],
);

export type NewActingHeadRow = typeof actingHeads.$inferInsert;
