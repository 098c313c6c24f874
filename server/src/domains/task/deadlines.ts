import { addDays, type DateRange, getInstant, getLocalDate } from '../../core/dates.ts';
import type { TaskRow } from '../../database/schema/task.ts';
import type { NewTask, Task } from './schemas.ts';

const DUE_WINDOW_DAYS = 7;

/** `start` is inclusive and `end` exclusive. An absent bound is unlimited. */
export interface InstantRange {
  start?: Date;
  end?: Date;
}

/** The instants that divide deadlines by urgency. */
export interface DueBounds {
  now: Date;
  todayStart: Date;
  todayEnd: Date;
  dueWindowEnd: Date;
}

export function getDayStart(date: string, dayOffset: number, timeZone: string): Date {
  return getInstant(addDays(date, dayOffset), '00:00', timeZone);
}

export function getDueBounds(now: Date, timeZone: string): DueBounds {
  const today = getLocalDate(now, timeZone);
  return {
    now,
    todayStart: getDayStart(today, 0, timeZone),
    todayEnd: getDayStart(today, 1, timeZone),
    dueWindowEnd: getDayStart(today, DUE_WINDOW_DAYS + 1, timeZone),
  };
}

export function getInstantRange({ from, to }: Partial<DateRange>, timeZone: string): InstantRange {
  return {
    start: from ? getDayStart(from, 0, timeZone) : undefined,
    end: to ? getDayStart(to, 1, timeZone) : undefined,
  };
}

export function resolveDeadline(deadline: NewTask['deadline'], timeZone: string): Date {
  return deadline instanceof Date ? deadline : getInstant(deadline.date, deadline.time, timeZone);
}

type DeadlineState = Pick<TaskRow, 'isOpen' | 'deadline'>;

function getUrgency({ isOpen, deadline }: DeadlineState, bounds: DueBounds): Task['urgency'] {
  if (!isOpen) return 'closed';
  if (deadline < bounds.now) return 'overdue';
  if (deadline < bounds.todayEnd) return 'today';
  return deadline < bounds.dueWindowEnd ? 'next_7_days' : 'later';
}

export function addUrgency<Row extends DeadlineState>(
  row: Row,
  bounds: DueBounds,
): Row & Pick<Task, 'urgency' | 'isOverdue'> {
  const urgency = getUrgency(row, bounds);
  return { ...row, urgency, isOverdue: urgency === 'overdue' };
}
