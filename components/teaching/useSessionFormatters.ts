import { useTranslation } from 'react-i18next';

import type { TeachingSession, TeachingSessionBrief } from '@/core/api/generated';
import { MINUTES_PER_HOUR } from '@/core/dates';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { getDurationMinutes, type Interval } from '@/domains/teaching/scheduleLayout';

interface SessionFormatters {
  formatTimeRange: (interval: Interval) => string;
  formatRoom: (session: TeachingSessionBrief) => string;
  /** A date that can wrap only after its weekday. */
  formatTileDate: (date: string) => string;
  /** The date, times and room. */
  formatSlot: (session: Interval & { room: string }) => string;
  /** The number and total duration of the sessions that are not cancelled. */
  formatLoad: (sessions: TeachingSession[]) => string;
}

export function useSessionFormatters(): SessionFormatters {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatNumber, getLocalDate } = useFormatters();
  const formatTimeRange = ({ startsAt, endsAt }: Interval): string =>
    `${formatTime(startsAt)}–${formatTime(endsAt)}`;
  return {
    formatTimeRange,
    formatTileDate: (date) =>
      formatDate(date).replace(formatDate(date, 'short'), (text) => text.replaceAll(' ', '\u00A0')),
    formatSlot: (session) =>
      joinMetadata(
        formatDate(getLocalDate(session.startsAt)),
        formatTimeRange(session),
        session.room,
      ),
    formatRoom: ({ room }) => room || t('teaching.noRoom'),
    formatLoad: (sessions) => {
      const planned = sessions.filter(({ status }) => status !== 'cancelled');
      const minuteCount = planned.reduce((sum, session) => sum + getDurationMinutes(session), 0);
      return joinMetadata(
        t('teaching.classCount', { count: planned.length }),
        minuteCount > 0 &&
          t('duration.hours', { hours: formatNumber(minuteCount / MINUTES_PER_HOUR) }),
      );
    },
  };
}
