import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import Workflow from 'lucide-react-native/icons/workflow';

import type { AuditEntityType, AuditEntry } from '@/core/api/generated';
import type { Tone } from '@/tokens';

import type { Appearance } from '../ui/appearance';

export const ENTITY_APPEARANCES: Record<AuditEntityType, Appearance> = {
  staff: { icon: User, tone: 'hr' },
  unit: { icon: Building, tone: 'hr' },
  acting_head: { icon: UserCheck, tone: 'hr' },
  campus: { icon: MapPin, tone: 'hr' },
  attendance_day: { icon: ClipboardPen, tone: 'hr' },
  staff_import: { icon: FileSpreadsheet, tone: 'hr' },
  semester: { icon: CalendarRange, tone: 'lecturers' },
  teaching_session: { icon: CalendarClock, tone: 'lecturers' },
  teaching_quota: { icon: Target, tone: 'lecturers' },
  timetable_import: { icon: FileSpreadsheet, tone: 'lecturers' },
  holiday: { icon: PartyPopper, tone: 'work' },
  leave_type: { icon: TreePalm, tone: 'leave' },
  leave_balance: { icon: Scale, tone: 'leave' },
  process_template: { icon: Workflow, tone: 'processes' },
  university: { icon: Landmark, tone: 'neutral' },
};

export const ENTITY_TYPES = Object.keys(ENTITY_APPEARANCES) as AuditEntityType[];

export const ACTION_TONES: Record<AuditEntry['action'], Tone> = {
  created: 'success',
  updated: 'neutral',
  deleted: 'danger',
};
