import { doublePrecision, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { units } from './staff.ts';

/** Named sites where units may check in, besides each unit's own campus point. */
export const campuses = pgTable('campuses', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull().unique(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  radiusM: integer().notNull(),
});

export const unitCampuses = pgTable(
  'unit_campuses',
  {
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    campusId: uuid()
      .notNull()
      .references(() => campuses.id),
  },
  (table) => [primaryKey({ columns: [table.unitId, table.campusId] })],
);

export type CampusRow = typeof campuses.$inferSelect;
