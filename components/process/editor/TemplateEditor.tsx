import { zodResolver } from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProcessTemplate } from '@/core/api/generated';
import { PROCESS_GROUPS } from '@/domains/process/library';
import {
  EMPTY_TEMPLATE,
  templateFormSchema,
  type TemplateValues,
} from '@/domains/process/templateForm';
import { useSaveTemplate } from '@/domains/process/templateQueries';

import { ChoiceField } from '../../ui/form/ChoiceField';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { IconButton } from '../../ui/IconButton';
import { navigateBack } from '../../ui/navigateBack';
import { Notice } from '../../ui/Notice';
import { useToast } from '../../ui/Toast';
import { GROUP_APPEARANCES } from '../processAppearance';
import { ArchiveButton } from './ArchiveButton';
import { FieldList } from './FieldList';
import { FormPreviewSheet } from './FormPreviewSheet';
import { StepList } from './StepList';

/** Creates a template when `template` is undefined. */
export function TemplateEditor({ template }: { template?: ProcessTemplate }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const { mutateAsync: saveTemplate } = useSaveTemplate(template?.id);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: template ?? EMPTY_TEMPLATE,
  });
  const { control } = form;

  async function submitTemplate(values: TemplateValues): Promise<void> {
    await saveTemplate(values);
    toast.showSuccess(t('process.editor.saved'));
    navigateBack();
  }

  return (
    <FormScreen
      form={form}
      title={t(template ? 'process.editor.title' : 'process.admin.create')}
      submitLabel={t('process.editor.save')}
      onSubmit={submitTemplate}
      actions={
        <IconButton
          icon={Eye}
          label={t('process.editor.preview')}
          onPress={() => setIsPreviewOpen(true)}
        />
      }
    >
      {template?.archived && <Notice tone="warning" message={t('process.editor.archivedNotice')} />}
      <TextField
        control={control}
        name="name"
        label={t('process.editor.name')}
        placeholder={t('admin.examples.template')}
      />
      <ChoiceField
        control={control}
        name="group"
        label={t('process.editor.group')}
        choices={PROCESS_GROUPS.map((group) => ({
          value: group,
          label: t(`process.groups.${group}`),
          icon: GROUP_APPEARANCES[group].icon,
        }))}
      />
      <TextField
        control={control}
        name="description"
        label={t('process.editor.description')}
        isOptional
        multiline
      />
      <FieldList control={control} />
      <StepList control={control} />
      {template && (
        <>
          <Notice message={t('process.editor.runningNotice')} />
          <ArchiveButton template={template} />
        </>
      )}
      {isPreviewOpen && (
        <FormPreviewSheet template={form.getValues()} onClose={() => setIsPreviewOpen(false)} />
      )}
    </FormScreen>
  );
}
