import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExplainableDay, ExplanationRequest } from '@/core/api/generated';
import { useRelativeDate } from '@/core/i18n/useRelativeDate';
import { useDismissRefusedCheck, useQueuedChecks } from '@/domains/attendance/queries';
import { explanationFormSchema, type ExplanationFormValues } from '@/domains/request/forms';

import { CheckTimeTiles } from '../attendance/CheckTimeTiles';
import { FileField } from '../file/FileField';
import { ChoiceChips } from '../ui/ChoiceChips';
import { ChoiceField } from '../ui/form/ChoiceField';
import { DateField } from '../ui/form/DateField';
import { Field } from '../ui/form/Field';
import { FormScreen } from '../ui/form/FormScreen';
import { LiveSummary } from '../ui/form/LiveSummary';
import { SwitchField } from '../ui/form/SwitchField';
import { TextField } from '../ui/form/TextField';
import { Notice } from '../ui/Notice';
import { useSubmitRequest } from './useSubmitRequest';

const ISSUES = ['late', 'missing_check', 'early_leave'] as const;

interface ExplanationFormProps {
  /** Newest first. */
  days: ExplainableDay[];
  initialPayload: Partial<ExplanationRequest['payload']>;
  initialAttachment?: ExplanationRequest['attachment'];
}

export function ExplanationForm({
  days,
  initialPayload,
  initialAttachment = null,
}: ExplanationFormProps): ReactNode {
  const { t } = useTranslation();
  const formatRelativeDate = useRelativeDate();
  const submitRequest = useSubmitRequest();
  const queuedChecks = useQueuedChecks();
  const { mutate: dismissCheck } = useDismissRefusedCheck();
  const findDay = (date: string): ExplainableDay | undefined =>
    days.find((day) => day.date === date);
  const initialDay = initialPayload.date ? findDay(initialPayload.date) : days[0];
  const form = useForm({
    resolver: zodResolver(explanationFormSchema),
    defaultValues: {
      date: initialDay?.date ?? '',
      issue: initialPayload.issue ?? initialDay?.suggestedIssue ?? 'missing_check',
      reason: initialPayload.reason ?? '',
      attachmentFileId: initialAttachment,
      hasAddedWork: Boolean(initialPayload.addedWorkHours),
      addedWorkDate: initialPayload.addedWorkDate ?? initialDay?.date ?? '',
      addedWorkHours: String(initialPayload.addedWorkHours ?? ''),
    },
  });
  const { control } = form;
  const hasAddedWork = useWatch({ control, name: 'hasAddedWork' });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });
  const selectedDay = findDay(dateField.value);

  function selectDate(date: string): void {
    if (form.getValues('addedWorkDate') === dateField.value) form.setValue('addedWorkDate', date);
    form.setValue('issue', findDay(date)?.suggestedIssue ?? 'missing_check');
    dateField.onChange(date);
  }

  async function submitExplanation(values: ExplanationFormValues): Promise<void> {
    const { date, issue, reason, addedWorkDate, addedWorkHours, attachmentFileId } = values;
    const payload = { date, issue, reason, addedWorkDate, addedWorkHours };
    await submitRequest({ kind: 'explanation', payload, attachmentFileId });
    for (const check of queuedChecks) {
      if (check.refusal && check.date === date) dismissCheck(check);
    }
  }

  return (
    <FormScreen
      form={form}
      title={t('request.explanation.title')}
      submitLabel={t('request.submit')}
      onSubmit={submitExplanation}
      summary={
        selectedDay && (
          <LiveSummary text={t('request.explanation.summary', { date: selectedDay.date })} />
        )
      }
    >
      {dateField.value === '' && initialPayload.date && (
        <Notice
          tone="warning"
          message={t('request.explanation.unavailableDay', { date: initialPayload.date })}
        />
      )}
      <Field label={t('request.fields.date')} error={dateState.error?.message}>
        <ChoiceChips
          label={t('request.fields.date')}
          choices={days.map(({ date }) => ({
            value: date,
            label: formatRelativeDate(date),
          }))}
          value={dateField.value}
          onChange={selectDate}
        />
      </Field>
      {selectedDay && (
        <Field label={t('request.explanation.recordedTimes')}>
          <CheckTimeTiles checkIn={selectedDay.checkIn} checkOut={selectedDay.checkOut} />
        </Field>
      )}
      <ChoiceField
        control={control}
        name="issue"
        label={t('request.explanation.issue')}
        choices={ISSUES.map((value) => ({
          value,
          label: t(`request.explanation.issues.${value}`),
        }))}
      />
      <TextField control={control} name="reason" label={t('request.fields.reason')} multiline />
      <FileField
        control={control}
        name="attachmentFileId"
        label={t('request.fields.attachment')}
        isOptional
      />
      <SwitchField
        control={control}
        name="hasAddedWork"
        label={t('request.explanation.addWork')}
        hint={t('request.explanation.addWorkHint')}
      />
      {hasAddedWork && (
        <>
          <DateField
            control={control}
            name="addedWorkDate"
            label={t('request.explanation.addedWorkDate')}
          />
          <TextField
            control={control}
            name="addedWorkHours"
            label={t('request.explanation.addedWorkHours')}
            inputMode="decimal"
          />
        </>
      )}
    </FormScreen>
  );
}
