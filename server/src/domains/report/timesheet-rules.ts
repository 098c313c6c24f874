import type { DateRange } from '../../core/dates.ts';
import type { Language } from '../../core/language.ts';
import type { LeaveCategory, LeaveTypeRow } from '../../database/schema/request.ts';
import { type DayExplanation, sumAddedWorkHours } from '../attendance/explanation-rules.ts';
import type { CalendarDay, DayType } from '../calendar/schemas.ts';
import type { LeaveUsage } from '../request/balance-rules.ts';
import { getDurationMinutes } from '../request/kinds/overtime-service.ts';
import { type BookedLeave, sumWorkingDays } from '../request/leave-days.ts';
import type { OvertimePayload } from '../request/schemas.ts';
import type { DayRecord } from './timesheet-columns.ts';
import type { DayOutcome, TimesheetEntry } from './timesheet-schemas.ts';

/** What every person's month has in common. */
export interface TimesheetMonth {
  range: DateRange;
  calendarDays: CalendarDay[];
  /** The types that are counted in days, in order of creation. */
  leaveTypes: LeaveTypeRow[];
  language: Language;
}

export interface StaffMonthRow extends Pick<
  TimesheetEntry,
  | 'id'
  | 'fullName'
  | 'avatarPath'
  | 'staffCode'
  | 'unitName'
  | 'unexplainedDayCount'
  | 'pendingRequestCount'
  | 'teachingHours'
> {
  startDate: string;
  deactivationDate: string | null;
  recordsByDate: Record<string, DayRecord>;
  overtimes: OvertimePayload[];
  explanations: DayExplanation[];
}

export interface TimesheetDay {
  dayType: DayType;
  outcome: DayOutcome | null;
  leaves: BookedLeave[];
  leaveFraction: number;
  /** The part of the day that required attendance: 0, 0.5 or 1. */
  requiredFraction: number;
}

export interface StaffMonth {
  entry: TimesheetEntry;
  days: TimesheetDay[];
}

/** A permission to arrive late or leave early only moves a threshold. */
export function isCountedInDays({ category }: { category: LeaveCategory }): boolean {
  return category === 'leave' || category === 'official_business';
}

export function isExtraDay({ outcome, requiredFraction }: TimesheetDay): boolean {
  return outcome === 'present' && requiredFraction === 0;
}

/** Keeps the approved days that fall within the person's employment. */
function selectCountedLeaves(
  leaves: BookedLeave[],
  { startDate, deactivationDate }: StaffMonthRow,
): BookedLeave[] {
  return leaves
    .filter((leave) => leave.isApproved && isCountedInDays(leave))
    .map((leave) => ({
      ...leave,
      from: leave.from < startDate ? startDate : leave.from,
      to: deactivationDate && deactivationDate < leave.to ? deactivationDate : leave.to,
    }))
    .filter(({ from, to }) => from <= to);
}

function buildDay(
  { date, dayType }: CalendarDay,
  record: DayRecord | undefined,
  usage: LeaveUsage,
): TimesheetDay {
  const leaves = usage.leaves.filter(
    ({ from, to }) => dayType === 'working' && from <= date && date <= to,
  );
  const isRequired = record?.isScheduled && record.outcome !== 'leave';
  const leaveFraction = sumWorkingDays(leaves, usage.calendar, { from: date, to: date });
  return {
    dayType,
    outcome: record?.outcome ?? null,
    leaves,
    leaveFraction,
    requiredFraction: isRequired ? 1 - leaveFraction : 0,
  };
}

function sumRequiredDays(days: TimesheetDay[], outcome: DayOutcome): number {
  return days.reduce((sum, day) => sum + (day.outcome === outcome ? day.requiredFraction : 0), 0);
}

function sumLeaveDays(
  { leaves, calendar }: LeaveUsage,
  { leaveTypes, range, language }: TimesheetMonth,
): TimesheetEntry['leaves'] {
  return leaveTypes.flatMap(({ id, code, names }) => {
    const typeLeaves = leaves.filter(({ leaveTypeId }) => leaveTypeId === id);
    const dayCount = sumWorkingDays(typeLeaves, calendar, range);
    return dayCount > 0 ? { leaveType: code, leaveTypeName: names[language], dayCount } : [];
  });
}

function sumOvertimeHours(
  overtimes: OvertimePayload[],
  calendarDays: CalendarDay[],
): TimesheetEntry['overtimeHours'] {
  const hours = { working: 0, rest: 0, holiday: 0 };
  for (const overtime of overtimes) {
    const day = calendarDays.find(({ date }) => date === overtime.date);
    if (day) hours[day.dayType] += getDurationMinutes(overtime) / 60;
  }
  return hours;
}

export function computeStaffMonth(
  row: StaffMonthRow,
  bookedUsage: LeaveUsage,
  month: TimesheetMonth,
): StaffMonth {
  const { recordsByDate, overtimes, explanations, ...fields } = row;
  const usage = { ...bookedUsage, leaves: selectCountedLeaves(bookedUsage.leaves, row) };
  const days = month.calendarDays.map((day) => buildDay(day, recordsByDate[day.date], usage));
  const workedDays = sumRequiredDays(days, 'present') + sumRequiredDays(days, 'late');
  const absentDays = sumRequiredDays(days, 'absent');
  const incompleteDays = sumRequiredDays(days, 'incomplete');
  const entry = {
    ...fields,
    outcomes: days.map(({ outcome }) => outcome),
    requiredDays: workedDays + absentDays + incompleteDays,
    workedDays,
    absentDays,
    incompleteDays,
    lateCount: days.filter(({ outcome }) => outcome === 'late').length,
    extraDays: days.filter(isExtraDay).length,
    leaves: sumLeaveDays(usage, month),
    addedHours: month.calendarDays.reduce(
      (sum, { date }) => sum + sumAddedWorkHours(explanations, date),
      0,
    ),
    overtimeHours: sumOvertimeHours(overtimes, month.calendarDays),
  };
  return { entry, days };
}
