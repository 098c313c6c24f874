import type { Semester } from '@/core/api/generated';
import { countDaysBetween, getWeekStart } from '@/core/dates';

const DAYS_PER_WEEK = 7;

export type SemesterPhase = 'upcoming' | 'current' | 'ended';

export function getSemesterPhase({ start, end }: Semester, today: string): SemesterPhase {
  if (today < start) return 'upcoming';
  return today > end ? 'ended' : 'current';
}

/** Week 1 is the Monday-to-Sunday week of `semesterStart`. */
export function getWeekNumber(semesterStart: string, date: string): number {
  return countDaysBetween(getWeekStart(semesterStart), getWeekStart(date)) / DAYS_PER_WEEK + 1;
}
