import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Calendar from 'lucide-react-native/icons/calendar';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hash from 'lucide-react-native/icons/hash';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Stamp from 'lucide-react-native/icons/stamp';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import Type from 'lucide-react-native/icons/type';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';

import type {
  ProcessFormField,
  ProcessGroup,
  ProcessStatus,
  ProcessStep,
  StepAssignee,
} from '@/core/api/generated';
import type { Tone } from '@/tokens';

import type { Appearance } from '../ui/appearance';

export const GROUP_APPEARANCES: Record<ProcessGroup, Appearance> = {
  proposal: { icon: Lightbulb, tone: 'processes' },
  professional: { icon: GraduationCap, tone: 'lecturers' },
  administrative: { icon: Stamp, tone: 'hr' },
};

export const STATUS_TONES: Record<ProcessStatus | ProcessStep['state'], Tone> = {
  in_progress: 'warning',
  active: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
  waiting: 'neutral',
};

export const ASSIGNEE_ICONS: Record<StepAssignee['kind'], LucideIcon> = {
  unit_head: UserCheck,
  office: Building,
  colleague: User,
  hr: Users,
  hr_fallback: Users,
  nobody: UserX,
};

export const FIELD_ICONS: Record<ProcessFormField['type'], LucideIcon> = {
  text: Type,
  multiline: TextAlignStart,
  number: Hash,
  date: Calendar,
  select: ListChecks,
  boolean: ToggleLeft,
  file: Paperclip,
  staff: User,
};
