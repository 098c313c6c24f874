import type { AppContext } from '../../src/core/context.ts';
import { getLocalDate } from '../../src/core/dates.ts';
import { seedAttendance } from './attendance.ts';
import { seedCalendar } from './calendar.ts';
import type { Demo } from './demo.ts';
import { seedStaff } from './staff.ts';

/** Fills an empty database with a small university, dated relative to today in `timeZone`. */
export async function seedDemoUniversity(context: AppContext, timeZone: string): Promise<Demo> {
  const today = getLocalDate(context.clock.now(), timeZone);
  await seedCalendar(context.database, today, timeZone);
  const demo: Demo = { today, timeZone, ...(await seedStaff(context.database, today)) };
  await seedAttendance(context, demo);
  return demo;
}
