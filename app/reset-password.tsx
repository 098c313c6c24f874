import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { EmailField } from '@/components/ui/form/TextField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { requestPasswordReset } from '@/domains/auth/actions';
import { resetSchema, type ResetValues } from '@/domains/auth/forms';

export default function ResetPasswordRoute(): ReactNode {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const form = useForm({ resolver: zodResolver(resetSchema), defaultValues: { email } });
  const [recipient, setRecipient] = useState<string | null>(null);

  async function sendLink(values: ResetValues): Promise<void> {
    await requestPasswordReset(values);
    setRecipient(values.email);
  }

  if (recipient !== null) {
    return (
      <Screen variant="form" title={t('auth.reset.title')}>
        <EmptyState
          icon={MailCheck}
          tone="success"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: recipient })}
          action={{
            label: t('auth.reset.backToSignIn'),
            onPress: () => router.dismissTo('/sign-in'),
          }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t('auth.reset.title')}
      submitLabel={t('auth.reset.submit')}
      onSubmit={sendLink}
    >
      <Text color="secondaryText">{t('auth.reset.introduction')}</Text>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="email"
      />
    </FormScreen>
  );
}
