import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampWithZone } from '../columns.ts';
import { staff } from './staff.ts';

export const files = pgTable(
  'files',
  {
    /** Also the key of the content in the file store. */
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => staff.id),
    name: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    /** The number of parent records that the file is attached to. */
    referenceCount: integer().notNull().default(0),
    uploadedAt: timestampWithZone().notNull(),
  },
  (table) => [
    index('files_unreferenced_index')
      .on(table.uploadedAt)
      .where(sql`${table.referenceCount} = 0`),
  ],
);

export type FileRow = typeof files.$inferSelect;
export type NewFileRow = typeof files.$inferInsert;
