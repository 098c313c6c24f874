import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendancePeriod } from '@/core/api/generated';
import { getWeekStart } from '@/core/dates';
import { listHistoryDays } from '@/domains/attendance/historyDays';
import { spacing } from '@/tokens';

import { RowCard } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { SectionHeader } from '../ui/SectionHeader';
import { StatTile, StatTileRow } from '../ui/StatTile';
import { Text } from '../ui/Text';
import { AttendanceCalendar } from './AttendanceCalendar';
import { RecordRow } from './RecordRow';
import { STATUS_APPEARANCES } from './statusAppearance';

const COUNTED_STATUSES = ['present', 'late', 'missing', 'leave'] as const;
const LEGEND_STATUSES = [...COUNTED_STATUSES, 'holiday'] as const;

interface MonthHistoryProps {
  month: string;
  period: AttendancePeriod;
  /** Dates that can be selected even though nothing is recorded on them. */
  selectableDates?: string[];
  onSelectDate: (date: string) => void;
}

export function MonthHistory({ month, ...calendarProps }: MonthHistoryProps): ReactNode {
  const { t } = useTranslation();
  const { period, onSelectDate } = calendarProps;
  const days = listHistoryDays(period);
  return (
    <>
      <StatTileRow>
        {COUNTED_STATUSES.map((status) => (
          <StatTile
            key={status}
            label={t(`attendance.statuses.${status}`)}
            tone={STATUS_APPEARANCES[status].tone}
            value={period.counts[status]}
          />
        ))}
      </StatTileRow>
      <AttendanceCalendar
        {...calendarProps}
        firstCellDate={getWeekStart(`${month}-01`)}
        legend={LEGEND_STATUSES.map((status) => (
          <Row key={status} gap="xs">
            <Icon
              icon={STATUS_APPEARANCES[status].icon}
              color={STATUS_APPEARANCES[status].tone}
              size={spacing.md}
            />
            <Text variant="tabLabel" color="secondaryText">
              {t(`attendance.statuses.${status}`)}
            </Text>
          </Row>
        ))}
      />
      {days.length > 0 && (
        <>
          <SectionHeader
            title={t('attendance.history.days')}
            caption={t('attendance.history.dayCount', { count: days.length })}
          />
          <RowCard>
            {days.map((day) => (
              <RecordRow key={day.date} day={day} onPress={() => onSelectDate(day.date)} />
            ))}
          </RowCard>
        </>
      )}
    </>
  );
}
