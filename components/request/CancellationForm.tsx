import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LeaveRequest } from '@/core/api/generated';
import { shiftDate } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { describeRequest } from '@/domains/request/describeRequest';
import { cancellationFormSchema } from '@/domains/request/forms';

import { RowCard } from '../ui/Card';
import { ChoiceField } from '../ui/form/ChoiceField';
import { DateField } from '../ui/form/DateField';
import { FormScreen } from '../ui/form/FormScreen';
import { LiveSummary } from '../ui/form/LiveSummary';
import { TextField } from '../ui/form/TextField';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { CancellationNote } from './CancellationLinks';
import { getRequestAppearance } from './requestAppearance';
import { useSubmitRequest } from './useSubmitRequest';

export function CancellationForm({ leave }: { leave: LeaveRequest }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const submitRequest = useSubmitRequest();
  const range = leave.cancellableRange ?? leave.payload;
  const secondDate = shiftDate(range.from, 1);
  const isInProgress = range.from < today && today <= range.to;
  const form = useForm({
    resolver: zodResolver(cancellationFormSchema),
    defaultValues: { isPartial: isInProgress, from: isInProgress ? today : secondDate, reason: '' },
  });
  const { control } = form;
  const [isPartial, selectedDate] = useWatch({ control, name: ['isPartial', 'from'] });
  const from = isPartial ? selectedDate : range.from;
  const { title, summary } = describeRequest(t, formatters, leave);
  const dates = formatters.formatDateRange(from, range.to);

  return (
    <FormScreen
      form={form}
      title={t('request.cancellation.title')}
      submitLabel={t('request.submit')}
      onSubmit={({ reason }) =>
        submitRequest({
          kind: 'leave_cancellation',
          payload: { leaveRequestId: leave.id, from, reason },
        })
      }
      summary={<LiveSummary text={t('request.cancellation.summary', { dates })} />}
    >
      <RowCard>
        <ListRow {...getRequestAppearance(leave)} title={title} subtitle={summary}>
          <CancellationNote request={leave} />
        </ListRow>
      </RowCard>
      {range.from < range.to && (
        <ChoiceField
          control={control}
          name="isPartial"
          label={t('request.cancellation.scope')}
          choices={[
            { value: false, label: t('request.cancellation.scopes.whole') },
            { value: true, label: t('request.cancellation.scopes.partial') },
          ]}
        />
      )}
      {isPartial && (
        <DateField
          control={control}
          name="from"
          label={t('request.cancellation.from')}
          minimumDate={secondDate}
          maximumDate={range.to}
        />
      )}
      <TextField
        control={control}
        name="reason"
        label={t('request.fields.reason')}
        multiline
        isOptional
      />
      <Notice message={t('request.cancellation.hint')} />
    </FormScreen>
  );
}
