import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';

import type { TeachingSessionStatus } from '@/core/api/generated';
import type { SessionChange } from '@/domains/teaching/sessionChange';

import type { Appearance } from '../ui/appearance';
import { CLASS_CHANGE_ICONS } from './classChangeActions';

export const SESSION_APPEARANCES: Record<TeachingSessionStatus, Appearance> = {
  scheduled: { tone: 'primary', icon: Clock },
  cancelled: { tone: 'neutral', icon: Ban },
  held: { tone: 'success', icon: Check },
  on_leave: { tone: 'leave', icon: TreePalm },
  no_check_in: { tone: 'danger', icon: X },
  marked_not_held: { tone: 'danger', icon: X },
};

export const CHANGE_APPEARANCES: Record<SessionChange['state'], Appearance> = {
  requested: { tone: 'warning', icon: Clock },
  toMakeUp: { tone: 'warning', icon: CLASS_CHANGE_ICONS.make_up },
  movedTo: { tone: 'neutral', icon: CLASS_CHANGE_ICONS.move },
  movedFrom: { tone: 'warning', icon: CLASS_CHANGE_ICONS.move },
  handedTo: { tone: 'neutral', icon: CLASS_CHANGE_ICONS.substitute },
  takenFrom: { tone: 'warning', icon: CLASS_CHANGE_ICONS.substitute },
};
