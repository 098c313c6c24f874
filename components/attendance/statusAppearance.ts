import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';

import type { AttendanceStatus } from '@/core/api/generated';

import type { Appearance } from '../ui/appearance';

export const STATUS_APPEARANCES: Record<AttendanceStatus, Appearance> = {
  present: { tone: 'success', icon: Check },
  late: { tone: 'warning', icon: Clock },
  missing: { tone: 'danger', icon: X },
  leave: { tone: 'leave', icon: TreePalm },
  holiday: { tone: 'processes', icon: Flag },
};

export const EMPTY_TIME = '--:--';
