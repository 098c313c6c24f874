import { type ReactNode, useState } from 'react';
import { type Control, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { joinMetadata } from '@/core/i18n/format';
import {
  getDecider,
  MAX_STEP_COUNT,
  type StepDraft,
  type TemplateValues,
} from '@/domains/process/templateForm';
import { useUnitNamesQuery } from '@/domains/staff/directoryQueries';

import { ASSIGNEE_ICONS } from '../processAppearance';
import { OrderedList } from './OrderedList';
import { StepSheet } from './StepSheet';

export function StepList({ control }: { control: Control<TemplateValues> }): ReactNode {
  const { t } = useTranslation();
  const { fields: steps, append, update, move, remove } = useFieldArray({ control, name: 'steps' });
  const formSchema = useWatch({ control, name: 'formSchema' });
  const errors = useFormState({ control }).errors.steps;
  const units = useUnitNamesQuery().data?.items;
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  const [stepError] = steps.flatMap(({ name }, index) => {
    const message = errors?.[index]?.actorUnitId?.message;
    return message ? `${name}: ${message}` : [];
  });

  function describeStep(step: StepDraft): string {
    return joinMetadata(
      t(`process.step.deciders.${getDecider(step)}`),
      units?.find(({ id }) => id === step.actorUnitId)?.name,
      formSchema.find(({ key }) => key === step.actorFieldKey)?.label,
    );
  }

  return (
    <>
      <OrderedList
        label={t('process.editor.steps')}
        emptyHint={t('process.editor.noSteps')}
        addLabel={t('process.step.add')}
        error={errors?.message ?? errors?.root?.message ?? stepError}
        maxRowCount={MAX_STEP_COUNT}
        rows={steps.map((step) => ({
          id: step.id,
          icon: ASSIGNEE_ICONS[getDecider(step)],
          title: step.name,
          subtitle: describeStep(step),
        }))}
        onOpen={setOpenIndex}
        onMove={move}
      />
      {openIndex !== null && (
        <StepSheet
          step={steps[openIndex]}
          formSchema={formSchema}
          onSave={(step) => (openIndex < steps.length ? update(openIndex, step) : append(step))}
          onRemove={() => {
            remove(openIndex);
            setOpenIndex(null);
          }}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
