import type { ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import { type Choice, ChoiceChips } from '../ChoiceChips';
import { type BoundFieldProps, Field } from './Field';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends BoundFieldProps<
  Values,
  Output
> {
  choices: Choice<unknown>[];
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  ...labelProps
}: ChoiceFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState: { error } }) => (
        <Field {...labelProps} error={error?.message}>
          <ChoiceChips
            label={labelProps.label}
            choices={choices}
            value={value}
            onChange={onChange}
          />
        </Field>
      )}
    />
  );
}
