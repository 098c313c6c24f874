import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceDay, AttendanceRecord } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { hasApprovedRequest } from '@/domains/attendance/historyDays';
import { spacing } from '@/tokens';

import { Icon } from '../ui/Icon';
import { CalendarCell } from './CalendarCell';
import { STATUS_APPEARANCES } from './statusAppearance';

const ADDED_WORK_MARKER = { icon: Plus, tone: 'primary' } as const;

interface DayCellProps {
  day: AttendanceDay;
  record: AttendanceRecord | undefined;
  isToday: boolean;
  isSelectableWhenEmpty: boolean;
  onPress: () => void;
}

/** One day of a calendar. Its status has both a colour and an icon. */
export function DayCell({
  day,
  record,
  isToday,
  isSelectableWhenEmpty,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = record?.status ?? (day.dayType === 'holiday' ? 'holiday' : undefined);
  const appearance = status && STATUS_APPEARANCES[status];
  // Part of a day's leave, or added work, marks a day that has no status of its own.
  const requestMarker = day.leaves.length > 0 ? STATUS_APPEARANCES.leave : ADDED_WORK_MARKER;
  const marker = appearance ?? (hasApprovedRequest(day) ? requestMarker : undefined);
  const description = status
    ? t(`attendance.statuses.${status}`)
    : t(`attendance.dayTypes.${day.dayType}`);

  return (
    <CalendarCell
      date={day.date}
      label={`${formatDate(day.date, 'long')}: ${description}`}
      tone={appearance?.tone}
      isMuted={day.dayType === 'rest' && !status}
      isOutlined={isToday}
      onPress={marker || isSelectableWhenEmpty ? onPress : undefined}
    >
      {marker && <Icon icon={marker.icon} color={marker.tone} size={spacing.md} />}
    </CalendarCell>
  );
}
