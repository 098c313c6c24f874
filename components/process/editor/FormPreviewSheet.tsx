import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type AnswerValues,
  buildAnswerValues,
  type ParsedAnswers,
} from '@/domains/process/answerForm';
import type { TemplateValues } from '@/domains/process/templateForm';

import { Column } from '../../ui/Flex';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { AnswerFields } from '../AnswerFields';

interface FormPreviewSheetProps {
  template: TemplateValues;
  onClose: () => void;
}

export function FormPreviewSheet({ template, onClose }: FormPreviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useForm<AnswerValues, unknown, ParsedAnswers>({
    values: buildAnswerValues(template.formSchema),
  });
  return (
    <Sheet isFullHeight title={t('process.editor.preview')} onClose={onClose}>
      <Column gap="page">
        {template.formSchema.length === 0 && <Notice message={t('process.editor.noFields')} />}
        <AnswerFields control={control} template={template} />
      </Column>
    </Sheet>
  );
}
