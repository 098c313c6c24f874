import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LecturerWorkload, Semester } from '@/core/api/generated';
import { quotaFormSchema } from '@/domains/teaching/quotaForm';
import { useSetQuota } from '@/domains/teaching/workloadQueries';

import { FormSheet } from '../ui/form/FormSheet';
import { SwitchField } from '../ui/form/SwitchField';
import { TextField } from '../ui/form/TextField';
import { useToast } from '../ui/Toast';

interface QuotaSheetProps {
  semester: Semester;
  lecturer: LecturerWorkload;
  onClose: () => void;
}

export function QuotaSheet({ semester, lecturer, onClose }: QuotaSheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: setQuota } = useSetQuota(semester.id, lecturer.id);
  const form = useForm({
    resolver: zodResolver(quotaFormSchema),
    defaultValues: { quota: String(lecturer.workload.quota ?? ''), isForUnit: false },
  });

  return (
    <FormSheet
      form={form}
      title={lecturer.fullName}
      submitLabel={t('actions.save')}
      onSubmit={async ({ quota, isForUnit }) => {
        await setQuota({ quota, scope: isForUnit ? 'unit' : 'single' });
        toast.showSuccess(t('teaching.workload.quotas.saved'));
      }}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="quota"
        label={t(`teaching.workload.quotas.fields.${lecturer.workload.unit}`)}
        hint={t('teaching.workload.quotas.fieldHint', { semester: semester.name })}
        keyboardType="decimal-pad"
      />
      <SwitchField
        control={form.control}
        name="isForUnit"
        label={t('teaching.workload.quotas.wholeUnit')}
        hint={lecturer.unitName}
      />
    </FormSheet>
  );
}
