import type { ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SwitchRow, type SwitchRowProps } from '../SwitchRow';
import { type BoundFieldProps, Field } from './Field';
import { InputFrame } from './InputFrame';

export function SwitchInput(props: SwitchRowProps): ReactNode {
  return (
    <InputFrame style={styles.frame}>
      <SwitchRow {...props} />
    </InputFrame>
  );
}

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
          <SwitchInput title={label} subtitle={hint} value={Boolean(value)} onChange={onChange} />
        </Field>
      )}
    />
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
