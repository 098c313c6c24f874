import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { requireFound } from '../../core/errors.ts';
import { countLeaveDaysUsed } from '../request/balance-service.ts';
import { getStaffTaskStatistics } from '../task/statistics-service.ts';
import { getWorkload } from '../teaching/quota-service.ts';
import { listCourseLoads } from '../teaching/schedule-service.ts';
import { findSemester } from '../teaching/semester-service.ts';
import type { SemesterOverview } from './overview-schemas.ts';

/** Covers the actor's own teaching, tasks and leave. */
export async function getSemesterOverview(
  context: AppContext,
  { staffId, timeZone }: Actor,
  semesterId: string,
): Promise<SemesterOverview> {
  const { database, clock } = context;
  const semester = requireFound(await findSemester(database, semesterId), `Semester ${semesterId}`);
  const range = { from: semester.start, to: semester.end };
  const [courses, workload, tasks, leaveDaysUsed] = await Promise.all([
    listCourseLoads(database, { staffId, semesterId, now: clock.now(), timeZone }),
    getWorkload(context, staffId, semesterId),
    getStaffTaskStatistics(context, staffId, range, timeZone),
    countLeaveDaysUsed(database, staffId, range),
  ]);
  return {
    plannedHours: courses.reduce((sum, course) => sum + course.plannedHours, 0),
    doneHours: courses.reduce((sum, course) => sum + course.doneHours, 0),
    courses,
    workload,
    tasks,
    leaveDaysUsed,
  };
}
