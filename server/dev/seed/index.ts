import type { AppContext } from '../../src/core/context.ts';
import { getLocalDate } from '../../src/core/dates.ts';
import { seedAdministration } from './administration.ts';
import { seedAttendance } from './attendance.ts';
import { seedCalendar } from './calendar.ts';
import type { Demo } from './demo.ts';
import { seedDocuments } from './document.ts';
import { seedLeaveChanges } from './leave-changes.ts';
import { finalizeSeededNotifications } from './notification.ts';
import { seedProcesses } from './process.ts';
import { seedProfiles } from './profile.ts';
import { seedRequests } from './request.ts';
import { seedStaff } from './staff.ts';
import { seedTasks } from './task.ts';
import { seedTeaching } from './teaching.ts';
import { seedTimetableUnit } from './timetable-unit.ts';

/** Fills an empty database with a small university, dated relative to today in `timeZone`. */
export async function seedDemoUniversity(context: AppContext, timeZone: string): Promise<Demo> {
  const today = getLocalDate(context.clock.now(), timeZone);
  await seedCalendar(context.database, today, timeZone);
  const demo: Demo = { today, timeZone, ...(await seedStaff(context.database, today)) };
  await seedTeaching(context, demo);
  await seedTimetableUnit(context, demo);
  await seedAttendance(context, demo);
  await seedProfiles(context, demo);
  await seedDocuments(context, demo);
  await seedRequests(context, demo);
  await seedLeaveChanges(context, demo);
  await seedTasks(context, demo);
  await seedProcesses(context, demo);
  await seedAdministration(context, demo);
  await finalizeSeededNotifications(context, demo);
  return demo;
}
