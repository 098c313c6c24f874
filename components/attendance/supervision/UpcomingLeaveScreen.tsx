import { router } from 'expo-router';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonth } from '@/core/dates';
import { useFormatters } from '@/core/i18n/useFormatters';
import { describeDayLeave } from '@/domains/attendance/historyDays';

import { Avatar } from '../../ui/Avatar';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { ListScreen } from '../../ui/ListScreen';
import { NoMatches } from '../../ui/NoMatches';
import { Text } from '../../ui/Text';
import { AwayCalendar } from './AwayCalendar';
import type { UnitTabProps } from './PresenceScreen';

export function UpcomingLeaveScreen(props: UnitTabProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormatters();
  const [selectedDate, setSelectedDate] = useState<string>();
  const { upcomingDays = [], upcomingLeaves = [] } = props.query.data ?? {};
  const leaves = upcomingLeaves
    .filter(({ from, to }) => !selectedDate || (from <= selectedDate && selectedDate <= to))
    .map((leave) => ({ ...leave, id: leave.requestId }));
  const group = {
    title: t('attendance.unitToday.awayCount', {
      count: new Set(leaves.map(({ person }) => person.id)).size,
    }),
    caption: selectedDate && formatDate(selectedDate),
  };

  return (
    <ListScreen
      {...props}
      items={leaves}
      getGroup={() => group}
      renderItem={(leave) => (
        <ListRow
          leading={<Avatar person={leave.person} />}
          title={leave.person.fullName}
          subtitle={describeDayLeave(t, leave)}
          onPress={() =>
            router.push(`/unit-today/${leave.person.id}?month=${getMonth(leave.from)}`)
          }
        >
          <Text variant="caption" color="leave">
            {formatDateRange(leave.from, leave.to)}
          </Text>
        </ListRow>
      )}
      skeleton={['chart', 'rows']}
      summary={
        upcomingLeaves.length > 0 && (
          <AwayCalendar
            days={upcomingDays}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
          />
        )
      }
      empty={
        upcomingLeaves.length > 0 ? (
          <NoMatches onClear={() => setSelectedDate(undefined)} />
        ) : (
          <EmptyState
            icon={TreePalm}
            tone="leave"
            title={t('attendance.unitToday.nobodyAwayTitle')}
            message={t('attendance.unitToday.nobodyAwayMessage')}
          />
        )
      }
    />
  );
}
