import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TeachingSession } from '@/core/api/generated';
import { MINUTES_PER_HOUR, parseMinutes } from '@/core/dates';
import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles, useColors } from '@/core/theme';
import {
  buildClusters,
  getDurationMinutes,
  type HourRange,
} from '@/domains/teaching/scheduleLayout';
import { getCategoryTone, radii, sizes, spacing } from '@/tokens';

import { STATUS_APPEARANCES } from '../attendance/statusAppearance';
import { Icon } from '../ui/Icon';

const TRACK_HEIGHT = 104;
const MARK_GAP = 1;
const { holiday } = STATUS_APPEARANCES;

interface DayTrackProps {
  sessions: TeachingSession[];
  hourRange: HourRange;
  isHoliday: boolean;
}

/** One day of the miniature week: a mark per session, at its time and in its course's colour. */
export function DayTrack({
  sessions,
  hourRange: { firstHour, lastHour },
  isHoliday,
}: DayTrackProps): ReactNode {
  const styles = useStyles();
  const { tones } = useColors();
  const { formatTime } = useFormatters();
  const heightPerMinute = TRACK_HEIGHT / ((lastHour - firstHour) * MINUTES_PER_HOUR);

  function renderColumn(
    column: TeachingSession[],
    index: number,
    columns: TeachingSession[][],
  ): ReactNode[] {
    return column.map((session) => (
      <View
        key={session.id}
        style={[
          styles.mark,
          {
            top:
              (parseMinutes(formatTime(session.startsAt)) - firstHour * MINUTES_PER_HOUR) *
              heightPerMinute,
            height: getDurationMinutes(session) * heightPerMinute - MARK_GAP,
            left: `${(100 * index) / columns.length}%`,
            width: `${100 / columns.length}%`,
          },
          session.status === 'cancelled'
            ? styles.cancelled
            : { backgroundColor: tones[getCategoryTone(session.course)].fill },
        ]}
      />
    ));
  }

  return (
    <View style={[styles.track, isHoliday && styles.holiday]}>
      {buildClusters(sessions).flatMap(({ columns }) => columns.flatMap(renderColumn))}
      {isHoliday && <Icon icon={holiday.icon} color={holiday.tone} size={sizes.smallIcon} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.largeIcon,
    height: TRACK_HEIGHT,
    marginTop: spacing.xs,
    borderRadius: radii.mark,
    backgroundColor: colors.inset,
  },
  holiday: { backgroundColor: colors.tones[holiday.tone].tint },
  mark: { position: 'absolute', minHeight: spacing.xs, borderRadius: radii.mark },
  cancelled: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.secondaryText },
}));
