import type { Executor } from '../../src/database/client.ts';
import { holidays, type NewHolidayRow } from '../../src/database/schema/calendar.ts';
import { setUpUniversity } from '../../src/setup.ts';
import { TIME_ZONE } from '../support/time.ts';

export function createUniversity(database: Executor) {
  return setUpUniversity(database, {
    name: 'Test University',
    timeZone: TIME_ZONE,
    attendanceStartDate: '2027-03-01',
  });
}

export async function createHoliday(
  database: Executor,
  values: Partial<NewHolidayRow> & { date: string },
) {
  const [holiday] = await database
    .insert(holidays)
    .values({ name: 'Public holiday', ...values })
    .returning();
  return holiday!;
}
