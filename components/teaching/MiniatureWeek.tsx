import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CalendarDay, Schedule } from '@/core/api/generated';
import { getDayOfMonth } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import { getHourRange } from '@/domains/teaching/scheduleLayout';
import { isChanged } from '@/domains/teaching/sessionChange';
import { radii, sizes, spacing } from '@/tokens';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DayTrack } from './DayTrack';
import { useSessionFormatters } from './useSessionFormatters';

const MAX_DATE_FONT_SCALE = 1.2;

interface MiniatureWeekProps {
  schedule: Schedule;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function MiniatureWeek({
  schedule,
  selectedDate,
  onSelectDate,
}: MiniatureWeekProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatTime, getLocalDate } = useFormatters();
  const { formatLoad } = useSessionFormatters();
  const today = useToday();
  const hasSessions = schedule.items.length > 0;
  const hasTracks = hasSessions || schedule.days.some(({ holidayName }) => holidayName !== null);
  const hourRange = getHourRange(schedule.items, formatTime);

  function renderDay({ date, holidayName }: CalendarDay): ReactNode {
    const sessions = schedule.items.filter(({ startsAt }) => getLocalDate(startsAt) === date);
    const isToday = date === today;
    const isSelected = date === selectedDate;
    const hasChange = sessions.some(isChanged);
    return (
      <Touchable
        key={date}
        role="tab"
        aria-label={joinMetadata(
          formatDate(date, 'long'),
          isToday && t('dates.today'),
          holidayName,
          formatLoad(sessions),
          hasChange && t('teaching.change.title'),
        )}
        aria-selected={isSelected}
        onPress={() => onSelectDate(date)}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        <Text variant="tabLabel" color={isSelected ? 'primary' : 'secondaryText'} numberOfLines={1}>
          {formatDate(date, 'weekday')}
        </Text>
        <Column align="center" justify="center" style={[styles.date, isToday && styles.today]}>
          <Text
            variant="rowTitle"
            color={isToday ? 'onFill' : 'text'}
            maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}
          >
            {getDayOfMonth(date)}
          </Text>
        </Column>
        {hasTracks && (
          <DayTrack sessions={sessions} hourRange={hourRange} isHoliday={holidayName !== null} />
        )}
        <View style={styles.dotSlot}>{hasChange && <View style={styles.dot} />}</View>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <Row role="tablist" style={styles.days}>
        {schedule.days.map(renderDay)}
      </Row>
      {hasSessions && (
        <Row wrap justify="space-between" style={styles.legend}>
          {schedule.items.some(isChanged) ? (
            <Row gap="xs">
              <View style={styles.dot} />
              <Text variant="eyebrow" color="secondaryText">
                {t('teaching.change.title')}
              </Text>
            </Row>
          ) : (
            <Text variant="time" color="secondaryText">
              {`${formatHour(hourRange.firstHour)}–${formatHour(hourRange.lastHour)}`}
            </Text>
          )}
          <Text variant="eyebrow" color="secondaryText">
            {formatLoad(schedule.items)}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  days: { gap: 0 },
  day: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.input },
  selectedDay: { backgroundColor: colors.tones.primary.tint },
  date: { minWidth: sizes.largeIcon, height: sizes.largeIcon, borderRadius: radii.pill },
  today: { backgroundColor: colors.tones.primary.fill },
  dotSlot: { height: sizes.dot, marginTop: spacing.xs },
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.warning.fill,
  },
  legend: { paddingHorizontal: spacing.sm },
}));
