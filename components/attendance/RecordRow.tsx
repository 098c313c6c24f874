import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDayOfMonth } from '@/core/dates';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import {
  describeDayLeave,
  describeRecordNotes,
  type HistoryDay,
} from '@/domains/attendance/historyDays';
import { sizes, spacing } from '@/tokens';

import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { StatusChip } from '../ui/StatusChip';
import { Subtitle } from '../ui/Subtitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { STATUS_APPEARANCES } from './statusAppearance';

export function RecordRow({ day, onPress }: { day: HistoryDay; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { date, record, explanation, addedWorkHours: hours } = day;
  const chip = record && {
    label: t(`attendance.statuses.${record.status}`),
    tone: STATUS_APPEARANCES[record.status].tone,
  };
  const times = [record?.checkIn, record?.checkOut]
    .filter((instant) => typeof instant === 'string')
    .map(formatTime)
    .join(' – ');
  const notes = joinMetadata(
    day.holidayName,
    ...day.leaves.map((leave) => describeDayLeave(t, leave)),
    record && describeRecordNotes(t, record),
    explanation && t(`attendance.history.explanations.${explanation.status}`),
    hours > 0 && t('attendance.history.addedWork', { hours }),
  );

  return (
    <>
      <Touchable
        aria-label={joinMetadata(formatDate(date), chip?.label, times, notes)}
        onPress={onPress}
        style={styles.row}
      >
        <Column align="center" style={styles.date}>
          <Text variant="tabLabel" color="secondaryText">
            {formatDate(date, 'weekday')}
          </Text>
          <Text variant="section">{getDayOfMonth(date)}</Text>
        </Column>
        <Column fill>
          {times !== '' && <Text variant="time">{times}</Text>}
          {times ? (
            <Subtitle text={notes} />
          ) : (
            <Subtitle variant="label" color="text" text={notes} />
          )}
        </Column>
        {chip && <StatusChip {...chip} />}
      </Touchable>
      {day.canExplain && (
        <Row style={styles.actions}>
          <Button
            variant="secondary"
            size="small"
            label={t('attendance.history.explain')}
            accessibilityLabel={t('attendance.history.explainDate', { date })}
            onPress={() => router.push(`/requests/explanation?date=${date}`)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  date: { minWidth: sizes.iconTile },
  actions: {
    marginTop: -spacing.sm,
    paddingLeft: spacing.lg + sizes.iconTile + spacing.md,
    paddingBottom: spacing.md,
  },
});
