import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnitToday } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { spacing } from '@/tokens';

import { Row } from '../../ui/Flex';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { CalendarCell } from '../CalendarCell';
import { CalendarGrid } from '../CalendarGrid';
import { STATUS_APPEARANCES } from '../statusAppearance';

interface AwayCalendarProps {
  days: UnitToday['upcomingDays'];
  selectedDate: string | undefined;
  onSelectDate: (date: string | undefined) => void;
}

export function AwayCalendar({ days, selectedDate, onSelectDate }: AwayCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { leave, holiday } = STATUS_APPEARANCES;

  function renderDay({ date, dayType, awayCount }: (typeof days)[number]): ReactNode {
    const isSelected = date === selectedDate;
    const dateText = formatDate(date, 'long');
    if (dayType === 'holiday') {
      return (
        <CalendarCell
          date={date}
          tone={holiday.tone}
          label={`${dateText}: ${t('attendance.dayTypes.holiday')}`}
        >
          <Icon icon={holiday.icon} color={holiday.tone} size={spacing.md} />
        </CalendarCell>
      );
    }
    const label = `${dateText}: ${t('attendance.unitToday.awayCount', { count: awayCount })}`;
    if (awayCount === 0)
      return <CalendarCell date={date} label={label} isMuted={dayType === 'rest'} />;
    return (
      <CalendarCell
        date={date}
        label={label}
        tone={leave.tone}
        isOutlined={isSelected}
        onPress={() => onSelectDate(isSelected ? undefined : date)}
      >
        <Icon icon={User} color={leave.tone} size={spacing.md} />
        <Text variant="tabLabel" color={leave.tone} maxFontSizeMultiplier={1}>
          {awayCount}
        </Text>
      </CalendarCell>
    );
  }

  return (
    days[0] && (
      <CalendarGrid
        days={days}
        firstCellDate={days[0].date}
        renderDay={renderDay}
        legend={
          <Row gap="xs">
            <Icon icon={User} color={leave.tone} size={spacing.md} />
            <Text variant="tabLabel" color="secondaryText">
              {t('attendance.unitToday.awayLegend')}
            </Text>
          </Row>
        }
      />
    )
  );
}
