import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AttendancePeriod } from '@/core/api/generated';
import { countDaysBetween, listDatesFrom, shiftDate } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { spacing } from '@/tokens';

import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { DayCell } from './DayCell';

const DAYS_PER_WEEK = 7;

interface AttendanceCalendarProps {
  period: AttendancePeriod;
  /** The date of the top left cell, on or before the period's first day. */
  firstCellDate: string;
  onSelectDate: (date: string) => void;
}

export function AttendanceCalendar({
  period: { days, items },
  firstCellDate,
  onSelectDate,
}: AttendanceCalendarProps): ReactNode {
  const { formatDate } = useFormatters();
  const today = useToday();
  const cellCount = countDaysBetween(firstCellDate, days.at(-1)?.date ?? firstCellDate) + 1;
  const weeks = Array.from({ length: Math.ceil(cellCount / DAYS_PER_WEEK) }, (_, weekIndex) =>
    listDatesFrom(shiftDate(firstCellDate, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK),
  );

  function renderCell(date: string): ReactNode {
    const day = days.find((candidate) => candidate.date === date);
    const record = items.find((candidate) => candidate.date === date);
    return (
      <View key={date} style={styles.column}>
        {day && (
          <DayCell
            day={day}
            record={record}
            isToday={date === today}
            onPress={() => onSelectDate(date)}
          />
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs" aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="tabLabel" color="secondaryText" align="center" fill>
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </Row>
      {weeks.map((dates) => (
        <Row key={dates[0]} gap="xs">
          {dates.map(renderCell)}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  weekdays: { paddingVertical: spacing.xs },
  column: { flex: 1 },
});
