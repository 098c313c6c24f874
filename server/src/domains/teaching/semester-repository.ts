import { desc, eq, max, min, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import {
  type NewSemesterRow,
  type SemesterRow,
  semesters,
  teachingSessions,
} from '../../database/schema/teaching.ts';

const prepareSemestersQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(semesters)
    .orderBy(desc(semesters.start), semesters.name)
    .prepare('list_semesters'),
);

/** Sorted by start date, latest first. */
export function listSemesters(executor: Executor): Promise<SemesterRow[]> {
  return prepareSemestersQuery(executor).execute();
}

const prepareSemesterQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(semesters)
    .where(eq(semesters.id, sql.placeholder('id')))
    .prepare('find_semester'),
);

export async function findSemester(
  executor: Executor,
  id: string,
): Promise<SemesterRow | undefined> {
  const [semester] = await prepareSemesterQuery(executor).execute({ id });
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

export async function upsertSemester(
  executor: Executor,
  values: NewSemesterRow,
): Promise<SemesterRow> {
  return getSingleRow(
    await executor
      .insert(semesters)
      .values(values)
      .onConflictDoUpdate({ target: semesters.id, set: values })
      .returning(),
  );
}

export async function deleteSemester(executor: Executor, id: string): Promise<void> {
  await executor.delete(semesters).where(eq(semesters.id, id));
}

/** The starts of a semester's first and last sessions; undefined when it has none. */
export async function findSessionSpan(
  executor: Executor,
  semesterId: string,
): Promise<{ first: Date; last: Date } | undefined> {
  const { first, last } = getSingleRow(
    await executor
      .select({ first: min(teachingSessions.startsAt), last: max(teachingSessions.startsAt) })
      .from(teachingSessions)
      .where(eq(teachingSessions.semesterId, semesterId)),
  );
  return first && last ? { first, last } : undefined;
}
