import { doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampWithZone } from '../columns.ts';
import { leaveTypes } from './request.ts';
import { staff } from './staff.ts';

/** HR's changes to one person's allowance. Rows are immutable; an opposite row reverses one. */
export const leaveAdjustments = pgTable(
  'leave_adjustments',
  {
    id: uuid().primaryKey().defaultRandom(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    leaveTypeId: uuid()
      .notNull()
      .references(() => leaveTypes.id),
    year: integer().notNull(),
    /** Negative for a deduction. */
    days: doublePrecision().notNull(),
    reason: text().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => staff.id),
    createdAt: timestampWithZone().notNull(),
  },
  (table) => [index('leave_adjustments_staff_index').on(table.staffId, table.year)],
);

export type NewLeaveAdjustmentRow = typeof leaveAdjustments.$inferInsert;
