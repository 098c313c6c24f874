import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonth, shiftMonth } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';

import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface MonthSwitcherProps {
  month: string;
  onChange: (month: string) => void;
  /** How far past the current month it goes. Later months show approved leave. */
  futureMonthCount?: number;
}

export function MonthSwitcher({
  month,
  onChange,
  futureMonthCount = 12,
}: MonthSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lastMonth = shiftMonth(getMonth(useToday()), futureMonthCount);
  return (
    <Row>
      <Text role="heading" variant="section" fill>
        {formatDate(`${month}-01`, 'month')}
      </Text>
      <IconButton
        icon={ChevronLeft}
        label={t('attendance.history.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <IconButton
        icon={ChevronRight}
        label={t('attendance.history.nextMonth')}
        isDisabled={month >= lastMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}
