import { zodResolver } from '@hookform/resolvers/zod';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StaffAttendance } from '@/core/api/generated';
import {
  CORRECTION_STATUSES,
  correctionFormSchema,
  type CorrectionFormValues,
  getCorrectionFormValues,
  MISSING_REASONS,
} from '@/domains/attendance/correctionForm';
import { describeMissingReason } from '@/domains/attendance/historyDays';
import { useCorrectDay } from '@/domains/attendance/supervisionQueries';

import { ChoiceField } from '../../ui/form/ChoiceField';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useToast } from '../../ui/Toast';
import { STATUS_APPEARANCES } from '../statusAppearance';

interface CorrectionSheetProps {
  period: StaffAttendance;
  date: string;
  onClose: () => void;
}

export function CorrectionSheet({
  period: { person, items },
  date,
  onClose,
}: CorrectionSheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const record = items.find((item) => item.date === date);
  const { mutateAsync: correctDay } = useCorrectDay(person.id, date);
  const form = useForm({
    resolver: zodResolver(correctionFormSchema),
    defaultValues: getCorrectionFormValues(record),
  });
  const { control } = form;
  const status = useWatch({ control, name: 'status' });
  const statusChoices = CORRECTION_STATUSES.map((value) => ({
    value,
    label: t(`attendance.statuses.${value}`),
    icon: STATUS_APPEARANCES[value].icon,
  }));
  const removalChoice = { value: null, label: t('attendance.correction.automatic'), icon: Undo2 };

  async function submitCorrection(fields: CorrectionFormValues): Promise<void> {
    await correctDay(fields);
    toast.showSuccess(
      fields.status
        ? t('attendance.correction.saved', { date })
        : t('attendance.correction.removed'),
    );
  }

  return (
    <FormSheet
      form={form}
      title={t('attendance.correction.title', { date })}
      submitLabel={t('actions.save')}
      onSubmit={submitCorrection}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="status"
        label={t('attendance.correction.status')}
        hint={t(
          status ? 'attendance.correction.statusHint' : 'attendance.correction.automaticHint',
        )}
        choices={record?.correction ? [...statusChoices, removalChoice] : statusChoices}
      />
      {status === 'missing' && (
        <ChoiceField
          control={control}
          name="missingReason"
          label={t('attendance.correction.missingReason')}
          choices={MISSING_REASONS.map((value) => ({
            value,
            label: describeMissingReason(t, value, true),
          }))}
        />
      )}
      <TextField
        control={control}
        name="reason"
        label={t('attendance.correction.reason')}
        hint={t('attendance.correction.reasonHint', { fullName: person.fullName })}
        multiline
      />
    </FormSheet>
  );
}
