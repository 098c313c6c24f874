import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { OvertimeRequest } from '@/core/api/generated';
import { listDatesFrom, parseMinutes, shiftDate } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';
import { formatDuration } from '@/core/i18n/duration';
import { useRelativeDate } from '@/core/i18n/useRelativeDate';
import { overtimeFormSchema } from '@/domains/request/forms';

import { Column, Row } from '../ui/Flex';
import { DateField } from '../ui/form/DateField';
import { FormScreen } from '../ui/form/FormScreen';
import { LiveSummary } from '../ui/form/LiveSummary';
import { TextField } from '../ui/form/TextField';
import { useSubmitRequest } from './useSubmitRequest';

export function OvertimeForm({ source }: { source?: OvertimeRequest }): ReactNode {
  const { t } = useTranslation();
  const formatRelativeDate = useRelativeDate();
  const today = useToday();
  const submitRequest = useSubmitRequest();
  const form = useForm({
    resolver: zodResolver(overtimeFormSchema),
    defaultValues: source?.payload ?? {
      date: today,
      start: '17:00',
      end: '19:00',
      description: '',
    },
  });
  const { control } = form;
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const durationMinutes = parseMinutes(end) - parseMinutes(start);

  return (
    <FormScreen
      form={form}
      title={t('request.overtime.title')}
      submitLabel={t('request.submit')}
      onSubmit={(payload) => submitRequest({ kind: 'overtime', payload })}
      summary={
        durationMinutes > 0 && (
          <LiveSummary
            text={t('request.overtime.summary', { duration: formatDuration(durationMinutes) })}
          />
        )
      }
    >
      <DateField
        control={control}
        name="date"
        label={t('request.fields.date')}
        shortcuts={listDatesFrom(shiftDate(today, -1), 3).map((value) => ({
          value,
          label: formatRelativeDate(value),
        }))}
      />
      <Row gap="md" align="flex-start">
        {(['start', 'end'] as const).map((name) => (
          <Column key={name} fill>
            <DateField
              control={control}
              name={name}
              mode="time"
              label={t(`request.overtime.${name}`)}
              onSelect={() => form.clearErrors(['start', 'end'])}
            />
          </Column>
        ))}
      </Row>
      <TextField
        control={control}
        name="description"
        label={t('request.overtime.description')}
        multiline
      />
    </FormScreen>
  );
}
