import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileValues } from '@/core/api/generated';
import { pickChangedFields } from '@/core/changedFields';
import { useToday } from '@/core/hooks/useNow';
import { getStaffFormValues } from '@/domains/staff/forms';
import { profileFormSchema } from '@/domains/staff/profileForm';
import { useSubmitProfileChange } from '@/domains/staff/profileQueries';

import { DateField } from '../ui/form/DateField';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';
import { navigateBack } from '../ui/navigateBack';
import { Notice } from '../ui/Notice';
import { useToast } from '../ui/Toast';

interface ProfileFormProps {
  currentValues: ProfileValues;
  /** The values of a rejected change, to correct and send again. */
  draftValues?: Partial<ProfileValues>;
}

export function ProfileForm({ currentValues, draftValues }: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const today = useToday();
  const { mutateAsync: submitChange } = useSubmitProfileChange();
  const [initialValues] = useState(currentValues);
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: getStaffFormValues({ ...initialValues, ...draftValues }),
  });
  const { control } = form;

  async function submitValues(values: ProfileValues): Promise<void> {
    await submitChange(pickChangedFields(initialValues, values));
    toast.showSuccess(t('profile.form.submitted'));
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('profile.form.title')}
      submitLabel={t('profile.form.submit')}
      onSubmit={submitValues}
    >
      <Notice message={t('profile.form.notice')} />
      <TextField
        control={control}
        name="fullName"
        label={t('profile.fields.fullName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <DateField
        isOptional
        control={control}
        name="dateOfBirth"
        label={t('profile.fields.dateOfBirth')}
        maximumDate={today}
      />
      <TextField
        isOptional
        control={control}
        name="phone"
        label={t('profile.fields.phone')}
        inputMode="tel"
        autoComplete="tel"
      />
      <TextField
        isOptional
        multiline
        control={control}
        name="address"
        label={t('profile.fields.address')}
        autoComplete="street-address"
      />
      <TextField isOptional control={control} name="degree" label={t('profile.fields.degree')} />
      <TextField isOptional control={control} name="title" label={t('profile.fields.title')} />
    </FormScreen>
  );
}
