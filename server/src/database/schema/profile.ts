import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { timestampWithZone } from '../columns.ts';
import { staff, type StaffRow } from './staff.ts';

/** The columns of their own record that staff may propose to change. */
export type ProfileValues = Pick<
  StaffRow,
  'fullName' | 'phone' | 'title' | 'degree' | 'dateOfBirth' | 'address'
>;

export const profileChangeStatusEnum = pgEnum('profile_change_status', [
  'pending',
  'verified',
  'rejected',
  'withdrawn',
]);

export const profileChanges = pgTable(
  'profile_changes',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders changes, also those with the same `createdAt`. */
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    fields: jsonb().$type<Partial<ProfileValues>>().notNull(),
    status: profileChangeStatusEnum().notNull().default('pending'),
    verifierId: uuid().references(() => staff.id),
    comment: text(),
    createdAt: timestampWithZone().notNull(),
    decidedAt: timestampWithZone(),
  },
  (table) => [
    index('profile_changes_staff_index').on(table.staffId, table.sequenceNumber),
    uniqueIndex('profile_changes_pending_unique')
      .on(table.staffId)
      .where(sql`${table.status} = 'pending'`),
    index('profile_changes_queue_index')
      .on(table.sequenceNumber)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export type ProfileChangeRow = typeof profileChanges.$inferSelect;
export type NewProfileChangeRow = typeof profileChanges.$inferInsert;
