import { zodResolver } from '@hookform/resolvers/zod';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LeaveStatement } from '@/core/api/generated';
import { adjustmentFormSchema, type AdjustmentValues } from '@/domains/request/adjustmentForm';
import { useAdjustLeaveBalance } from '@/domains/request/adjustmentQueries';
import { describeBalance } from '@/domains/request/describeBalance';

import { ChoiceField } from '../ui/form/ChoiceField';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextField';
import { useToast } from '../ui/Toast';

interface AdjustmentSheetProps {
  statement: LeaveStatement;
  onClose: () => void;
}

export function AdjustmentSheet({ statement, onClose }: AdjustmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { person, year } = statement;
  const { mutateAsync: adjustBalance } = useAdjustLeaveBalance(person.id, year);
  const balances = statement.balances.filter(({ allowanceDays }) => allowanceDays !== null);
  const form = useForm({
    resolver: zodResolver(adjustmentFormSchema),
    defaultValues: {
      leaveType: balances[0]?.leaveType ?? '',
      isDeduction: false,
      days: '',
      reason: '',
    },
  });
  const { control } = form;
  const selectedType = useWatch({ control, name: 'leaveType' });
  const selectedBalance = balances.find(({ leaveType }) => leaveType === selectedType);

  async function submitAdjustment(values: AdjustmentValues): Promise<void> {
    await adjustBalance(values);
    toast.showSuccess(t('request.adjustment.saved'));
  }

  return (
    <FormSheet
      form={form}
      title={t('request.adjustment.formTitle', { year })}
      submitLabel={t('actions.save')}
      onSubmit={submitAdjustment}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="leaveType"
        label={t('request.leave.type')}
        hint={selectedBalance && describeBalance(t, selectedBalance)}
        choices={balances.map(({ leaveType, leaveTypeName }) => ({
          value: leaveType,
          label: leaveTypeName,
        }))}
      />
      <ChoiceField
        control={control}
        name="isDeduction"
        label={t('request.adjustment.direction')}
        choices={[
          { value: false, label: t('request.adjustment.add'), icon: Plus },
          { value: true, label: t('request.adjustment.deduct'), icon: Minus },
        ]}
      />
      <TextField
        control={control}
        name="days"
        label={t('request.adjustment.days')}
        inputMode="decimal"
      />
      <TextField
        control={control}
        name="reason"
        label={t('request.fields.reason')}
        hint={t('request.adjustment.reasonHint', { name: person.fullName })}
      />
    </FormSheet>
  );
}
