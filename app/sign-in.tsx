import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { FormLayout } from '@/components/ui/form/FormLayout';
import { SubmitButton } from '@/components/ui/form/SubmitButton';
import { EmailField, PasswordField } from '@/components/ui/form/TextField';
import { useFormSubmit } from '@/components/ui/form/useFormSubmit';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/core/runtime';
import { signIn } from '@/domains/auth/actions';
import { signInSchema } from '@/domains/auth/forms';

export default function SignInRoute(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = useFormSubmit(form, (values) => signIn(session, values));

  return (
    <FormLayout>
      <Column grow gap="xxl" justify="center">
        <Column gap="lg">
          <Logo />
          <Column gap="xs">
            <Text role="heading" variant="tabTitle">
              Rostra
            </Text>
            <Text color="secondaryText">{t('auth.tagline')}</Text>
          </Column>
        </Column>
        <Column gap="page">
          <EmailField
            control={form.control}
            name="email"
            label={t('auth.email')}
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t('auth.password')}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submitForm}
          />
          <Column gap="sm">
            <SubmitButton control={form.control} label={t('auth.signIn')} onPress={submitForm} />
            <Button
              variant="link"
              size="small"
              label={t('auth.forgotPassword')}
              onPress={() =>
                router.push({
                  pathname: '/reset-password',
                  params: { email: form.getValues('email') },
                })
              }
            />
          </Column>
        </Column>
      </Column>
      <Text variant="detail" color="secondaryText" align="center">
        {t('auth.invitationHint')}
      </Text>
    </FormLayout>
  );
}
