import { desc, eq } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { type SemesterRow, semesters } from '../../database/schema/teaching.ts';

/** Sorted by start date, latest first. */
export function listSemesters(executor: Executor): Promise<SemesterRow[]> {
  return executor.select().from(semesters).orderBy(desc(semesters.start), semesters.name);
}

export async function findSemester(
  executor: Executor,
  id: string,
): Promise<SemesterRow | undefined> {
  const [semester] = await executor.select().from(semesters).where(eq(semesters.id, id));
  return semester;
}

/** Every write to a semester or its sessions takes this lock, which serializes them. */
export async function lockSemester(
  transaction: Executor,
  id: string,
): Promise<SemesterRow | undefined> {
  const [semester] = await transaction
    .select()
    .from(semesters)
    .where(eq(semesters.id, id))
    .for('no key update');
  return semester;
}
