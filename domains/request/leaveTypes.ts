import type { LeaveCategory } from '@/core/api/generated';

export const LEAVE_GROUPS = ['leave', 'permission'] as const;
export type LeaveGroup = (typeof LEAVE_GROUPS)[number];

export function getLeaveGroup(category: LeaveCategory): LeaveGroup {
  return category === 'leave' ? 'leave' : 'permission';
}

export function isTimedCategory(
  category: LeaveCategory,
): category is 'arrive_late' | 'leave_early' {
  return category === 'arrive_late' || category === 'leave_early';
}
