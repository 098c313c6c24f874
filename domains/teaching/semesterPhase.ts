import type { Semester } from '@/core/api/generated';

export type SemesterPhase = 'upcoming' | 'current' | 'ended';

export function getSemesterPhase({ start, end }: Semester, today: string): SemesterPhase {
  if (today < start) return 'upcoming';
  return today > end ? 'ended' : 'current';
}
