import { type Actor, requireHrAdmin } from '../../core/actor.ts';
import { getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import { addDays, getLocalDate } from '../../core/dates.ts';
import { ApiError, requireFound } from '../../core/errors.ts';
import type { Executor } from '../../database/client.ts';
import { isConstraintViolation } from '../../database/queries.ts';
import type { NewSemesterRow, SemesterRow } from '../../database/schema/teaching.ts';
import { recordAuditEntries } from '../audit/service.ts';
import { describeSemesterChange, describeSemesterDeletion } from './audit.ts';
import * as repository from './semester-repository.ts';
import type { NewSemester, Semester } from './semester-schemas.ts';

export { findSemester, lockSemester } from './semester-repository.ts';

/** Also bounds the number of sessions in a weekly series. */
const MAX_SEMESTER_DAY_COUNT = 731;

export async function listSemesters(
  { database, clock }: AppContext,
  actor: Actor,
): Promise<Semester[]> {
  const today = getToday(clock, actor);
  const rows = await repository.listSemesters(database);
  const defaultRow = rows.find(({ start }) => start <= today) ?? rows.at(-1);
  return rows.map((row) => ({ ...row, isDefault: row === defaultRow }));
}

async function getSemester(context: AppContext, actor: Actor, id: string): Promise<Semester> {
  const semesters = await listSemesters(context, actor);
  return requireFound(
    semesters.find((semester) => semester.id === id.toLowerCase()),
    `Semester ${id}`,
  );
}

async function saveSemester(transaction: Executor, values: NewSemesterRow): Promise<SemesterRow> {
  const { name, start, end } = values;
  if (end < start) {
    throw new ApiError('semester_dates_invalid', `end ${end} is before start ${start}`, {
      field: 'end',
    });
  }
  if (end > addDays(start, MAX_SEMESTER_DAY_COUNT)) {
    throw new ApiError(
      'semester_too_long',
      `end is over ${MAX_SEMESTER_DAY_COUNT} days after start`,
      { field: 'end' },
    );
  }
  try {
    return await repository.upsertSemester(transaction, values);
  } catch (error) {
    if (!isConstraintViolation(error, 'semesters_name_unique')) throw error;
    throw new ApiError('semester_name_duplicate', `name "${name}" is in use`, { field: 'name' });
  }
}

async function requireSessionsInside(
  transaction: Executor,
  semester: SemesterRow,
  timeZone: string,
): Promise<void> {
  const span = await repository.findSessionSpan(transaction, semester.id);
  if (!span) return;
  const firstDate = getLocalDate(span.first, timeZone);
  const lastDate = getLocalDate(span.last, timeZone);
  if (firstDate < semester.start || lastDate > semester.end) {
    throw new ApiError(
      'semester_excludes_sessions',
      `start and end must include ${firstDate} to ${lastDate}`,
      {
        field: firstDate < semester.start ? 'start' : 'end',
      },
    );
  }
}

export async function createSemester(
  context: AppContext,
  actor: Actor,
  input: NewSemester,
): Promise<Semester> {
  requireHrAdmin(actor);
  const id = await context.database.transaction(async (transaction) => {
    const semester = await saveSemester(transaction, input);
    const change = describeSemesterChange(null, semester);
    await recordAuditEntries(transaction, actor, context.clock.now(), [change]);
    return semester.id;
  });
  return getSemester(context, actor, id);
}

export async function updateSemester(
  context: AppContext,
  actor: Actor,
  id: string,
  patch: Partial<NewSemester>,
): Promise<Semester> {
  requireHrAdmin(actor);
  await context.database.transaction(async (transaction) => {
    const oldSemester = requireFound(
      await repository.lockSemester(transaction, id),
      `Semester ${id}`,
    );
    const semester = await saveSemester(transaction, { ...oldSemester, ...patch });
    if (semester.start > oldSemester.start || semester.end < oldSemester.end) {
      await requireSessionsInside(transaction, semester, actor.timeZone);
    }
    const change = describeSemesterChange(oldSemester, semester);
    await recordAuditEntries(transaction, actor, context.clock.now(), [change]);
  });
  return getSemester(context, actor, id);
}

export async function deleteSemester(
  { database, clock }: AppContext,
  actor: Actor,
  id: string,
): Promise<void> {
  requireHrAdmin(actor);
  await database.transaction(async (transaction) => {
    const semester = requireFound(await repository.lockSemester(transaction, id), `Semester ${id}`);
    if (await repository.findSessionSpan(transaction, id)) {
      throw new ApiError('semester_in_use', `Semester ${id} has teaching sessions`);
    }
    await repository.deleteSemester(transaction, id);
    const change = describeSemesterDeletion(semester);
    await recordAuditEntries(transaction, actor, clock.now(), [change]);
  });
}
