import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import User from 'lucide-react-native/icons/user';
import Workflow from 'lucide-react-native/icons/workflow';

import type { AuditEntityType, AuditEntry } from '@/core/api/generated';
import type { Tone } from '@/tokens';

export const ENTITY_APPEARANCES: Record<AuditEntityType, { icon: LucideIcon; tone: Tone }> = {
  staff: { icon: User, tone: 'hr' },
  unit: { icon: Building, tone: 'hr' },
  staff_import: { icon: FileSpreadsheet, tone: 'hr' },
  semester: { icon: CalendarRange, tone: 'lecturers' },
  teaching_session: { icon: CalendarClock, tone: 'lecturers' },
  timetable_import: { icon: FileSpreadsheet, tone: 'lecturers' },
  holiday: { icon: PartyPopper, tone: 'work' },
  leave_type: { icon: TreePalm, tone: 'leave' },
  process_template: { icon: Workflow, tone: 'processes' },
  university: { icon: Landmark, tone: 'neutral' },
};

export const ENTITY_TYPES = Object.keys(ENTITY_APPEARANCES) as AuditEntityType[];

export const ACTION_TONES: Record<AuditEntry['action'], Tone> = {
  created: 'success',
  updated: 'neutral',
  deleted: 'danger',
};
