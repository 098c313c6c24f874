import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { computeDayProgress, type DayState } from '@/domains/attendance/dayState';

import type { StatusChipProps } from '../ui/StatusChip';
import { STATUS_APPEARANCES } from './statusAppearance';

interface DaySummary {
  currentTime: string;
  headline: string;
  chip: StatusChipProps;
  /** Null before the check-in. */
  progress: { fraction: number; duration: string } | null;
}

/** The words that Home and the Attendance screen use for today. */
export function useDaySummary(day: DayState): DaySummary {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const currentTime = formatTime(useNow());
  const { record, checkIn, checkOut, lateThreshold } = day;

  function getHeadline(): string {
    if (checkOut) return t('attendance.today.completed');
    if (checkIn) return t('attendance.today.checkedIn', { time: formatTime(checkIn) });
    return t(day.isRequired ? 'attendance.today.notCheckedIn' : 'attendance.today.notRequired');
  }

  function getChip(): StatusChipProps {
    if (day.hasPendingCheck)
      return { label: t('attendance.today.queued'), tone: 'warning', icon: CloudUpload };
    if (record?.status === 'leave' && day.leaves[0])
      return { label: day.leaves[0].leaveTypeName, ...STATUS_APPEARANCES.leave };
    if (record)
      return {
        label: t(`attendance.statuses.${record.status}`),
        ...STATUS_APPEARANCES[record.status],
      };
    if (lateThreshold === null) {
      const label =
        day.dayType === 'working'
          ? t('attendance.tabs.today')
          : t(`attendance.dayTypes.${day.dayType}`);
      return { label: day.holidayName ?? label, tone: 'neutral', icon: Sun };
    }
    return currentTime > lateThreshold
      ? {
          label: t('attendance.today.overdue', { time: lateThreshold }),
          tone: 'warning',
          icon: Clock,
        }
      : { label: t('attendance.today.due', { time: lateThreshold }), tone: 'primary', icon: Clock };
  }

  function getProgress(): DaySummary['progress'] {
    if (!checkIn) return null;
    const endTime = checkOut ? formatTime(checkOut) : currentTime;
    const { elapsedMinutes, fraction } = computeDayProgress(
      formatTime(checkIn),
      endTime,
      day.expectedEndTime,
    );
    return {
      fraction,
      duration: t('attendance.today.duration', {
        hours: Math.floor(elapsedMinutes / 60),
        minutes: elapsedMinutes % 60,
      }),
    };
  }

  return { currentTime, headline: getHeadline(), chip: getChip(), progress: getProgress() };
}
