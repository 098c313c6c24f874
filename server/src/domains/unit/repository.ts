import { and, eq, getTableColumns, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Executor } from '../../database/client.ts';
import { selectOptionalPerson } from '../../database/person.ts';
import { type PreparedQuery } from '../../database/placeholders.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { campuses, unitCampuses } from '../../database/schema/campus.ts';
import { type NewUnitRow, staff, units } from '../../database/schema/staff.ts';
import { collateAlphabetically } from '../../database/search.ts';
import type { Unit } from './schemas.ts';

const heads = alias(staff, 'heads');

const allowedCampuses = sql<Unit['campuses']>`(
  select coalesce(json_agg(json_build_object('id', ${campuses.id}, 'name', ${campuses.name})
    order by ${collateAlphabetically(campuses.name)}), '[]')
  from ${unitCampuses} join ${campuses} on ${eq(campuses.id, unitCampuses.campusId)}
  where ${eq(unitCampuses.unitId, units.id)})`;

function defineUnitsQuery(name: string, condition?: SQL): PreparedQuery<Unit> {
  return definePreparedQuery((executor) =>
    executor
      .select({
        ...getTableColumns(units),
        campuses: allowedCampuses,
        head: selectOptionalPerson(heads),
        activeStaffCount: executor.$count(staff, and(eq(staff.unitId, units.id), staff.active)),
      })
      .from(units)
      .leftJoin(heads, eq(heads.id, units.headStaffId))
      .where(condition)
      .orderBy(units.archived, collateAlphabetically(units.name))
      .prepare(name),
  );
}

const prepareListQuery = defineUnitsQuery('list_units');
const prepareSingleQuery = defineUnitsQuery('find_unit', eq(units.id, sql.placeholder('id')));

export function listUnits(executor: Executor): Promise<Unit[]> {
  return prepareListQuery(executor).execute({});
}

export async function findUnit(executor: Executor, id: string): Promise<Unit | undefined> {
  const [unit] = await prepareSingleQuery(executor).execute({ id });
  return unit;
}

export async function isNameInUse(
  executor: Executor,
  name: string,
  excludedId: string,
): Promise<boolean> {
  const condition = and(
    sql`lower(${collateAlphabetically(units.name)}) = ${name.toLowerCase()}`,
    ne(units.id, excludedId),
  );
  return (await executor.$count(units, condition)) > 0;
}

export async function insertUnit(transaction: Executor, values: NewUnitRow): Promise<void> {
  await transaction.insert(units).values(values);
}

export async function updateUnit(
  transaction: Executor,
  id: string,
  values: Partial<NewUnitRow>,
): Promise<void> {
  // Setting `id` keeps the statement valid when `values` is empty.
  await transaction
    .update(units)
    .set({ ...values, id })
    .where(eq(units.id, id));
}
