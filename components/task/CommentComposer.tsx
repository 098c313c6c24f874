import { zodResolver } from '@hookform/resolvers/zod';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { commentFormSchema } from '@/domains/task/forms';
import { useCreateTaskComment } from '@/domains/task/queries';

import { Column, Row } from '../ui/Flex';
import { Field } from '../ui/form/Field';
import { TextInput } from '../ui/form/TextInput';
import { useDiscardGuard } from '../ui/form/useDiscardGuard';
import { useFormSubmit } from '../ui/form/useFormSubmit';
import { IconButton } from '../ui/IconButton';
import { useToast } from '../ui/Toast';

export function CommentComposer({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: createComment, isPending } = useCreateTaskComment(taskId);
  const form = useForm({ resolver: zodResolver(commentFormSchema), defaultValues: { body: '' } });
  const { field, formState } = useController({ control: form.control, name: 'body' });
  const hasText = field.value.trim() !== '';
  useDiscardGuard(hasText);

  const submitForm = useFormSubmit(form, async ({ body }) => {
    await createComment(body);
    form.setValue('body', '');
    Keyboard.dismiss();
    toast.showSuccess(t('task.comments.sent'));
  });

  return (
    <Field error={(formState.errors.body ?? formState.errors.root)?.message}>
      <Row>
        <Column fill>
          <TextInput
            multiline
            isCompact
            aria-label={t('task.comments.placeholder')}
            placeholder={t('task.comments.placeholder')}
            readOnly={isPending}
            value={field.value}
            onChangeText={field.onChange}
          />
        </Column>
        <IconButton
          variant="primary"
          icon={SendHorizontal}
          label={t('task.comments.send')}
          isDisabled={!hasText || isPending}
          onPress={submitForm}
        />
      </Row>
    </Field>
  );
}
