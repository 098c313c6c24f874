import type { ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SwitchRow } from '../SwitchRow';
import { type BoundFieldProps, Field } from './Field';
import { InputFrame } from './InputFrame';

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
          <InputFrame style={styles.frame}>
            <SwitchRow title={label} subtitle={hint} value={Boolean(value)} onChange={onChange} />
          </InputFrame>
        </Field>
      )}
    />
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
