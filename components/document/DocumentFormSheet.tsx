import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildDocumentFormValues,
  buildDocumentMetadata,
  documentFormSchema,
  type DocumentMetadata,
} from '@/domains/document/forms';
import { useDocumentCourses } from '@/domains/document/queries';

import { ChoiceField } from '../ui/form/ChoiceField';
import { FormSheet } from '../ui/form/FormSheet';
import { TextField } from '../ui/form/TextField';

interface DocumentFormSheetProps {
  title: string;
  submitLabel: string;
  initialMetadata: DocumentMetadata;
  onSubmit: (metadata: DocumentMetadata) => Promise<void> | void;
  onClose: () => void;
}

/** Asks for the name and course of a new or existing document. */
export function DocumentFormSheet({
  initialMetadata,
  onSubmit,
  ...sheetProps
}: DocumentFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { courses } = useDocumentCourses();
  const form = useForm({
    resolver: zodResolver(documentFormSchema),
    defaultValues: buildDocumentFormValues(initialMetadata),
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={async (values) => onSubmit(buildDocumentMetadata(values, initialMetadata.name))}
    >
      <TextField control={form.control} name="baseName" label={t('document.name')} />
      {courses.length > 1 && (
        <ChoiceField
          control={form.control}
          name="course"
          label={t('document.course')}
          choices={courses.map(({ course }) => ({
            value: course,
            label: course ?? t('document.general'),
          }))}
        />
      )}
    </FormSheet>
  );
}
