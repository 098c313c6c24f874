import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LeaveRequest, LeaveType } from '@/core/api/generated';
import { describeBalance } from '@/domains/request/describeBalance';
import { buildLeavePeriod, leaveFormSchema, type LeaveFormValues } from '@/domains/request/forms';
import {
  getLeaveGroup,
  isTimedCategory,
  LEAVE_GROUPS,
  type LeaveGroup,
} from '@/domains/request/leaveTypes';
import { useLeaveBalancesQuery, useLeavePreviewQuery } from '@/domains/request/queries';

import { FileField } from '../file/FileField';
import { Card } from '../ui/Card';
import { ChoiceField } from '../ui/form/ChoiceField';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { Text } from '../ui/Text';
import { CoveredSessions } from './CoveredSessions';
import { LeavePeriodFields } from './LeavePeriodFields';
import { LeaveSummary } from './LeaveSummary';
import { ProjectionBar } from './ProjectionBar';
import { useSubmitRequest } from './useSubmitRequest';

interface LeaveFormProps {
  /** The types that can be requested. */
  leaveTypes: LeaveType[];
  source?: LeaveRequest;
}

export function LeaveForm({ leaveTypes, source }: LeaveFormProps): ReactNode {
  const { t } = useTranslation();
  const submitRequest = useSubmitRequest();
  const form = useForm({
    resolver: zodResolver(leaveFormSchema),
    defaultValues: {
      leaveType: source?.payload.leaveType ?? leaveTypes[0]?.code ?? '',
      from: source?.payload.from ?? '',
      to: source?.payload.to ?? '',
      halfDayPeriod: source?.payload.halfDayPeriod ?? null,
      time: source?.payload.time ?? '',
      reason: source?.payload.reason ?? '',
      attachmentFileId: source?.attachment ?? null,
    },
  });
  const { control } = form;
  const values = useWatch({ control });
  const { errors, isSubmitting, isSubmitSuccessful } = useFormState({ control });

  const leaveType = leaveTypes.find(({ code }) => code === values.leaveType);
  const category = leaveType?.category ?? 'leave';
  const group = getLeaveGroup(category);
  const period = buildLeavePeriod(values, category);
  const isPeriodComplete =
    period.from !== '' && (!isTimedCategory(category) || period.time !== undefined);
  // Once it is sent, the request would be reported as overlapping itself.
  const previewQuery = useLeavePreviewQuery(
    period,
    isPeriodComplete && !isSubmitting && !isSubmitSuccessful,
  );
  const preview = previewQuery.data;
  const isRefusalShown =
    previewQuery.isError && Boolean(errors.leaveType ?? errors.from ?? errors.to);
  const balance = useLeaveBalancesQuery().data?.items.find(
    (item) => item.leaveType === values.leaveType,
  );

  function listGroupTypes(selectedGroup: LeaveGroup): LeaveType[] {
    return leaveTypes.filter((type) => getLeaveGroup(type.category) === selectedGroup);
  }

  function submitLeave({ reason, attachmentFileId }: LeaveFormValues): Promise<void> {
    const payload = { ...period, halfDay: period.halfDayPeriod !== undefined, reason };
    return submitRequest({ kind: 'leave', payload, attachmentFileId });
  }

  return (
    <FormScreen
      form={form}
      title={t('request.leave.title')}
      submitLabel={t('request.submit')}
      onSubmit={submitLeave}
      summary={isPeriodComplete && !isRefusalShown && <LeaveSummary query={previewQuery} />}
    >
      {LEAVE_GROUPS.every((value) => listGroupTypes(value).length > 0) && (
        <SegmentedTabs
          tabs={LEAVE_GROUPS.map((value) => ({ value, label: t(`request.leave.groups.${value}`) }))}
          value={group}
          onChange={(value) => form.setValue('leaveType', listGroupTypes(value)[0]?.code ?? '')}
        />
      )}
      <ChoiceField
        control={control}
        name="leaveType"
        label={t('request.leave.type')}
        hint={
          group === 'permission'
            ? t('request.leave.permissionHint')
            : balance && describeBalance(t, balance)
        }
        choices={listGroupTypes(group).map(({ code, name }) => ({ value: code, label: name }))}
      />
      <LeavePeriodFields form={form} category={category} />
      {preview && preview.coveredSessionCount > 0 && (
        <Card>
          <CoveredSessions
            sessions={preview.coveredSessions}
            sessionCount={preview.coveredSessionCount}
          />
          <Text variant="detail" color="secondaryText">
            {t('teaching.change.covered.hint')}
          </Text>
        </Card>
      )}
      <TextField
        control={control}
        name="reason"
        label={t('request.fields.reason')}
        isOptional
        multiline
      />
      <FileField
        control={control}
        name="attachmentFileId"
        label={t('request.fields.attachment')}
        isOptional={!leaveType?.requiresAttachment}
      />
      {preview?.balances.map((projection) => (
        <Card key={projection.year}>
          <ProjectionBar projection={projection} />
        </Card>
      ))}
    </FormScreen>
  );
}
