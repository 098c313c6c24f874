import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';
import { type BoundFieldProps, Field } from './Field';
import { TextInput, type TextInputProps } from './TextInput';

type TextFieldProps<Values extends FieldValues, Output> = BoundFieldProps<Values, Output> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
        <Field label={label} hint={hint} isOptional={isOptional} error={error?.message}>
          <TextInput
            {...inputProps}
            ref={ref}
            aria-label={label}
            value={value}
            hasError={error !== undefined}
            onChangeText={onChange}
            onBlur={onBlur}
          />
        </Field>
      )}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
