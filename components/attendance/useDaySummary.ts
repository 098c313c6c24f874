import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/core/hooks/useNow';
import { formatDuration } from '@/core/i18n/duration';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { computeDayProgress, type DayState } from '@/domains/attendance/dayState';

import type { StatusChipProps } from '../ui/StatusChip';
import { STATUS_APPEARANCES } from './statusAppearance';

interface DaySummary {
  currentTime: string;
  headline: string;
  /** Set in timetable mode, before the check-in. */
  classSummary: string | null;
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

  function getClassSummary(): string | null {
    if (checkIn || !day.firstClass) return null;
    const { startTime: time, room } = day.firstClass;
    return joinMetadata(t('attendance.today.firstClass', { time }), room);
  }

  function describeFreeDay(): string {
    if (day.dayType !== 'working')
      return day.holidayName ?? t(`attendance.dayTypes.${day.dayType}`);
    const hasNoClass = day.attendanceMode === 'timetable' && !day.isRequired;
    return t(hasNoClass ? 'attendance.today.noClasses' : 'attendance.tabs.today');
  }

  function describeElapsedTime(elapsedMinutes: number): string {
    if (elapsedMinutes > 0) return formatDuration(elapsedMinutes);
    return t(checkOut ? 'attendance.today.underMinute' : 'attendance.today.justStarted');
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
    if (lateThreshold === null) return { label: describeFreeDay(), tone: 'neutral', icon: Sun };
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
    return { fraction, duration: describeElapsedTime(elapsedMinutes) };
  }

  return {
    currentTime,
    headline: getHeadline(),
    classSummary: getClassSummary(),
    chip: getChip(),
    progress: getProgress(),
  };
}
