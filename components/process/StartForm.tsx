import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProcessAnswer, ProcessTemplateDetail } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import {
  buildAnswersSchema,
  buildAnswerValues,
  type ParsedAnswers,
} from '@/domains/process/answerForm';
import { getAssigneeName } from '@/domains/process/descriptions';
import { useStartProcess } from '@/domains/process/queries';

import { FormScreen } from '../ui/form/FormScreen';
import { LiveSummary } from '../ui/form/LiveSummary';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';
import { AnswerFields } from './AnswerFields';

interface StartFormProps {
  template: ProcessTemplateDetail;
  previousAnswers?: ProcessAnswer[];
}

export function StartForm({ template, previousAnswers }: StartFormProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: startProcess } = useStartProcess();
  const { formSchema, steps, description } = template;
  const form = useForm({
    resolver: zodResolver(buildAnswersSchema(formSchema)),
    // When HR edits the template meanwhile, the form follows it and keeps what has been typed.
    values: buildAnswerValues(formSchema, previousAnswers),
    resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true },
  });
  const firstAssigneeName = steps[0] && getAssigneeName(steps[0].assignee);

  async function submitAnswers({ formData }: ParsedAnswers): Promise<void> {
    const { id } = await startProcess({ templateId: template.id, formData });
    toast.showSuccess(t('process.start.started'));
    router.replace(`/processes/${id}`);
  }

  return (
    <FormScreen
      form={form}
      eyebrow={t(`process.groups.${template.group}`)}
      title={template.name}
      submitLabel={t('process.start.submit')}
      onSubmit={submitAnswers}
      summary={
        <LiveSummary
          text={joinMetadata(
            t('process.stepCount', { count: steps.length }),
            firstAssigneeName && t('process.start.firstStep', { name: firstAssigneeName }),
          )}
        />
      }
    >
      {description !== '' && <Text color="secondaryText">{description}</Text>}
      <AnswerFields control={form.control} template={template} />
    </FormScreen>
  );
}
