import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';

import type { TeachingSessionStatus } from '@/core/api/generated';
import type { Tone } from '@/tokens';

export const SESSION_APPEARANCES: Record<TeachingSessionStatus, { tone: Tone; icon: LucideIcon }> =
  {
    scheduled: { tone: 'primary', icon: Clock },
    cancelled: { tone: 'neutral', icon: Ban },
    held: { tone: 'success', icon: Check },
    on_leave: { tone: 'leave', icon: TreePalm },
    no_check_in: { tone: 'danger', icon: X },
    marked_not_held: { tone: 'danger', icon: X },
  };
