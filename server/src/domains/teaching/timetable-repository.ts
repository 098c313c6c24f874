import { and, eq, gt, gte, inArray, lt, not, notInArray, or, type SQL, sql } from 'drizzle-orm';

import { addDays, getInstant } from '../../core/dates.ts';
import type { Executor } from '../../database/client.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { staff } from '../../database/schema/staff.ts';
import { type TeachingSessionRow, teachingSessions } from '../../database/schema/teaching.ts';
import { matchSearchWords } from '../../database/search.ts';
import type { TimetableEntry } from './schedule-schemas.ts';
import { entryColumns, matchSessionOverlap, type StatusParameters } from './session-columns.ts';
import type { TimetableQuery } from './timetable-schemas.ts';

const { course, sectionCode, room, startsAt } = teachingSessions;

const MAX_CLASH_COUNT = 1000;

function selectEntries(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
  parameters: StatusParameters,
): Promise<TimetableEntry[]> {
  return executor
    .select(entryColumns)
    .from(teachingSessions)
    .innerJoin(staff, eq(staff.id, teachingSessions.staffId))
    .where(condition)
    .orderBy(startsAt, teachingSessions.id)
    .limit(limit)
    .execute(parameters);
}

/** The bounds, wide enough for any time zone, limit the scan of the index on `startsAt`. */
function matchSemester(semesterId: string): SQL {
  const semester = sql`from semesters where id = ${semesterId}`;
  return sql`${teachingSessions.semesterId} = ${semesterId}
    and ${startsAt} between (select start - 2 ${semester}) and (select "end" + 3 ${semester})`;
}

export function listEntries(
  executor: Executor,
  { semesterId, staffId, from, to, search, cursor, limit }: TimetableQuery,
  parameters: StatusParameters,
): Promise<TimetableEntry[]> {
  const condition = and(
    semesterId ? matchSemester(semesterId) : undefined,
    staffId ? eq(teachingSessions.staffId, staffId) : undefined,
    from ? gte(startsAt, getInstant(from, '00:00', parameters.timeZone)) : undefined,
    to ? lt(startsAt, getInstant(addDays(to, 1), '00:00', parameters.timeZone)) : undefined,
    matchSearchWords(
      sql`concat_ws(' ', ${course}, ${sectionCode}, ${room}, ${staff.fullName})`,
      search,
    ),
    cursor && sql`(${startsAt}, ${teachingSessions.id}) > ${cursor}`,
  );
  return selectEntries(executor, condition, limit + 1, parameters);
}

function matchClash(candidate: TeachingSessionRow): SQL | undefined {
  // Lecturers who co-teach one section share its room.
  const isCoTaught = sql`(${course} = ${candidate.course} and ${sectionCode} = ${candidate.sectionCode}) is true`;
  const isRoomTaken = sql`(lower(${room}) = lower(${candidate.room}) and not ${isCoTaught})`;
  return and(
    matchSessionOverlap(candidate),
    or(eq(teachingSessions.staffId, candidate.staffId), candidate.room ? isRoomTaken : undefined),
  );
}

/** The other sessions that need the lecturer or the room of one of `candidates` at the same time. */
export async function listClashes(
  executor: Executor,
  candidates: TeachingSessionRow[],
  parameters: StatusParameters,
): Promise<TimetableEntry[]> {
  const clashConditions = candidates.filter(({ cancelled }) => !cancelled).map(matchClash);
  if (clashConditions.length === 0) return [];
  const candidateIds = candidates.map(({ id }) => id);
  const condition = and(
    or(...clashConditions),
    not(teachingSessions.cancelled),
    notInArray(teachingSessions.id, candidateIds),
  );
  return selectEntries(executor, condition, MAX_CLASH_COUNT, parameters);
}

const prepareSessionQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(teachingSessions)
    .where(eq(teachingSessions.id, sql.placeholder('id')))
    .prepare('find_teaching_session'),
);

export async function findSession(
  executor: Executor,
  id: string,
): Promise<TeachingSessionRow | undefined> {
  const [session] = await prepareSessionQuery(executor).execute({ id });
  return session;
}

/** The later sessions of the same series and lecturer. */
export async function listFollowingSessions(
  executor: Executor,
  session: TeachingSessionRow,
): Promise<TeachingSessionRow[]> {
  if (session.seriesId === null) return [];
  return executor
    .select()
    .from(teachingSessions)
    .where(
      and(
        eq(teachingSessions.staffId, session.staffId),
        gt(startsAt, session.startsAt),
        eq(teachingSessions.seriesId, session.seriesId),
      ),
    )
    .orderBy(startsAt);
}

export async function insertSessions(
  executor: Executor,
  sessions: TeachingSessionRow[],
): Promise<void> {
  await executor.insert(teachingSessions).values(sessions);
}

export async function updateSession(
  executor: Executor,
  id: string,
  values: Partial<TeachingSessionRow>,
): Promise<void> {
  await executor.update(teachingSessions).set(values).where(eq(teachingSessions.id, id));
}

/** The original of a deleted replacement awaits a make-up again. */
export async function deleteSessions(
  executor: Executor,
  sessions: TeachingSessionRow[],
): Promise<void> {
  const ids = sessions.map(({ id }) => id);
  const originalIds = sessions
    .filter(({ makeUpStatus }) => makeUpStatus !== 'scheduled')
    .flatMap(({ originalId }) => originalId ?? []);
  await executor.delete(teachingSessions).where(inArray(teachingSessions.id, ids));
  await executor
    .update(teachingSessions)
    .set({ makeUpStatus: 'pending' })
    .where(inArray(teachingSessions.id, originalIds));
}
