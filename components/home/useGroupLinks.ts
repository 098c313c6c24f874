import type { Href } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import IdCard from 'lucide-react-native/icons/id-card';
import Inbox from 'lucide-react-native/icons/inbox';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Route from 'lucide-react-native/icons/route';
import Send from 'lucide-react-native/icons/send';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/domains/auth/account';
import { useHomeQuery } from '@/domains/home/queries';

import type { ListRowProps } from '../ui/ListRow';
import type { GroupName } from './groups';
import { useHomeFigures } from './useHomeFigures';

interface GroupLink extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'badgeCount'> {
  href: Href;
  isHidden?: boolean;
}

export function useGroupLinks(): Record<GroupName | 'unit', GroupLink[]> {
  const { t } = useTranslation();
  const { role, unitName } = useAccount();
  const figures = useHomeFigures();
  const approvalCount = useHomeQuery().data?.pendingApprovalCount ?? 0;

  return {
    hr: [
      {
        href: '/attendance',
        icon: CalendarCheck,
        title: t('attendance.title'),
        subtitle: t('home.hints.attendance'),
      },
      { href: '/requests', icon: Send, title: t('request.title'), subtitle: figures.requests },
      {
        href: '/approvals',
        icon: Inbox,
        title: t('approval.title'),
        subtitle: figures.approvals,
        badgeCount: approvalCount,
        isHidden: role === 'lecturer' && approvalCount === 0,
      },
      {
        href: '/leave-balance',
        icon: TreePalm,
        title: t('request.adjustment.title'),
        subtitle: figures.hr,
      },
      {
        href: '/profile',
        icon: IdCard,
        title: t('profile.title'),
        subtitle: t('home.hints.profile'),
      },
    ],
    unit: [
      {
        href: '/unit-today',
        icon: Users,
        title: t('attendance.unitToday.title'),
        subtitle: t('attendance.unitToday.hint'),
      },
      {
        href: '/timesheet',
        icon: FileSpreadsheet,
        title: t('timesheet.title'),
        subtitle: t('timesheet.summary'),
      },
      {
        href: '/acting-head',
        icon: UserCheck,
        title: t('approval.actingHead.title'),
        subtitle: t('home.hints.actingHead'),
      },
    ],
    work: [
      {
        href: '/tasks?scope=mine',
        icon: CircleCheckBig,
        title: t('home.myTasks'),
        subtitle: figures.work,
      },
      { href: '/tasks?scope=unit', icon: Users, title: t('home.unitTasks'), subtitle: unitName },
      {
        href: '/tasks/statistics',
        icon: ChartColumn,
        title: t('task.statistics.title'),
        subtitle: t('home.hints.statistics'),
      },
    ],
    lecturers: [
      {
        href: '/schedule',
        icon: CalendarDays,
        title: t('teaching.schedule.title'),
        subtitle: figures.lecturers,
      },
      {
        href: '/documents',
        icon: FolderOpen,
        title: t('document.title'),
        subtitle: t('home.hints.documents'),
      },
      {
        href: '/semester-overview',
        icon: ChartPie,
        title: t('overview.title'),
        subtitle: t('home.hints.overview'),
      },
    ],
    processes: [
      {
        href: '/processes/library',
        icon: LibraryBig,
        title: t('process.library.title'),
        subtitle: t('home.hints.library'),
      },
      {
        href: '/processes',
        icon: Route,
        title: t('process.list.title'),
        subtitle: figures.processes,
      },
    ],
  };
}
