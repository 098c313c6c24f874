import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from '@/tokens';

export interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}
