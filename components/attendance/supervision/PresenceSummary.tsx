import { router } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Presence, UnitToday } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { sizes, spacing, type Tone } from '@/tokens';

import { RowCard } from '../../ui/Card';
import { Column, Row } from '../../ui/Flex';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { ProgressRing } from '../../ui/ProgressRing';
import { StatTile, StatTileRow } from '../../ui/StatTile';
import { Text } from '../../ui/Text';

export const PRESENCE_TONES: Record<Presence, Tone> = {
  in: 'success',
  late: 'warning',
  away: 'leave',
  not_in: 'danger',
  not_required: 'neutral',
};

const COUNTED_PRESENCES = ['in', 'late', 'away', 'not_in'] as const;

interface PresenceSummaryProps {
  unitToday: UnitToday;
  filter: Presence | undefined;
  onFilterChange: (filter: Presence | undefined) => void;
}

export function PresenceSummary({
  unitToday: { unit, counts, date, dayType, holidayName },
  filter,
  onFilterChange,
}: PresenceSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const arrivedCount = counts.in + counts.late;
  const expectedCount = arrivedCount + counts.not_in;
  const fraction = arrivedCount / Math.max(1, expectedCount);
  return (
    <>
      <RowCard>
        <Row gap="lg" style={styles.ringRow}>
          <ProgressRing fraction={fraction} size={sizes.largeAvatar}>
            {expectedCount > 0 ? (
              <Text
                variant="title"
                maxFontSizeMultiplier={1}
              >{`${Math.floor((100 * arrivedCount) / expectedCount)}%`}</Text>
            ) : (
              <Icon icon={Sun} color="primary" size={sizes.largeIcon} />
            )}
          </ProgressRing>
          <Column fill gap="xs" align="flex-start">
            <Text variant="eyebrow" color="secondaryText">
              {joinMetadata(
                formatDate(date),
                holidayName,
                dayType === 'rest' && t('attendance.dayTypes.rest'),
              )}
            </Text>
            <Text variant="section">
              {expectedCount > 0
                ? t('attendance.unitToday.arrivedShare', { arrivedCount, expectedCount })
                : t('attendance.unitToday.nobodyExpected')}
            </Text>
          </Column>
        </Row>
        <ListRow
          icon={FileSpreadsheet}
          tone="leave"
          title={t('timesheet.title')}
          onPress={() => router.push(`/timesheet?unitId=${unit.id}`)}
        />
      </RowCard>
      <StatTileRow>
        {COUNTED_PRESENCES.map((presence) => (
          <StatTile
            key={presence}
            label={t(`attendance.unitToday.counters.${presence}`)}
            tone={PRESENCE_TONES[presence]}
            value={counts[presence]}
            isSelected={presence === filter}
            onPress={() => onFilterChange(presence === filter ? undefined : presence)}
          />
        ))}
      </StatTileRow>
    </>
  );
}

const styles = StyleSheet.create({ ringRow: { padding: spacing.lg } });
