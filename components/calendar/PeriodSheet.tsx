import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TeachingPeriod } from '@/core/api/generated';
import { periodFormSchema } from '@/domains/calendar/forms';
import { suggestNextPeriod } from '@/domains/calendar/periods';
import { useUpdateUniversity } from '@/domains/calendar/queries';

import { Column, Row } from '../ui/Flex';
import { DateField } from '../ui/form/DateField';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextField';
import { useToast } from '../ui/Toast';
import { SheetDeleteButton } from './SheetDeleteButton';

interface PeriodSheetProps {
  periods: TeachingPeriod[];
  /** Without a period, the sheet adds the next one. */
  period?: TeachingPeriod;
  onClose: () => void;
}

export function PeriodSheet({ periods, period, onClose }: PeriodSheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const update = useUpdateUniversity();
  const deletion = useUpdateUniversity();
  const initialPeriod = period ?? suggestNextPeriod(periods);
  const otherPeriods = periods.filter(({ number }) => number !== period?.number);
  const form = useForm({
    resolver: zodResolver(periodFormSchema),
    defaultValues: { ...initialPeriod, number: String(initialPeriod.number) },
  });

  async function savePeriod(savedPeriod: TeachingPeriod): Promise<void> {
    await update.mutateAsync({ periods: [...otherPeriods, savedPeriod] });
    toast.showSuccess(t('calendar.periods.saved', { number: savedPeriod.number }));
  }

  return (
    <FormSheet
      form={form}
      title={
        period ? t('calendar.periods.name', { number: period.number }) : t('calendar.periods.add')
      }
      submitLabel={t('actions.save')}
      onSubmit={savePeriod}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="number"
        label={t('calendar.periods.number')}
        inputMode="numeric"
      />
      <Row gap="md" align="flex-start">
        {(['start', 'end'] as const).map((name) => (
          <Column key={name} fill>
            <DateField
              control={form.control}
              name={name}
              mode="time"
              label={t(`calendar.periods.${name}`)}
            />
          </Column>
        ))}
      </Row>
      {period && (
        <SheetDeleteButton
          confirmationTitle={t('calendar.periods.deleteTitle', { number: period.number })}
          confirmationMessage={t('calendar.periods.deleteMessage')}
          successMessage={t('calendar.periods.deleted', { number: period.number })}
          isBusy={deletion.isPending}
          onDelete={() => deletion.mutateAsync({ periods: otherPeriods })}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}
