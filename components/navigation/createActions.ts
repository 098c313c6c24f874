import type { Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';

import type { Tone } from '@/tokens';

interface CreateAction {
  labelKey: ParseKeys;
  icon: LucideIcon;
  tone: Tone;
  href: Href;
}

export const CREATE_ACTIONS = [
  { labelKey: 'attendance.selfie.add', icon: Camera, tone: 'hr', href: '/attendance' },
] as const satisfies CreateAction[];
