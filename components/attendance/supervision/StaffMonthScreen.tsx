import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffAttendance } from '@/core/api/generated';
import { listHistoryDays } from '@/domains/attendance/historyDays';
import { useStaffAttendanceQuery } from '@/domains/attendance/supervisionQueries';

import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { DaySheet } from '../DaySheet';
import { MonthHistory } from '../MonthHistory';
import { MonthSwitcher } from '../MonthSwitcher';
import { CorrectionSheet } from './CorrectionSheet';

function StaffDaySheet(props: {
  period: StaffAttendance;
  date: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { period, date } = props;
  const isCorrected = period.items.some((record) => record.date === date && record.correction);
  if (isCorrecting) return <CorrectionSheet {...props} />;
  return (
    <DaySheet {...props}>
      {period.correctableDates.includes(date) && (
        <Button
          icon={ClipboardPen}
          label={t(isCorrected ? 'attendance.correction.change' : 'attendance.correction.action')}
          onPress={() => setIsCorrecting(true)}
        />
      )}
    </DaySheet>
  );
}

export function StaffMonthScreen({
  staffId,
  initialMonth,
}: {
  staffId: string;
  initialMonth: string;
}): ReactNode {
  const { t } = useTranslation();
  const [month, setMonth] = useState(initialMonth);
  const [selectedDate, setSelectedDate] = useState<string>();
  const query = useStaffAttendanceQuery(staffId, month);
  // Keeps the name in the header while another month loads.
  const { person, unitName } =
    useStaffAttendanceQuery(staffId, initialMonth).data ?? query.data ?? {};

  return (
    <Screen
      eyebrow={unitName}
      title={person?.fullName ?? t('attendance.title')}
      actions={person && <Avatar person={person} />}
      onRefresh={query.refetch}
    >
      <MonthSwitcher month={month} onChange={setMonth} />
      <QueryState query={query} skeleton={['fourTiles', 'calendar', 'rows']}>
        {(period) =>
          listHistoryDays(period).length > 0 || period.correctableDates.length > 0 ? (
            <MonthHistory
              month={month}
              period={period}
              selectableDates={period.correctableDates}
              onSelectDate={setSelectedDate}
            />
          ) : (
            <EmptyState
              icon={CalendarCheck}
              tone="hr"
              title={t('attendance.history.emptyTitle')}
              message={t('attendance.unitToday.emptyMonthMessage', {
                fullName: period.person.fullName,
              })}
            />
          )
        }
      </QueryState>
      {query.data && selectedDate && (
        <StaffDaySheet
          period={query.data}
          date={selectedDate}
          onClose={() => setSelectedDate(undefined)}
        />
      )}
    </Screen>
  );
}
