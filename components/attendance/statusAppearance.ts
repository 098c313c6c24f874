import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';

import type { AttendanceStatus } from '@/core/api/generated';
import type { Tone } from '@/tokens';

export const STATUS_APPEARANCES: Record<AttendanceStatus, { tone: Tone; icon: LucideIcon }> = {
  present: { tone: 'success', icon: Check },
  late: { tone: 'warning', icon: Clock },
  missing: { tone: 'danger', icon: X },
  leave: { tone: 'leave', icon: TreePalm },
  holiday: { tone: 'processes', icon: Flag },
};

export const EMPTY_TIME = '--:--';
