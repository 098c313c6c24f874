import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { AdditionalCampus } from '@/core/api/generated';
import { useDeleteCampus, useSaveCampus } from '@/domains/unit/campusQueries';
import { type CampusFormOutput, campusFormSchema, getCampusFormValues } from '@/domains/unit/forms';

import { SheetDeleteButton } from '../calendar/SheetDeleteButton';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextField';
import { useToast } from '../ui/Toast';
import { CampusPointField } from './CampusPointField';

interface CampusSheetProps {
  /** Without a campus, the sheet adds one. */
  campus?: AdditionalCampus;
  onSave?: (campus: AdditionalCampus) => void;
  onClose: () => void;
}

export function CampusSheet({ campus, onSave, onClose }: CampusSheetProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: saveCampus } = useSaveCampus(campus?.id);
  const deletion = useDeleteCampus();
  const form = useForm({
    resolver: zodResolver(campusFormSchema),
    defaultValues: getCampusFormValues(campus),
  });
  const { control } = form;

  async function submitCampus(fields: CampusFormOutput): Promise<void> {
    const savedCampus = await saveCampus(fields);
    toast.showSuccess(t('unit.campuses.saved', { name: savedCampus.name }));
    onSave?.(savedCampus);
  }

  return (
    <FormSheet
      form={form}
      title={t(campus ? 'unit.campuses.edit' : 'unit.campuses.add')}
      submitLabel={t('actions.save')}
      onSubmit={submitCampus}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('unit.fields.name')}
        placeholder={t('admin.examples.campus')}
      />
      <CampusPointField control={control} name="campusPoint" label={t('unit.fields.campusPoint')} />
      <TextField
        control={control}
        name="radiusM"
        label={t('unit.fields.radiusM')}
        hint={t('unit.form.radiusHint')}
        inputMode="numeric"
      />
      {campus && (
        <SheetDeleteButton
          confirmationTitle={t('unit.campuses.deleteTitle', { name: campus.name })}
          confirmationMessage={t('unit.campuses.deleteMessage')}
          successMessage={t('unit.campuses.deleted', { name: campus.name })}
          isBusy={deletion.isPending}
          onDelete={() => deletion.mutateAsync(campus.id)}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}
