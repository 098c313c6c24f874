import { and, eq, sql } from 'drizzle-orm';

import type { DateRange } from '../../core/dates.ts';
import type { Person } from '../../core/person.ts';
import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
import { staff, units } from '../../database/schema/staff.ts';
import { collateAlphabetically } from '../../database/search.ts';
import type { ApprovedLeave } from './day-requirement.ts';
import { selectApprovedLeaves } from './request-repository.ts';

/** Lists the unit's active members by name, each with their approved leave in the range. */
export function listMemberLeaves(
  executor: Executor,
  unitId: string,
  { from, to }: DateRange,
): Promise<{ person: Person; leaves: ApprovedLeave[] }[]> {
  return executor
    .select({ person: selectPerson(staff), leaves: selectApprovedLeaves(sql`${from}`, sql`${to}`) })
    .from(units)
    .innerJoin(staff, and(eq(staff.unitId, units.id), staff.active))
    .where(eq(units.id, unitId))
    .orderBy(collateAlphabetically(staff.fullName), staff.id);
}
