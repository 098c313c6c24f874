import { type Href, router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Target from 'lucide-react-native/icons/target';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminSummary } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useAccount } from '@/domains/auth/account';
import { formatTimeZoneName } from '@/domains/calendar/timeZones';
import type { Tone } from '@/tokens';

import { RowCard } from '../ui/Card';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

interface MenuSectionProps {
  title: string;
  tone: Tone;
  rows: (ListRowProps & { href: Href })[];
}

function MenuSection({ title, tone, rows }: MenuSectionProps): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
      <RowCard>
        {rows.map(({ href, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            tone={tone}
            {...rowProps}
            onPress={() => router.push(href)}
          />
        ))}
      </RowCard>
    </>
  );
}

export function AdminMenu({ summary }: { summary: AdminSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { timeZone } = useAccount();
  const { accounts, unitWithoutHeadCount, pendingProfileChangeCount, nextHoliday, lastChangeAt } =
    summary;

  return (
    <>
      <MenuSection
        title={t('admin.sections.people')}
        tone="hr"
        rows={[
          {
            href: '/admin/staff',
            icon: Users,
            title: t('staff.title'),
            subtitle: joinMetadata(
              t('staff.activeCount', { count: accounts.activeCount }),
              accounts.uninvitedCount > 0 &&
                t('admin.uninvitedCount', { count: accounts.uninvitedCount }),
            ),
          },
          {
            href: '/admin/units',
            icon: Building,
            title: t('unit.title'),
            subtitle: joinMetadata(
              t('unit.unitCount', { count: summary.unitCount }),
              unitWithoutHeadCount > 0 &&
                t('admin.withoutHeadCount', { count: unitWithoutHeadCount }),
            ),
          },
          {
            href: '/admin/profile-changes',
            icon: UserCheck,
            title: t('profile.queue.title'),
            subtitle:
              pendingProfileChangeCount > 0
                ? t('admin.profileChangeCount', { count: pendingProfileChangeCount })
                : t('admin.noProfileChanges'),
            badgeCount: pendingProfileChangeCount,
          },
          {
            href: '/admin/import/staff',
            icon: FileSpreadsheet,
            title: t('spreadsheetImport.staff.title'),
            subtitle: t('admin.importHint'),
          },
        ]}
      />
      <MenuSection
        title={t('admin.sections.teaching')}
        tone="lecturers"
        rows={[
          {
            href: '/admin/semesters',
            icon: CalendarRange,
            title: t('teaching.semesters.title'),
            subtitle: t('admin.semesterCount', { count: summary.semesterCount }),
          },
          {
            href: '/admin/timetable',
            icon: CalendarClock,
            title: t('teaching.timetable.title'),
            subtitle: t('admin.upcomingSessionCount', { count: summary.upcomingSessionCount }),
          },
          {
            href: '/admin/quotas',
            icon: Target,
            title: t('teaching.workload.quotas.title'),
            subtitle: t('teaching.workload.quotas.hint'),
          },
          {
            href: '/admin/import/timetable',
            icon: FileSpreadsheet,
            title: t('spreadsheetImport.timetable.title'),
            subtitle: t('admin.importHint'),
          },
        ]}
      />
      <MenuSection
        title={t('admin.sections.university')}
        tone="neutral"
        rows={[
          {
            href: '/admin/holidays',
            icon: PartyPopper,
            tone: 'work',
            title: t('calendar.holidays.title'),
            subtitle: nextHoliday
              ? joinMetadata(nextHoliday.name, formatDate(nextHoliday.date))
              : t('admin.noUpcomingHoliday'),
          },
          {
            href: '/admin/campuses',
            icon: MapPin,
            tone: 'hr',
            title: t('unit.campuses.title'),
            subtitle: t('unit.campuses.eyebrow'),
          },
          {
            href: '/admin/leave-types',
            icon: TreePalm,
            tone: 'leave',
            title: t('request.leaveTypes.title'),
            subtitle: t('admin.leaveTypeCount', { count: summary.leaveTypeCount }),
          },
          {
            href: '/admin/templates',
            icon: Workflow,
            tone: 'processes',
            title: t('process.admin.title'),
            subtitle: t('admin.templateCount', { count: summary.templateCount }),
          },
          {
            href: '/admin/university',
            icon: Landmark,
            title: t('calendar.university.title'),
            subtitle: joinMetadata(
              formatTimeZoneName(timeZone),
              t('calendar.periods.periodCount', { count: summary.periodCount }),
            ),
          },
          {
            href: '/admin/audit',
            icon: ScrollText,
            title: t('audit.title'),
            subtitle: lastChangeAt
              ? t('admin.lastChange', { time: formatDateTime(lastChangeAt) })
              : t('audit.emptyTitle'),
          },
        ]}
      />
    </>
  );
}
