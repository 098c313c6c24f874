import { and, between, desc, gte, isNull, not, sql } from 'drizzle-orm';

import { addMilliseconds, DAY_MS } from '../../core/dates.ts';
import type { Executor } from '../../database/client.ts';
import { definePreparedQuery, getSingleRow } from '../../database/queries.ts';
import { auditEntries } from '../../database/schema/audit.ts';
import { holidays, university } from '../../database/schema/calendar.ts';
import { processTemplates } from '../../database/schema/process.ts';
import { leaveTypes } from '../../database/schema/request.ts';
import { units } from '../../database/schema/staff.ts';
import { semesters, teachingSessions } from '../../database/schema/teaching.ts';
import type { AdminFigures } from './setup-schemas.ts';

const UPCOMING_WINDOW_MS = 7 * DAY_MS;

type TableFigures = Omit<
  AdminFigures,
  'accounts' | 'hrAdminCount' | 'pendingProfileChangeCount' | 'nextHoliday' | 'lastChangeAt'
>;

const prepareFiguresQuery = definePreparedQuery((executor) => {
  const isCurrentUnit = not(units.archived);
  const isUpcomingSession = and(
    between(teachingSessions.startsAt, sql.placeholder('now'), sql.placeholder('windowEnd')),
    not(teachingSessions.cancelled),
  );
  return executor
    .select({
      unitCount: executor.$count(units, isCurrentUnit),
      unitWithoutHeadCount: executor.$count(units, and(isCurrentUnit, isNull(units.headStaffId))),
      unitWithoutCampusCount: executor.$count(units, and(isCurrentUnit, isNull(units.campusLat))),
      holidayCount: executor.$count(holidays, not(holidays.isWorkingDay)),
      semesterCount: executor.$count(semesters),
      hasSessions: sql<boolean>`exists (select from ${teachingSessions})`,
      upcomingSessionCount: executor.$count(teachingSessions, isUpcomingSession),
      leaveTypeCount: executor.$count(leaveTypes, not(leaveTypes.archived)),
      templateCount: executor.$count(processTemplates, not(processTemplates.archived)),
      periodCount: sql<number>`jsonb_array_length(${university.periods})`,
    })
    .from(university)
    .prepare('get_admin_figures');
});

export async function getTableFigures(executor: Executor, now: Date): Promise<TableFigures> {
  const windowEnd = addMilliseconds(now, UPCOMING_WINDOW_MS);
  return getSingleRow(await prepareFiguresQuery(executor).execute({ now, windowEnd }));
}

export async function findNextHoliday(
  executor: Executor,
  today: string,
): Promise<AdminFigures['nextHoliday']> {
  const [holiday] = await executor
    .select({ name: holidays.name, date: holidays.date })
    .from(holidays)
    .where(and(gte(holidays.date, today), not(holidays.isWorkingDay)))
    .orderBy(holidays.date)
    .limit(1);
  return holiday ?? null;
}

export async function findLastChangeTime(executor: Executor): Promise<Date | null> {
  const [entry] = await executor
    .select({ createdAt: auditEntries.createdAt })
    .from(auditEntries)
    .orderBy(desc(auditEntries.createdAt))
    .limit(1);
  return entry?.createdAt ?? null;
}
