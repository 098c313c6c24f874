import { zodResolver } from '@hookform/resolvers/zod';
import Briefcase from 'lucide-react-native/icons/briefcase';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Holiday } from '@/core/api/generated';
import { type HolidayFormOutput, holidayFormSchema } from '@/domains/calendar/forms';
import { useDeleteHoliday, useSaveHoliday } from '@/domains/calendar/queries';

import { ChoiceField } from '../ui/form/ChoiceField';
import { DateField } from '../ui/form/DateField';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextField';
import { useToast } from '../ui/Toast';
import { SheetDeleteButton } from './SheetDeleteButton';

interface HolidaySheetProps {
  /** Without a holiday, the sheet adds one. */
  holiday?: Holiday;
  onClose: () => void;
}

export function HolidaySheet({ holiday, onClose }: HolidaySheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: saveHoliday } = useSaveHoliday(holiday?.id);
  const deletion = useDeleteHoliday();
  const form = useForm({
    resolver: zodResolver(holidayFormSchema),
    defaultValues: { name: '', isWorkingDay: false, date: '', endDate: '', ...holiday },
  });
  const { control } = form;
  const [date, isWorkingDay] = useWatch({ control, name: ['date', 'isWorkingDay'] });

  async function submitHoliday(fields: HolidayFormOutput): Promise<void> {
    await saveHoliday(fields);
    toast.showSuccess(t('calendar.holidays.saved', { name: fields.name }));
  }

  return (
    <FormSheet
      form={form}
      title={t(holiday ? 'calendar.holidays.edit' : 'calendar.holidays.add')}
      submitLabel={t('actions.save')}
      onSubmit={submitHoliday}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('calendar.holidays.name')}
        placeholder={t('admin.examples.holiday')}
      />
      <ChoiceField
        control={control}
        name="isWorkingDay"
        label={t('calendar.holidays.kind')}
        hint={t(isWorkingDay ? 'calendar.holidays.workingDayHint' : 'calendar.holidays.dayOffHint')}
        choices={[
          { value: false, label: t('calendar.holidays.dayOff'), icon: PartyPopper },
          { value: true, label: t('calendar.holidays.workingDay'), icon: Briefcase },
        ]}
      />
      <DateField control={control} name="date" label={t('calendar.holidays.date')} />
      {holiday ? (
        <SheetDeleteButton
          confirmationTitle={t('calendar.holidays.deleteTitle', { name: holiday.name })}
          confirmationMessage={t('calendar.holidays.deleteMessage')}
          successMessage={t('calendar.holidays.deleted', { name: holiday.name })}
          isBusy={deletion.isPending}
          onDelete={() => deletion.mutateAsync(holiday.id)}
          onClose={onClose}
        />
      ) : (
        <DateField
          control={control}
          name="endDate"
          label={t('calendar.holidays.endDate')}
          minimumDate={date || undefined}
          isOptional
        />
      )}
    </FormSheet>
  );
}
