import { eq } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { teachingSessions } from '../../database/schema/teaching.ts';
import { collateAlphabetically } from '../../database/search.ts';

/** Every course on a staff member's timetable, in any semester. */
export async function listCourses(executor: Executor, staffId: string): Promise<string[]> {
  const rows = await executor
    .select({ course: teachingSessions.course })
    .from(teachingSessions)
    .where(eq(teachingSessions.staffId, staffId))
    .groupBy(teachingSessions.course)
    .orderBy(collateAlphabetically(teachingSessions.course));
  return rows.map(({ course }) => course);
}
