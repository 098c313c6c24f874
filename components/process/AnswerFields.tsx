import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProcessFormField } from '@/core/api/generated';
import { useAccount } from '@/domains/auth/account';
import type { AnswerValues, ParsedAnswers } from '@/domains/process/answerForm';
import type { StepDraft } from '@/domains/process/templateForm';

import { FileField } from '../file/FileField';
import { StaffField } from '../staff/StaffPicker';
import { ChoiceField } from '../ui/form/ChoiceField';
import { DateField } from '../ui/form/DateField';
import { SwitchField } from '../ui/form/SwitchField';
import { TextField } from '../ui/form/TextField';

interface AnswerFieldsProps {
  control: Control<AnswerValues, unknown, ParsedAnswers>;
  template: { formSchema: ProcessFormField[]; steps: StepDraft[] };
}

function AnswerField({
  control,
  template,
  field: { key, label, type, required, options = [] },
}: AnswerFieldsProps & { field: ProcessFormField }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const fieldProps = { control, name: `formData.${key}`, label, isOptional: !required } as const;

  switch (type) {
    case 'text':
      return <TextField {...fieldProps} />;
    case 'multiline':
      return <TextField {...fieldProps} multiline />;
    case 'number':
      return <TextField {...fieldProps} inputMode="decimal" />;
    case 'date':
      return <DateField {...fieldProps} />;
    case 'file':
      return <FileField {...fieldProps} />;
    case 'select': {
      const choices = options.map((option) => ({ value: option, label: option }));
      if (!required) choices.push({ value: '', label: t('process.start.noChoice') });
      return <ChoiceField {...fieldProps} choices={choices} />;
    }
    case 'boolean': {
      // A switch has no unanswered state, so it cannot ask a required question.
      if (!required) return <SwitchField {...fieldProps} />;
      const choices = [
        { value: true, label: t('process.yes') },
        { value: false, label: t('process.no') },
      ];
      return <ChoiceField {...fieldProps} choices={choices} />;
    }
    case 'staff': {
      const steps = template.steps.filter(({ actorFieldKey }) => actorFieldKey === key);
      return (
        <StaffField
          {...fieldProps}
          excludedStaffId={steps.length > 0 ? account.id : undefined}
          unitId={steps.some(({ unitScoped }) => unitScoped) ? account.unitId : undefined}
        />
      );
    }
  }
}

export function AnswerFields(props: AnswerFieldsProps): ReactNode {
  return props.template.formSchema.map((field) => (
    <AnswerField key={field.key} {...props} field={field} />
  ));
}
