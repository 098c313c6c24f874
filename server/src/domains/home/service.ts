import type { Actor } from '../../core/actor.ts';
import type { AppContext } from '../../core/context.ts';
import { addDays, getLocalDate } from '../../core/dates.ts';
import { getAttendancePeriod, getAttendanceToday } from '../attendance/history-service.ts';
import { countUnreadNotifications } from '../notification/feed-service.ts';
import type { Home } from './schemas.ts';

export async function getHome(context: AppContext, actor: Actor): Promise<Home> {
  const today = getLocalDate(context.clock.now(), actor.timeZone);
  const [attendance, recentAttendance, unreadNotificationCount] = await Promise.all([
    getAttendanceToday(context, actor),
    getAttendancePeriod(context, actor, { from: addDays(today, -6), to: today }),
    countUnreadNotifications(context.database, actor.staffId),
  ]);
  return { attendance, recentAttendance, unreadNotificationCount };
}
