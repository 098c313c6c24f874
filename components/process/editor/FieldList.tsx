import { type ReactNode, useState } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '@/core/i18n/format';
import { MAX_FIELD_COUNT, type TemplateValues } from '@/domains/process/templateForm';

import { FIELD_ICONS } from '../processAppearance';
import { FieldSheet } from './FieldSheet';
import { OrderedList } from './OrderedList';

export function FieldList({ control }: { control: Control<TemplateValues> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, update, move, remove } = useFieldArray({ control, name: 'formSchema' });
  const steps = useWatch({ control, name: 'steps' });
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function renderSheet(index: number): ReactNode {
    const field = fields[index];
    return (
      <FieldSheet
        field={field}
        dependentStepName={steps.find(({ actorFieldKey }) => actorFieldKey === field?.key)?.name}
        onSave={(savedField) => (field ? update(index, savedField) : append(savedField))}
        onRemove={() => {
          remove(index);
          setOpenIndex(null);
        }}
        onClose={() => setOpenIndex(null)}
      />
    );
  }

  return (
    <>
      <OrderedList
        label={t('process.editor.form')}
        emptyHint={t('process.editor.noFields')}
        addLabel={t('process.field.add')}
        maxRowCount={MAX_FIELD_COUNT}
        rows={fields.map(({ id, label, type, required }) => ({
          id,
          icon: FIELD_ICONS[type],
          title: label,
          subtitle: joinMetadata(t(`process.field.types.${type}`), !required && t('form.optional')),
        }))}
        onOpen={setOpenIndex}
        onMove={move}
      />
      {openIndex !== null && renderSheet(openIndex)}
    </>
  );
}
