import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { timestampWithZone } from '../columns.ts';
import { files } from './file.ts';
import { staff } from './staff.ts';

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id),
    fileId: uuid()
      .notNull()
      .references(() => files.id),
    /** Null for a document that belongs to no course. */
    course: text(),
    name: text().notNull(),
    uploadedAt: timestampWithZone().notNull(),
  },
  (table) => [
    index('documents_staff_index').on(table.staffId, table.course),
    // Serves the foreign key check when a file is purged.
    index('documents_file_index').on(table.fileId),
  ],
);

export type NewDocumentRow = typeof documents.$inferInsert;
