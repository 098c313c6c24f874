import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProcessFormField } from '@/core/api/generated';
import {
  buildStep,
  buildStepValues,
  canNameStepActor,
  DECIDERS,
  type StepDraft,
  stepFormSchema,
} from '@/domains/process/templateForm';

import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FormSheet } from '../../ui/form/FormSheet';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { UnitField } from '../../unit/UnitPicker';
import { ASSIGNEE_ICONS } from '../processAppearance';

interface StepSheetProps {
  /** Undefined for a new step. */
  step: StepDraft | undefined;
  formSchema: ProcessFormField[];
  onSave: (step: StepDraft) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function StepSheet({
  step,
  formSchema,
  onSave,
  onRemove,
  onClose,
}: StepSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(stepFormSchema),
    defaultValues: buildStepValues(step),
  });
  const { control } = form;
  const decider = useWatch({ control, name: 'decider' });
  const fieldChoices = formSchema
    .filter(canNameStepActor)
    .map(({ key, label }) => ({ value: key, label }));

  return (
    <FormSheet
      form={form}
      title={t(step ? 'process.step.edit' : 'process.step.add')}
      submitLabel={t('actions.done')}
      onSubmit={(values) => Promise.resolve(onSave(buildStep(values)))}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('process.step.name')} />
      <ChoiceField
        control={control}
        name="decider"
        label={t('process.step.decider')}
        choices={DECIDERS.map((value) => ({
          value,
          label: t(`process.step.deciders.${value}`),
          icon: ASSIGNEE_ICONS[value],
        }))}
      />
      {decider === 'office' && (
        <UnitField control={control} name="actorUnitId" label={t('process.step.office')} />
      )}
      {decider === 'colleague' && (
        <ChoiceField
          control={control}
          name="actorFieldKey"
          label={t('process.step.colleagueField')}
          hint={fieldChoices.length === 0 ? t('process.step.noColleagueField') : undefined}
          choices={fieldChoices}
        />
      )}
      {(decider === 'hr' || decider === 'colleague') && (
        <SwitchField control={control} name="unitScoped" label={t('process.step.unitScoped')} />
      )}
      {step && (
        <Button variant="danger" size="small" label={t('process.step.remove')} onPress={onRemove} />
      )}
    </FormSheet>
  );
}
