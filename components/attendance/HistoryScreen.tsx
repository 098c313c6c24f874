import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonth, shiftMonth } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useAttendanceMonthQuery } from '@/domains/attendance/queries';

import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { MonthHistory } from './MonthHistory';

/** Later months show approved leave. */
const FUTURE_MONTH_COUNT = 12;

export function HistoryScreen({ tabs }: { tabs: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const query = useAttendanceMonthQuery(month);

  return (
    <Screen title={t('attendance.title')} onRefresh={query.refetch}>
      {tabs}
      <Row>
        <Text role="heading" variant="title" fill>
          {formatDate(`${month}-01`, 'month')}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label={t('attendance.history.previousMonth')}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          label={t('attendance.history.nextMonth')}
          isDisabled={month >= shiftMonth(currentMonth, FUTURE_MONTH_COUNT)}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </Row>
      <QueryState query={query} skeleton={['tiles', 'card', 'rows']}>
        {(period) => <MonthHistory month={month} period={period} />}
      </QueryState>
    </Screen>
  );
}
