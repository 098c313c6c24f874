import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/form/FormScreen';
import { PasswordField } from '@/components/ui/form/TextField';
import { navigateBack } from '@/components/ui/navigateBack';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/components/ui/Toast';
import { changePassword } from '@/domains/auth/actions';
import { passwordChangeSchema, type PasswordChangeValues } from '@/domains/auth/forms';

export default function ChangePasswordRoute(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '', confirmation: '' },
  });

  async function savePassword(values: PasswordChangeValues): Promise<void> {
    await changePassword(values);
    toast.showSuccess(t('auth.change.saved'));
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('auth.change.title')}
      submitLabel={t('auth.change.submit')}
      onSubmit={savePassword}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth.change.currentPassword')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.change.newPassword')}
        hint={t('auth.change.newPasswordHint')}
        autoComplete="new-password"
      />
      <PasswordField
        control={form.control}
        name="confirmation"
        label={t('auth.change.confirmation')}
        autoComplete="new-password"
      />
      <Notice message={t('auth.change.otherDevices')} />
    </FormScreen>
  );
}
