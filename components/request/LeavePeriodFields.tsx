import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LeaveCategory } from '@/core/api/generated';
import { getWeekStart, shiftDate } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';
import { useRelativeDate } from '@/core/i18n/useRelativeDate';
import type { LeaveFormInput, LeaveFormValues } from '@/domains/request/forms';
import { isTimedCategory } from '@/domains/request/leaveTypes';

import { ChoiceField } from '../ui/form/ChoiceField';
import { DateField } from '../ui/form/DateField';

interface LeavePeriodFieldsProps {
  form: UseFormReturn<LeaveFormInput, unknown, LeaveFormValues>;
  category: LeaveCategory;
}

export function LeavePeriodFields({ form, category }: LeavePeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const formatRelativeDate = useRelativeDate();
  const today = useToday();
  const { control } = form;
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const isTimed = isTimedCategory(category);
  const nextMonday = shiftDate(getWeekStart(today), 7);
  const shortcutDates = [...new Set([today, shiftDate(today, 1), nextMonday])];

  /** A one-day request stays one day long, and a range never ends before it starts. */
  function adjustLastDay(firstDay: string): void {
    if (to === from || to < firstDay) form.setValue('to', firstDay, { shouldValidate: true });
  }

  return (
    <>
      <DateField
        control={control}
        name="from"
        label={t(isTimed ? 'request.fields.date' : 'request.leave.from')}
        shortcuts={shortcutDates.map((value) => ({ value, label: formatRelativeDate(value) }))}
        onSelect={adjustLastDay}
      />
      {isTimed && (
        <DateField
          control={control}
          name="time"
          mode="time"
          label={t(`request.leave.times.${category}`)}
        />
      )}
      {!isTimed && (
        <DateField
          control={control}
          name="to"
          label={t('request.leave.to')}
          minimumDate={from || undefined}
          onSelect={() => form.clearErrors('from')}
        />
      )}
      {!isTimed && from === to && (
        <ChoiceField
          control={control}
          name="halfDayPeriod"
          label={t('request.leave.halfDay')}
          choices={[
            { value: null, label: t('request.leave.fullDay') },
            { value: 'morning', label: t('attendance.halfDayPeriods.morning') },
            { value: 'afternoon', label: t('attendance.halfDayPeriods.afternoon') },
          ]}
        />
      )}
    </>
  );
}
