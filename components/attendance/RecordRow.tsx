import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AttendanceRecord } from '@/core/api/generated';
import { getDayOfMonth } from '@/core/dates';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { sizes, spacing } from '@/tokens';

import { Column } from '../ui/Flex';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { STATUS_APPEARANCES } from './statusAppearance';

interface RecordRowProps {
  record: AttendanceRecord;
  holidayName: string | null | undefined;
  onPress: () => void;
}

export function RecordRow({ record, holidayName, onPress }: RecordRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { date, status, checkIn, checkOut, missingReason, flags } = record;
  const statusLabel = t(`attendance.statuses.${status}`);
  const times = [checkIn, checkOut]
    .filter((instant) => instant !== null)
    .map(formatTime)
    .join(' – ');
  const notes = joinMetadata(
    holidayName,
    missingReason && t(`attendance.missingReasons.${missingReason}`),
    ...flags.map((flag) => t(`attendance.flags.${flag}`)),
  );

  return (
    <Touchable
      aria-label={joinMetadata(formatDate(date), statusLabel, times, notes)}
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
        {notes !== '' && (
          <Text variant={times ? 'detail' : 'label'} color={times ? 'secondaryText' : 'text'}>
            {notes}
          </Text>
        )}
      </Column>
      <StatusChip label={statusLabel} tone={STATUS_APPEARANCES[status].tone} />
    </Touchable>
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
});
