import {
  array,
  assert,
  asyncProperty,
  boolean,
  constant,
  constantFrom,
  dictionary,
  integer,
  oneof,
  property,
  record,
  subarray,
} from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../../src/core/dates.ts';
import { countWorkingDays } from '../../src/domains/request/leave-days.ts';
import { buildLeaveBody } from '../factories/request.ts';
import { createStaff } from '../factories/staff.ts';
import { setUpTestServer } from '../support/server.ts';

const SEED = 20270301;
const server = setUpTestServer();

/** Day 0 is a Monday, and the following days include a new year and 29 February. */
const getDate = (dayIndex: number) => addDays('2027-12-06', dayIndex);
const dayIndexArbitrary = integer({ min: 0, max: 120 });
const weekdaysArbitrary = subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 });
const calendarArbitrary = record({
  workingWeekdays: weekdaysArbitrary,
  formerWorkingWeeks: constant([]),
  holidaysByDate: dictionary(dayIndexArbitrary.map(getDate), record({ isWorkingDay: boolean() })),
});

function buildPeriod(firstIndex: number, extraDayCount: number) {
  return { from: getDate(firstIndex), to: getDate(firstIndex + extraDayCount), halfDay: false };
}

test('the working-day count equals a count by day index', () => {
  assert(
    property(
      calendarArbitrary,
      dayIndexArbitrary,
      dayIndexArbitrary,
      (calendar, firstIndex, extraDayCount) => {
        let expectedCount = 0;
        for (let index = firstIndex; index <= firstIndex + extraDayCount; index += 1) {
          const isWorkingWeekday = calendar.workingWeekdays.includes((index % 7) + 1);
          if (calendar.holidaysByDate[getDate(index)]?.isWorkingDay ?? isWorkingWeekday)
            expectedCount += 1;
        }
        expect(countWorkingDays(buildPeriod(firstIndex, extraDayCount), calendar)).toBe(
          expectedCount,
        );
      },
    ),
    { seed: SEED },
  );
});

test('the counts on both sides of any boundary add up to the whole count', () => {
  assert(
    property(
      calendarArbitrary,
      dayIndexArbitrary,
      dayIndexArbitrary,
      (calendar, firstIndex, boundaryIndex) => {
        const period = buildPeriod(firstIndex, 40);
        const countBefore = countWorkingDays(period, calendar, buildPeriod(0, boundaryIndex));
        const countAfter = countWorkingDays(period, calendar, buildPeriod(boundaryIndex + 1, 365));
        expect(countBefore + countAfter).toBe(countWorkingDays(period, calendar));
      },
    ),
    { seed: SEED },
  );
});

/** Each part of a day, with the hours that it covers. */
const dayPartArbitrary = oneof(
  integer({ min: 0, max: 2 }).map((extraDayCount) => ({
    extraDayCount,
    hours: [0, 24 * (extraDayCount + 1)],
  })),
  constantFrom(
    { fields: { halfDay: true, halfDayPeriod: 'morning' }, hours: [0, 11.5] },
    { fields: { halfDay: true, halfDayPeriod: 'afternoon' }, hours: [13, 24] },
  ),
  integer({ min: 10, max: 15 }).chain((hour) =>
    constantFrom(
      { fields: { leaveType: 'arrive_late', time: `${hour}:00` }, hours: [0, hour] },
      { fields: { leaveType: 'leave_early', time: `${hour}:00` }, hours: [hour, 24] },
    ),
  ),
);

test(
  'a request is refused exactly when its hours overlap a stored one',
  { timeout: 60_000 },
  async () => {
    const leaveArbitrary = record({
      dayIndex: integer({ min: 0, max: 2 }),
      part: dayPartArbitrary,
    });
    await assert(
      asyncProperty(array(leaveArbitrary, { minLength: 4, maxLength: 8 }), async (leaves) => {
        const api = await server.signIn(await createStaff(server.database));
        const storedIntervals = [];
        for (const { dayIndex, part } of leaves) {
          const [start, end] = part.hours.map((hour) => dayIndex * 24 + hour);
          const isOverlapping = storedIntervals.some(
            (other) => start < other.end && other.start < end,
          );
          const period = buildPeriod(dayIndex, part.extraDayCount ?? 0);
          const { status } = await api.post(
            '/requests',
            buildLeaveBody({ ...period, ...part.fields }),
          );
          expect(status).toBe(isOverlapping ? 422 : 201);
          if (!isOverlapping) storedIntervals.push({ start, end });
        }
      }),
      { seed: SEED, numRuns: 30 },
    );
  },
);
