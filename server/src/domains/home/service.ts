import type { Actor } from '../../core/actor.ts';
import { getToday } from '../../core/clock.ts';
import type { AppContext } from '../../core/context.ts';
import { addDays } from '../../core/dates.ts';
import { countPendingApprovals } from '../approval/service.ts';
import { getAttendancePeriod, getAttendanceToday } from '../attendance/history-service.ts';
import { countUnreadNotifications } from '../notification/feed-service.ts';
import { countOpenProcesses } from '../process/read-service.ts';
import { getRequestSummary } from '../request/balance-service.ts';
import { countPendingProfileChanges } from '../staff/profile-service.ts';
import { getTaskSummary } from '../task/statistics-service.ts';
import { getTeachingSummary } from '../teaching/schedule-service.ts';
import type { Home } from './schemas.ts';

export async function getHome(context: AppContext, actor: Actor): Promise<Home> {
  const today = getToday(context.clock, actor);
  const [
    attendance,
    recentAttendance,
    requests,
    tasks,
    teaching,
    openProcessCount,
    pendingApprovalCount,
    pendingProfileChangeCount,
    unreadNotificationCount,
  ] = await Promise.all([
    getAttendanceToday(context, actor),
    getAttendancePeriod(context, actor, { from: addDays(today, -6), to: today }),
    getRequestSummary(context, actor),
    getTaskSummary(context, actor),
    getTeachingSummary(context, actor),
    countOpenProcesses(context, actor),
    countPendingApprovals(context, actor),
    countPendingProfileChanges(context, actor),
    countUnreadNotifications(context.database, { staffId: actor.staffId }),
  ]);
  return {
    attendance,
    recentAttendance,
    requests,
    tasks,
    teaching,
    openProcessCount,
    pendingApprovalCount,
    pendingProfileChangeCount,
    unreadNotificationCount,
  };
}
