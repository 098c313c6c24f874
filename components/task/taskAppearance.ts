import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Equal from 'lucide-react-native/icons/equal';
import Flag from 'lucide-react-native/icons/flag';

import type { TaskPriority, TaskStatus, TaskUrgency } from '@/core/api/generated';
import type { Tone } from '@/tokens';

import type { Appearance } from '../ui/appearance';

export const STATUS_APPEARANCES: Record<TaskStatus, Appearance> = {
  todo: { icon: CircleDashed, tone: 'work' },
  in_progress: { icon: CircleDot, tone: 'primary' },
  done: { icon: Check, tone: 'success' },
  cancelled: { icon: Ban, tone: 'neutral' },
};

export const PRIORITY_APPEARANCES: Record<TaskPriority, Appearance> = {
  low: { icon: ArrowDown, tone: 'neutral' },
  normal: { icon: Equal, tone: 'neutral' },
  high: { icon: Flag, tone: 'danger' },
};

export const URGENCY_TONES: Record<TaskUrgency, Tone> = {
  overdue: 'danger',
  today: 'primary',
  next_7_days: 'warning',
  later: 'neutral',
  closed: 'neutral',
};
