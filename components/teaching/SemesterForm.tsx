import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Semester } from '@/core/api/generated';
import { semesterFormSchema, type SemesterFormValues } from '@/domains/teaching/semesterForm';
import { getWeekNumber } from '@/domains/teaching/semesterPhase';
import { useDeleteSemester, useSaveSemester } from '@/domains/teaching/semesterQueries';

import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/ConfirmDialog';
import { DateField } from '../ui/form/DateField';
import { FormScreen } from '../ui/form/FormScreen';
import { LiveSummary } from '../ui/form/LiveSummary';
import { TextField } from '../ui/form/TextField';
import { navigateBack } from '../ui/navigateBack';
import { useToast } from '../ui/Toast';

/** Creates a semester when `semester` is undefined. */
export function SemesterForm({ semester }: { semester?: Semester }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const { mutateAsync: saveSemester } = useSaveSemester(semester);
  const { mutate: deleteSemester, isPending: isDeleting } = useDeleteSemester();
  const form = useForm<SemesterFormValues>({
    resolver: zodResolver(semesterFormSchema),
    defaultValues: semester ?? { name: '', start: '', end: '' },
  });
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const hasDateRange = start !== '' && start <= end;

  function closeForm(message: string): void {
    toast.showSuccess(message);
    navigateBack();
  }

  async function submitSemester(values: SemesterFormValues): Promise<void> {
    await saveSemester(values);
    closeForm(t('teaching.semesters.saved'));
  }

  async function confirmDeletion({ id, name }: Semester): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('teaching.semesters.deleteTitle', { name }),
      message: t('teaching.semesters.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Unsaved edits would otherwise raise the discard question after the deletion.
    form.reset(form.getValues());
    deleteSemester(id, {
      onSuccess: () => closeForm(t('teaching.semesters.deleted')),
      onError: toast.showError,
    });
  }

  return (
    <FormScreen
      form={form}
      title={t(semester ? 'teaching.semesters.editTitle' : 'teaching.semesters.newTitle')}
      submitLabel={t(semester ? 'actions.save' : 'teaching.semesters.add')}
      onSubmit={submitSemester}
      summary={
        hasDateRange && (
          <LiveSummary
            text={t('teaching.semesters.weekCount', { count: getWeekNumber(start, end) })}
          />
        )
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('teaching.semesters.name')}
        placeholder={t('admin.examples.semester')}
      />
      <DateField
        control={form.control}
        name="start"
        label={t('teaching.semesters.start')}
        hint={t('teaching.semesters.startHint')}
      />
      <DateField
        control={form.control}
        name="end"
        label={t('teaching.semesters.end')}
        minimumDate={start || undefined}
      />
      {semester && (
        <Button
          variant="danger"
          size="small"
          icon={Trash}
          label={t('teaching.semesters.delete')}
          isBusy={isDeleting}
          onPress={() => void confirmDeletion(semester)}
        />
      )}
    </FormScreen>
  );
}
