import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween, listDatesFrom, shiftDate } from '@/core/dates';
import { useFormatters } from '@/core/i18n/useFormatters';
import { spacing } from '@/tokens';

import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';

const DAYS_PER_WEEK = 7;

interface CalendarGridProps<Day> {
  days: Day[];
  /** The date of the top left cell, on or before the first of `days`. */
  firstCellDate: string;
  renderDay: (day: Day) => ReactNode;
  legend?: ReactNode;
}

export function CalendarGrid<Day extends { date: string }>({
  days,
  firstCellDate,
  renderDay,
  legend,
}: CalendarGridProps<Day>): ReactNode {
  const { formatDate } = useFormatters();
  const cellCount = countDaysBetween(firstCellDate, days.at(-1)?.date ?? firstCellDate) + 1;
  const weeks = Array.from({ length: Math.ceil(cellCount / DAYS_PER_WEEK) }, (_, weekIndex) =>
    listDatesFrom(shiftDate(firstCellDate, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK),
  );

  function renderCell(date: string): ReactNode {
    const day = days.find((candidate) => candidate.date === date);
    return (
      <View key={date} style={styles.column}>
        {day && renderDay(day)}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="xs" aria-hidden style={styles.labels}>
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
      {Boolean(legend) && (
        <Row wrap aria-hidden justify="center" style={styles.labels}>
          {legend}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, paddingHorizontal: spacing.sm },
  labels: { paddingVertical: spacing.xs },
  column: { flex: 1 },
});
