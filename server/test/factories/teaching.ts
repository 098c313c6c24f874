import { randomUUID } from 'node:crypto';

import { addMilliseconds, HOUR_MS } from '../../src/core/dates.ts';
import type { Executor } from '../../src/database/client.ts';
import { getSingleRow } from '../../src/database/queries.ts';
import {
  type NewSemesterRow,
  type NewTeachingSessionRow,
  type SemesterRow,
  semesters,
  type TeachingSessionRow,
  teachingSessions,
} from '../../src/database/schema/teaching.ts';

export async function createSemester(
  database: Executor,
  overrides: Partial<NewSemesterRow> = {},
): Promise<SemesterRow> {
  const values = {
    name: `Semester ${randomUUID()}`,
    start: '2027-02-15',
    end: '2027-06-27',
    ...overrides,
  };
  return getSingleRow(await database.insert(semesters).values(values).returning());
}

/** The session lasts two hours unless `values.endsAt` is set. */
export async function createTeachingSession(
  database: Executor,
  values: Pick<NewTeachingSessionRow, 'staffId' | 'semesterId' | 'startsAt'> &
    Partial<NewTeachingSessionRow>,
): Promise<TeachingSessionRow> {
  const defaults = {
    course: 'Calculus I',
    room: 'A1-201',
    endsAt: addMilliseconds(values.startsAt, 2 * HOUR_MS),
  };
  return getSingleRow(
    await database
      .insert(teachingSessions)
      .values({ ...defaults, ...values })
      .returning(),
  );
}
