import { and, desc, eq, inArray, ne, not, notExists, or, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { selectPerson } from '../../database/person.ts';
import { createPlaceholders } from '../../database/placeholders.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { leaveIntervals } from '../../database/schema/request.ts';
import { staff, units } from '../../database/schema/staff.ts';
import { type TeachingSessionRow, teachingSessions } from '../../database/schema/teaching.ts';
import { collateAlphabetically } from '../../database/search.ts';
import type { SubstituteSuggestion } from './rearrangement-schemas.ts';
import { matchLeaveOverlap, matchSessionOverlap } from './session-columns.ts';
import type { Interval } from './timetable-rules.ts';

/** Codes such as `01` or `L02` recur in every course; a longer code names one group of students. */
const MAX_COURSE_SCOPED_CODE_LENGTH = 3;
const MAX_SUBSTITUTE_COUNT = 8;

export type BusyReason = 'lecturer' | 'room' | 'section' | 'leave';
export type BusyInterval = Interval & { reason: BusyReason };

const { staffId, course, sectionCode, room, startsAt, endsAt } = teachingSessions;

function matchPlannedOverlap(interval: Record<keyof Interval, unknown>): SQL | undefined {
  return and(
    // A session that awaits a make-up keeps its slot: a substitute or cancelled leave restores it.
    or(not(teachingSessions.cancelled), eq(teachingSessions.makeUpStatus, 'pending')),
    matchSessionOverlap(interval),
  );
}

function matchSection(session: TeachingSessionRow): SQL | undefined {
  if (session.sectionCode === null) return undefined;
  const isCourseScoped = session.sectionCode.length <= MAX_COURSE_SCOPED_CODE_LENGTH;
  return and(
    eq(sectionCode, session.sectionCode),
    isCourseScoped ? eq(course, session.course) : undefined,
  );
}

/** The times in `range` at which the lecturer, the room or the section of `session` is taken. */
export async function listBusyIntervals(
  executor: Executor,
  session: TeachingSessionRow,
  range: Interval,
): Promise<BusyInterval[]> {
  const isSameLecturer = eq(staffId, session.staffId);
  const isSameRoom = session.room ? sql`lower(${room}) = lower(${session.room})` : sql`false`;
  const sessions = await executor
    .select({
      startsAt,
      endsAt,
      reason: sql<BusyReason>`case when ${isSameLecturer} then 'lecturer' when ${isSameRoom} then 'room' else 'section' end`,
    })
    .from(teachingSessions)
    .where(
      and(
        matchPlannedOverlap(range),
        ne(teachingSessions.id, session.id),
        or(isSameLecturer, isSameRoom, matchSection(session)),
      ),
    )
    .orderBy(desc(isSameLecturer));
  const leaves = await executor
    .select({
      startsAt: leaveIntervals.startsAt,
      endsAt: leaveIntervals.endsAt,
      reason: sql<BusyReason>`'leave'`,
    })
    .from(leaveIntervals)
    .where(matchLeaveOverlap({ ...range, staffId: session.staffId }));
  return [...leaves, ...sessions];
}

const prepareFreeColleaguesQuery = definePreparedQuery((executor) => {
  const session = createPlaceholders('staffId', 'semesterId', 'course', 'startsAt', 'endsAt');
  const courseLecturerIds = executor
    .selectDistinct({ id: staffId })
    .from(teachingSessions)
    .where(and(eq(teachingSessions.semesterId, session.semesterId), eq(course, session.course)));
  const candidateIds = executor
    .select({ id: staff.id })
    .from(staff)
    .where(eq(staff.unitId, sql.placeholder('unitId')))
    .union(courseLecturerIds);
  const overlappingSessions = executor
    .select({ id: teachingSessions.id })
    .from(teachingSessions)
    .where(and(eq(staffId, staff.id), matchPlannedOverlap(session)));
  const overlappingLeave = executor
    .select({ id: leaveIntervals.id })
    .from(leaveIntervals)
    .where(matchLeaveOverlap({ ...session, staffId: staff.id }));
  const teachesCourse = sql<boolean>`${inArray(staff.id, courseLecturerIds)}`;

  return executor
    .select({ person: selectPerson(staff), unitName: units.name, teachesCourse })
    .from(staff)
    .innerJoin(units, eq(units.id, staff.unitId))
    .where(
      and(
        // As an array, so that PostgreSQL probes the primary key instead of scanning `staff`.
        sql`${staff.id} = any(array(${candidateIds}))`,
        staff.active,
        ne(staff.id, session.staffId),
        notExists(overlappingSessions),
        notExists(overlappingLeave),
      ),
    )
    .orderBy(desc(teachesCourse), collateAlphabetically(staff.fullName))
    .limit(MAX_SUBSTITUTE_COUNT)
    .prepare('list_free_colleagues');
});

/** Free colleagues who teach the course or belong to `unitId`, the former first. */
export function listFreeColleagues(
  executor: Executor,
  session: TeachingSessionRow,
  unitId: string,
): Promise<SubstituteSuggestion[]> {
  return prepareFreeColleaguesQuery(executor).execute({ ...session, unitId });
}
