import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { campuses, type CampusRow, unitCampuses } from '../../database/schema/campus.ts';
import { units } from '../../database/schema/staff.ts';
import { collateAlphabetically } from '../../database/search.ts';
import type { AdditionalCampus } from './campus-schemas.ts';

export function listCampuses(executor: Executor, id?: string): Promise<AdditionalCampus[]> {
  return executor
    .select({
      ...getTableColumns(campuses),
      units: sql<AdditionalCampus['units']>`coalesce(
        json_agg(json_build_object('id', ${units.id}, 'name', ${units.name})
          order by ${collateAlphabetically(units.name)}) filter (where ${units.id} is not null),
        '[]')`,
    })
    .from(campuses)
    .leftJoin(unitCampuses, eq(unitCampuses.campusId, campuses.id))
    .leftJoin(units, eq(units.id, unitCampuses.unitId))
    .where(id ? eq(campuses.id, id) : undefined)
    .groupBy(campuses.id)
    .orderBy(collateAlphabetically(campuses.name));
}

export function countCampuses(executor: Executor, ids: string[]): Promise<number> {
  return executor.$count(campuses, inArray(campuses.id, ids));
}

export async function upsertCampus(
  transaction: Executor,
  { id, name, lat, lng, radiusM }: CampusRow,
): Promise<void> {
  const values = { id, name, lat, lng, radiusM };
  await transaction
    .insert(campuses)
    .values(values)
    .onConflictDoUpdate({ target: campuses.id, set: values });
}

export async function deleteCampus(transaction: Executor, id: string): Promise<void> {
  await transaction.delete(unitCampuses).where(eq(unitCampuses.campusId, id));
  await transaction.delete(campuses).where(eq(campuses.id, id));
}

export async function replaceUnitCampuses(
  transaction: Executor,
  unitId: string,
  campusIds: string[],
): Promise<void> {
  await transaction.delete(unitCampuses).where(eq(unitCampuses.unitId, unitId));
  if (campusIds.length === 0) return;
  await transaction
    .insert(unitCampuses)
    .values(campusIds.map((campusId) => ({ unitId, campusId })));
}
