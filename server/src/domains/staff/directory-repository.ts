import { and, eq, not, sql } from 'drizzle-orm';

import type { Person } from '../../core/person.ts';
import type { Executor } from '../../database/client.ts';
import { selectAvatarPath, selectPerson } from '../../database/person.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { staff, units } from '../../database/schema/staff.ts';
import { collateAlphabetically, matchSearchWords } from '../../database/search.ts';
import type { Colleague, DirectoryQuery, UnitName } from './directory-schemas.ts';

export interface StaffSummary {
  person: Person;
  unitId: string;
  unitName: string;
  active: boolean;
}

export function listColleagues(
  executor: Executor,
  { search, unitId, cursor, limit }: DirectoryQuery,
): Promise<Colleague[]> {
  const sortName = collateAlphabetically(staff.fullName);
  return executor
    .select({
      id: staff.id,
      fullName: staff.fullName,
      avatarPath: selectAvatarPath(staff),
      title: staff.title,
      email: staff.email,
      unitId: staff.unitId,
      unitName: units.name,
    })
    .from(staff)
    .innerJoin(units, eq(units.id, staff.unitId))
    .where(
      and(
        staff.active,
        unitId ? eq(staff.unitId, unitId) : undefined,
        matchSearchWords(sql`${staff.fullName} || ' ' || ${staff.email}`, search),
        cursor && sql`(${sortName}, ${staff.id}) > ${cursor}`,
      ),
    )
    .orderBy(sortName, staff.id)
    .limit(limit + 1);
}

export function listUnitNames(executor: Executor): Promise<UnitName[]> {
  return executor
    .select({ id: units.id, name: units.name })
    .from(units)
    .where(not(units.archived))
    .orderBy(collateAlphabetically(units.name));
}

const prepareAvatarQuery = definePreparedQuery((executor) =>
  executor
    .select({ avatarFileId: staff.avatarFileId })
    .from(staff)
    .where(eq(staff.id, sql.placeholder('staffId')))
    .prepare('find_avatar_file_id'),
);

export async function findAvatarFileId(
  executor: Executor,
  staffId: string,
): Promise<string | null> {
  const [row] = await prepareAvatarQuery(executor).execute({ staffId });
  return row?.avatarFileId ?? null;
}

const prepareUnitNameQuery = definePreparedQuery((executor) =>
  executor
    .select({ name: units.name })
    .from(units)
    .where(eq(units.id, sql.placeholder('id')))
    .prepare('find_unit_name'),
);

export async function findUnitName(executor: Executor, id: string): Promise<string | undefined> {
  const [unit] = await prepareUnitNameQuery(executor).execute({ id });
  return unit?.name;
}

const prepareSummaryQuery = definePreparedQuery((executor) =>
  executor
    .select({
      person: selectPerson(staff),
      unitId: staff.unitId,
      unitName: units.name,
      active: staff.active,
    })
    .from(staff)
    .innerJoin(units, eq(units.id, staff.unitId))
    .where(eq(staff.id, sql.placeholder('id')))
    .prepare('find_staff_summary'),
);

export async function findStaffSummary(
  executor: Executor,
  id: string,
): Promise<StaffSummary | undefined> {
  const [member] = await prepareSummaryQuery(executor).execute({ id });
  return member;
}
