import { eq, type SQL, sql } from 'drizzle-orm';

import { defineBatchedQuery } from '../../database/batched-query.ts';
import { selectJsonObject, selectJsonRow, selectRowCount } from '../../database/json.ts';
import { semesters, teachingSessions } from '../../database/schema/teaching.ts';

/** `weekEnd` is exclusive. */
const WEEK_PARAMETER_TYPES = {
  staffId: 'uuid',
  today: 'date',
  timeZone: 'text',
  weekStart: 'timestamptz',
  weekEnd: 'timestamptz',
} as const;

const { id, course, sectionCode, room, startsAt, endsAt, cancelled } = teachingSessions;

function buildPlannedSessionClauses(staffId: SQL, earliestStart: SQL): SQL {
  return sql`from ${teachingSessions}
    where ${eq(teachingSessions.staffId, staffId)} and not ${cancelled} and ${startsAt} >= ${earliestStart}`;
}

/** Omits ended semesters, whose classes can no longer be made up. */
function selectPendingMakeUpCount(staffId: SQL, today: SQL): SQL<number> {
  return selectRowCount(sql`from ${teachingSessions}
    join ${semesters} on ${eq(semesters.id, teachingSessions.semesterId)}
    where ${eq(teachingSessions.staffId, staffId)} and ${teachingSessions.makeUpStatus} = 'pending'
      and ${semesters.end} >= ${today}`);
}

export const getHomeSummary = defineBatchedQuery(
  'get_teaching_summary',
  { ...WEEK_PARAMETER_TYPES, now: 'timestamptz' },
  ({ staffId, now, today, timeZone, weekStart, weekEnd }) => {
    const plannedSessions = buildPlannedSessionClauses(staffId, weekStart);
    const weekSessions = sql`${plannedSessions} and ${startsAt} < ${weekEnd}`;
    return selectJsonObject({
      nextSession: selectJsonRow(
        { id, course, sectionCode, room, startsAt, endsAt },
        sql`${plannedSessions} and ${endsAt} > ${now} order by ${startsAt}`,
      ),
      todaySessionCount: selectRowCount(
        sql`${weekSessions} and (${startsAt} at time zone ${timeZone})::date = ${today}`,
      ),
      weekSessionCount: selectRowCount(weekSessions),
      pendingMakeUpCount: selectPendingMakeUpCount(staffId, today),
    });
  },
);

export const getScheduleSummary = defineBatchedQuery(
  'get_schedule_summary',
  WEEK_PARAMETER_TYPES,
  ({ staffId, today, timeZone, weekEnd }) =>
    selectJsonObject({
      nextSessionDate: sql<string | null>`(
        select (min(${startsAt}) at time zone ${timeZone})::date
        ${buildPlannedSessionClauses(staffId, weekEnd)})`,
      pendingMakeUpCount: selectPendingMakeUpCount(staffId, today),
    }),
);
