import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TimesheetEntry } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { spacing } from '@/tokens';

import { Avatar } from '../ui/Avatar';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { MonthStrip } from './MonthStrip';
import { OpenItemChips } from './OpenItemChips';

export function EntryRow({
  entry,
  onPress,
}: {
  entry: TimesheetEntry;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const totals = [
    ['leave', entry.leaves.reduce((sum, { dayCount }) => sum + dayCount, 0)],
    ['late', entry.lateCount],
    ['absent', entry.absentDays],
    ['incomplete', entry.incompleteDays],
  ] as const;
  return (
    <ListRow
      leading={<Avatar person={entry} />}
      title={entry.fullName}
      subtitle={joinMetadata(
        t(entry.requiredDays > 0 ? 'timesheet.totals.worked' : 'timesheet.totals.notRequired', {
          worked: formatNumber(entry.workedDays),
          count: entry.requiredDays,
        }),
        ...totals.map(
          ([name, total]) =>
            total > 0 && t(`timesheet.totals.${name}`, { total: formatNumber(total) }),
        ),
      )}
      trailing={false}
      onPress={onPress}
    >
      <Column gap="sm" style={styles.details}>
        <MonthStrip outcomes={entry.outcomes} />
        <OpenItemChips counts={entry} />
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: spacing.sm, marginBottom: spacing.xxs },
});
