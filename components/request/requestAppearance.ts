import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WalletMinimal from 'lucide-react-native/icons/wallet-minimal';
import X from 'lucide-react-native/icons/x';

import type { LeaveCategory, RequestStatus, StaffRequest } from '@/core/api/generated';

import type { Appearance } from '../ui/appearance';

/** The kinds that My Requests offers to create. */
export const REQUEST_KINDS = ['leave', 'overtime', 'explanation', 'class_change'] as const;

export const KIND_APPEARANCES: Record<StaffRequest['kind'], Appearance> = {
  leave: { icon: TreePalm, tone: 'leave' },
  overtime: { icon: Timer, tone: 'work' },
  explanation: { icon: MessageSquareText, tone: 'pink' },
  class_change: { icon: CalendarClock, tone: 'lecturers' },
  leave_cancellation: { icon: CalendarX, tone: 'neutral' },
};

export const LEAVE_APPEARANCES: Record<LeaveCategory, Appearance> = {
  leave: KIND_APPEARANCES.leave,
  arrive_late: { icon: LogIn, tone: 'lecturers' },
  leave_early: { icon: LogOut, tone: 'lecturers' },
  official_business: { icon: Briefcase, tone: 'lecturers' },
};

/** By the code of a preset leave type. Any other type has the icon of its category. */
const LEAVE_TYPE_ICONS = new Map<string, LucideIcon>([
  ['sick', Thermometer],
  ['personal', House],
  ['parental', Baby],
  ['study', GraduationCap],
  ['unpaid', WalletMinimal],
]);

export const REQUEST_STATUS_APPEARANCES: Record<RequestStatus, Appearance> = {
  pending: { icon: Clock, tone: 'warning' },
  approved: { icon: Check, tone: 'success' },
  rejected: { icon: X, tone: 'danger' },
  withdrawn: { icon: Undo2, tone: 'neutral' },
};

export function getLeaveAppearance(code: string, category: LeaveCategory): Appearance {
  const { icon, tone } = LEAVE_APPEARANCES[category];
  return { icon: LEAVE_TYPE_ICONS.get(code) ?? icon, tone };
}

export function getRequestAppearance(request: StaffRequest): Appearance {
  return request.kind === 'leave'
    ? getLeaveAppearance(request.payload.leaveType, request.leaveCategory)
    : KIND_APPEARANCES[request.kind];
}
