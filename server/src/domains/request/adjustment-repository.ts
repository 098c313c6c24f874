import { and, desc, eq, sql } from 'drizzle-orm';

import type { Language } from '../../core/language.ts';
import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
import {
  leaveAdjustments,
  type NewLeaveAdjustmentRow,
} from '../../database/schema/leave-adjustment.ts';
import { leaveTypes } from '../../database/schema/request.ts';
import { staff } from '../../database/schema/staff.ts';
import type { LeaveAdjustment } from './adjustment-schemas.ts';

export function listAdjustments(
  executor: Executor,
  staffId: string,
  year: number,
  language: Language,
): Promise<LeaveAdjustment[]> {
  const { id, days, reason, createdAt } = leaveAdjustments;
  return executor
    .select({
      id,
      days,
      reason,
      createdAt,
      leaveTypeName: sql<string>`${leaveTypes.names} ->> ${language}`,
      author: selectPerson(staff),
    })
    .from(leaveAdjustments)
    .innerJoin(leaveTypes, eq(leaveTypes.id, leaveAdjustments.leaveTypeId))
    .innerJoin(staff, eq(staff.id, leaveAdjustments.authorId))
    .where(and(eq(leaveAdjustments.staffId, staffId), eq(leaveAdjustments.year, year)))
    .orderBy(desc(createdAt), id);
}

export async function insertAdjustment(
  executor: Executor,
  row: NewLeaveAdjustmentRow,
): Promise<void> {
  await executor.insert(leaveAdjustments).values(row);
}
