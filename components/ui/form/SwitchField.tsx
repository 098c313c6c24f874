import type { ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';

import { RowCard } from '../Card';
import { SwitchRow } from '../SwitchRow';
import { type BoundFieldProps, Field } from './Field';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState: { error } }) => (
        <Field error={error?.message}>
          <RowCard>
            <SwitchRow title={label} subtitle={hint} value={Boolean(value)} onChange={onChange} />
          </RowCard>
        </Field>
      )}
    />
  );
}
