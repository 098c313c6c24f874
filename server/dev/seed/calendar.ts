import { addDays, getWeekday, getWeekRange } from '../../src/core/dates.ts';
import type { Executor } from '../../src/database/client.ts';
import { holidays } from '../../src/database/schema/calendar.ts';
import { setUpUniversity } from '../../src/setup.ts';

export const HISTORY_DAY_COUNT = 70;

export async function seedCalendar(
  executor: Executor,
  today: string,
  timeZone: string,
): Promise<void> {
  await setUpUniversity(executor, {
    name: 'Hồng Hà University',
    timeZone,
    attendanceStartDate: addDays(today, -HISTORY_DAY_COUNT),
  });

  // Today and yesterday are always working days, so attendance can be tried at a weekend.
  const swappedDays = [addDays(today, -1), today]
    .filter((date) => getWeekday(date) > 5)
    .map((date) => ({ date, name: 'Make-up working day', isWorkingDay: true }));
  const monday = getWeekRange(today).from;
  await executor
    .insert(holidays)
    .values([
      ...swappedDays,
      { date: addDays(monday, -10), name: 'University Foundation Day' },
      { date: addDays(monday, 25), name: 'Science Festival' },
    ]);
}
