import testLogins from '../../../dev/test-logins.json' with { type: 'json' };
import type { AppContext } from '../../src/core/context.ts';
import { addDays, addMilliseconds, getInstant, MINUTE_MS } from '../../src/core/dates.ts';
import {
  type AttendanceFlag,
  attendanceRecords,
  type NewAttendanceRow,
} from '../../src/database/schema/attendance.ts';
import { correctAttendanceDay } from '../../src/domains/attendance/correction-service.ts';
import { listRecords } from '../../src/domains/attendance/history-repository.ts';
import { finalizeAttendanceDays } from '../../src/domains/attendance/recompute-service.ts';
import { listCalendarDays } from '../../src/domains/calendar/service.ts';
import { HISTORY_DAY_COUNT } from './calendar.ts';
import { createActor, createPastContext, type Demo } from './demo.ts';

const FLAGS_BY_REMAINDER: Partial<Record<number, AttendanceFlag>> = {
  3: 'offline',
  5: 'off_campus_check_out',
};

/** `variant` spreads the times, and makes about one day in nine late. */
function buildRecord(
  demo: Demo,
  staffId: string,
  date: string,
  variant: number,
): NewAttendanceRow & { checkIn: Date } {
  const { lateThreshold, morningEndTime, afternoonStartTime, workdayEndTime } =
    demo.units.mathematics;
  const isLate = variant % 9 === 0;
  const getOffsetInstant = (clockTime: string, offsetMinutes: number): Date =>
    addMilliseconds(getInstant(date, clockTime, demo.timeZone), offsetMinutes * MINUTE_MS);
  const checkIn = getOffsetInstant(isLate ? '07:38' : '07:04', (variant * 7) % 24);
  const flag = date < demo.today ? FLAGS_BY_REMAINDER[variant % 13] : undefined;
  return {
    staffId,
    date,
    status: isLate ? 'late' : 'present',
    checkIn,
    checkInReceivedAt: flag === 'offline' ? addMilliseconds(checkIn, 47 * MINUTE_MS) : null,
    checkOut: date < demo.today ? getOffsetInstant('16:35', (variant * 11) % 55) : null,
    inLat: testLogins.campus.lat,
    inLng: testLogins.campus.lng,
    flags: flag ? [flag] : [],
    dayType: 'working',
    lateThreshold,
    morningEndTime,
    afternoonStartTime,
    workdayEndTime,
  };
}

/** HR corrects one of a colleague's late days. */
async function seedCorrection(context: AppContext, demo: Demo): Promise<void> {
  const { id } = demo.staff.colleague4;
  const range = { from: addDays(demo.today, -HISTORY_DAY_COUNT), to: addDays(demo.today, -3) };
  const record = (await listRecords(context.database, { staffId: id, ...range })).findLast(
    ({ status }) => status === 'late',
  );
  if (!record) throw new Error(`No late record from ${range.from} to ${range.to}`);
  await correctAttendanceDay(
    createPastContext(context, demo, -2, '10:20'),
    await createActor(context, demo.staff.hr),
    { id, date: record.date },
    { status: 'present', reason: 'Collected exam papers from the printer before coming in.' },
  );
}

export async function seedAttendance(context: AppContext, demo: Demo): Promise<void> {
  const { today } = demo;
  const loginEmails = Object.values(testLogins.accounts).map(({ email }) => email);
  const days = await listCalendarDays(context.database, {
    from: addDays(today, -HISTORY_DAY_COUNT),
    to: today,
  });
  const workingDates = days
    .filter(({ dayType }) => dayType === 'working')
    .map(({ date }) => date)
    .reverse();

  for (const [staffIndex, member] of Object.values(demo.staff).entries()) {
    if (member.unitId === demo.units.physics.id) continue;
    // The test logins have not checked in today, and the lecturer missed yesterday.
    const skippedDates = [
      ...(loginEmails.includes(member.email) ? [today] : []),
      ...(member === demo.staff.lecturer ? [addDays(today, -1)] : []),
    ];
    const records = workingDates
      .map((date, dateIndex) => buildRecord(demo, member.id, date, 6 + dateIndex + staffIndex * 4))
      .filter(
        ({ date, checkIn }) =>
          date >= member.startDate &&
          !skippedDates.includes(date) &&
          checkIn <= context.clock.now(),
      );
    if (records.length > 0) await context.database.insert(attendanceRecords).values(records);
  }
  await finalizeAttendanceDays(context);
  await seedCorrection(context, demo);
}
