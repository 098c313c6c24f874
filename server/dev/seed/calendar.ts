import { addDays, getWeekday, getWeekRange } from '../../src/core/dates.ts';
import type { Executor } from '../../src/database/client.ts';
import { holidays } from '../../src/database/schema/calendar.ts';
import { setUpUniversity } from '../../src/setup.ts';

export const HISTORY_DAY_COUNT = 70;

// prettier-ignore
const PERIOD_TIMES = [
  ['07:30', '08:15'], ['08:15', '09:00'], ['09:00', '09:45'], ['10:00', '10:45'], ['10:45', '11:30'],
  ['13:00', '13:45'], ['13:45', '14:30'], ['14:30', '15:15'], ['15:30', '16:15'], ['16:15', '17:00'],
] as const;

export async function seedCalendar(
  executor: Executor,
  today: string,
  timeZone: string,
): Promise<void> {
  await setUpUniversity(executor, {
    name: 'Hồng Hà University',
    timeZone,
    periods: PERIOD_TIMES.map(([start, end], index) => ({ number: index + 1, start, end })),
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
