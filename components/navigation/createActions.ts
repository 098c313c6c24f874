import type { Href } from 'expo-router';
import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Upload from 'lucide-react-native/icons/upload';
import Workflow from 'lucide-react-native/icons/workflow';

import type { Tone } from '@/tokens';

import { KIND_APPEARANCES } from '../request/requestAppearance';

interface CreateAction {
  labelKey: ParseKeys;
  icon: LucideIcon;
  tone: Tone;
  href: Href;
}

export const CREATE_ACTIONS = [
  { labelKey: 'request.kinds.leave', ...KIND_APPEARANCES.leave, href: '/requests/leave' },
  { labelKey: 'request.kinds.overtime', ...KIND_APPEARANCES.overtime, href: '/requests/overtime' },
  {
    labelKey: 'request.kinds.explanation',
    ...KIND_APPEARANCES.explanation,
    href: '/requests/explanation',
  },
  { labelKey: 'home.create.task', icon: ListPlus, tone: 'hr', href: '/tasks/new' },
  {
    labelKey: 'home.create.process',
    icon: Workflow,
    tone: 'processes',
    href: '/processes/library',
  },
  { labelKey: 'home.create.upload', icon: Upload, tone: 'lecturers', href: '/documents?upload=1' },
] as const satisfies CreateAction[];
