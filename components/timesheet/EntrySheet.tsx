import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimesheetEntry } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';

import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { ValueRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { StatTile, StatTileRow } from '../ui/StatTile';
import { Text } from '../ui/Text';
import { OpenItemChips } from './OpenItemChips';

const TILE_ROWS = [
  [
    { field: 'requiredDays', tone: 'neutral' },
    { field: 'workedDays', tone: 'success' },
    { field: 'extraDays', tone: 'primary' },
  ],
  [
    { field: 'lateCount', tone: 'warning' },
    { field: 'absentDays', tone: 'danger' },
    { field: 'incompleteDays', tone: 'danger' },
  ],
] as const;

interface EntrySheetProps {
  entry: TimesheetEntry;
  month: string;
  onClose: () => void;
}

export function EntrySheet({ entry, month, onClose }: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const hourTotals = [
    ['teaching', entry.teachingHours],
    ['added', entry.addedHours],
    ['workingOvertime', entry.overtimeHours.working],
    ['restOvertime', entry.overtimeHours.rest],
    ['holidayOvertime', entry.overtimeHours.holiday],
  ] as const;

  function openMonth(): void {
    onClose();
    router.push(`/unit-today/${entry.id}?month=${month}`);
  }

  return (
    <Sheet title={entry.fullName} onClose={onClose}>
      <Text variant="eyebrow" color="secondaryText">
        {joinMetadata(entry.staffCode, entry.unitName)}
      </Text>
      <OpenItemChips counts={entry} />
      {TILE_ROWS.map((tiles) => (
        <StatTileRow key={tiles[0].field}>
          {tiles.map(({ field, tone }) => (
            <StatTile
              key={field}
              tone={tone}
              label={t(`timesheet.tiles.${field}`)}
              value={formatNumber(entry[field])}
            />
          ))}
        </StatTileRow>
      ))}
      <RowCard>
        {entry.leaves.map(({ leaveType, leaveTypeName, dayCount }) => (
          <ValueRow
            key={leaveType}
            label={leaveTypeName}
            value={t('timesheet.dayCount', { count: dayCount })}
          />
        ))}
        {hourTotals
          .filter(([name, hours]) => hours > 0 || name === 'teaching')
          .map(([name, hours]) => (
            <ValueRow
              key={name}
              label={t(`timesheet.hours.${name}`)}
              value={t('timesheet.hourCount', { hours: formatNumber(hours) })}
            />
          ))}
      </RowCard>
      <Button icon={CalendarDays} label={t('timesheet.openMonth')} onPress={openMonth} />
    </Sheet>
  );
}
