import { and, count, eq, gte, lt, not, sql } from 'drizzle-orm';

import type { Executor } from '../../database/client.ts';
import { definePreparedQuery } from '../../database/queries.ts';
import { staff } from '../../database/schema/staff.ts';
import {
  semesters,
  type TeachingSessionRow,
  teachingSessions,
} from '../../database/schema/teaching.ts';
import { collateAlphabetically } from '../../database/search.ts';
import type { CourseLoad, TeachingSession, TimetableEntry } from './schedule-schemas.ts';
import {
  entryColumns,
  sessionColumns,
  sessionHours,
  sessionStatus,
  type StatusParameters,
} from './session-columns.ts';

/** `weekEnd` is exclusive. */
export type StaffWeek = { staffId: string; weekStart: Date; weekEnd: Date };

export type SessionDetailRow = TeachingSessionRow &
  TimetableEntry & { unitId: string; semesterName: string; semesterEnd: string };

const isOfStaff = eq(teachingSessions.staffId, sql.placeholder('staffId'));
const isPlanned = and(isOfStaff, not(teachingSessions.cancelled));
const isInWeek = and(
  gte(teachingSessions.startsAt, sql.placeholder('weekStart')),
  lt(teachingSessions.startsAt, sql.placeholder('weekEnd')),
);

const prepareWeekQuery = definePreparedQuery((executor) =>
  executor
    .select(sessionColumns)
    .from(teachingSessions)
    .where(and(isOfStaff, isInWeek))
    .orderBy(teachingSessions.startsAt, teachingSessions.endsAt, teachingSessions.id)
    .prepare('list_week_sessions'),
);

export function listWeekSessions(
  executor: Executor,
  parameters: StaffWeek & StatusParameters,
): Promise<TeachingSession[]> {
  return prepareWeekQuery(executor).execute(parameters);
}

const prepareDetailQuery = definePreparedQuery((executor) =>
  executor
    .select({
      ...entryColumns,
      unitId: staff.unitId,
      semesterName: semesters.name,
      semesterEnd: semesters.end,
    })
    .from(teachingSessions)
    .innerJoin(staff, eq(staff.id, teachingSessions.staffId))
    .innerJoin(semesters, eq(semesters.id, teachingSessions.semesterId))
    .where(eq(teachingSessions.id, sql.placeholder('id')))
    .prepare('find_session_detail'),
);

export async function findSessionDetail(
  executor: Executor,
  id: string,
  parameters: StatusParameters,
): Promise<SessionDetailRow | undefined> {
  const [row] = await prepareDetailQuery(executor).execute({ ...parameters, id });
  return row;
}

const prepareCourseLoadsQuery = definePreparedQuery((executor) =>
  executor
    .select({
      course: teachingSessions.course,
      plannedHours: sql`sum(${sessionHours})`.mapWith(Number),
      doneHours:
        sql`coalesce(sum(${sessionHours}) filter (where ${sessionColumns.held}), 0)`.mapWith(
          Number,
        ),
      sessionCount: count(),
      heldCount: sql`count(*) filter (where ${sessionColumns.held})`.mapWith(Number),
      upcomingCount: sql`count(*) filter (where ${sessionStatus} = 'scheduled')`.mapWith(Number),
    })
    .from(teachingSessions)
    .where(and(isPlanned, eq(teachingSessions.semesterId, sql.placeholder('semesterId'))))
    .groupBy(teachingSessions.course)
    .orderBy(collateAlphabetically(teachingSessions.course))
    .prepare('list_course_loads'),
);

export function listCourseLoads(
  executor: Executor,
  parameters: StatusParameters & { staffId: string; semesterId: string },
): Promise<CourseLoad[]> {
  return prepareCourseLoadsQuery(executor).execute(parameters);
}

const prepareCoursesQuery = definePreparedQuery((executor) =>
  executor
    .select({ course: teachingSessions.course })
    .from(teachingSessions)
    .where(isOfStaff)
    .groupBy(teachingSessions.course)
    .orderBy(collateAlphabetically(teachingSessions.course))
    .prepare('list_courses'),
);

/** Every course on a staff member's timetable, in any semester. */
export async function listCourses(executor: Executor, staffId: string): Promise<string[]> {
  const rows = await prepareCoursesQuery(executor).execute({ staffId });
  return rows.map(({ course }) => course);
}
