import type { ReactNode } from 'react';

import type { AttendancePeriod } from '@/core/api/generated';
import { useToday } from '@/core/hooks/useNow';

import { CalendarGrid } from './CalendarGrid';
import { DayCell } from './DayCell';

interface AttendanceCalendarProps {
  period: AttendancePeriod;
  firstCellDate: string;
  selectableDates?: string[];
  legend?: ReactNode;
  onSelectDate: (date: string) => void;
}

export function AttendanceCalendar({
  period: { days, items },
  selectableDates = [],
  onSelectDate,
  ...gridProps
}: AttendanceCalendarProps): ReactNode {
  const today = useToday();
  return (
    <CalendarGrid
      {...gridProps}
      days={days}
      renderDay={(day) => (
        <DayCell
          day={day}
          record={items.find(({ date }) => date === day.date)}
          isToday={day.date === today}
          isSelectableWhenEmpty={selectableDates.includes(day.date)}
          onPress={() => onSelectDate(day.date)}
        />
      )}
    />
  );
}
