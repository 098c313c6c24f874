import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProcessFormField } from '@/core/api/generated';
import {
  buildField,
  buildFieldValues,
  FIELD_TYPES,
  fieldFormSchema,
} from '@/domains/process/templateForm';

import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FormSheet } from '../../ui/form/FormSheet';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { Notice } from '../../ui/Notice';
import { FIELD_ICONS } from '../processAppearance';

interface FieldSheetProps {
  /** Undefined for a new field. */
  field: ProcessFormField | undefined;
  /** The step whose actor this field names. Only the label of such a field can change. */
  dependentStepName: string | undefined;
  onSave: (field: ProcessFormField) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function FieldSheet({
  field,
  dependentStepName,
  onSave,
  onRemove,
  onClose,
}: FieldSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(fieldFormSchema),
    defaultValues: buildFieldValues(field),
  });
  const { control } = form;
  const selectedType = useWatch({ control, name: 'type' });
  const typeChoices = FIELD_TYPES.map((type) => ({
    value: type,
    label: t(`process.field.types.${type}`),
    icon: FIELD_ICONS[type],
  }));

  return (
    <FormSheet
      form={form}
      title={t(field ? 'process.field.edit' : 'process.field.add')}
      submitLabel={t('actions.done')}
      onSubmit={(values) => Promise.resolve(onSave(buildField(values, field)))}
      onClose={onClose}
    >
      <TextField control={control} name="label" label={t('process.field.label')} />
      {dependentStepName === undefined ? (
        <>
          <ChoiceField
            control={control}
            name="type"
            label={t('process.field.type')}
            choices={typeChoices}
          />
          {selectedType === 'select' && (
            <TextField
              control={control}
              name="optionsText"
              label={t('process.field.options')}
              hint={t('process.field.optionsHint')}
              multiline
            />
          )}
          <SwitchField control={control} name="required" label={t('process.field.required')} />
          {field && (
            <Button
              variant="danger"
              size="small"
              label={t('process.field.remove')}
              onPress={onRemove}
            />
          )}
        </>
      ) : (
        <Notice message={t('process.field.usedByStep', { name: dependentStepName })} />
      )}
    </FormSheet>
  );
}
