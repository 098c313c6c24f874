import type { LucideIcon } from 'lucide-react-native';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Users from 'lucide-react-native/icons/users';
import Workflow from 'lucide-react-native/icons/workflow';

/** Each name is also the group's tone. */
export const GROUP_NAMES = ['hr', 'work', 'lecturers', 'processes'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

export const GROUP_ICONS: Record<GroupName, LucideIcon> = {
  hr: Users,
  work: BriefcaseBusiness,
  lecturers: GraduationCap,
  processes: Workflow,
};
