import type { ReactNode } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

interface SubmitButtonProps<Values extends FieldValues, Output> extends ButtonProps {
  control: Control<Values, unknown, Output>;
}

/** The form's root error, above a button that is busy while the form submits. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  ...buttonProps
}: SubmitButtonProps<Values, Output>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control });
  const rootError = errors.root?.message;
  return (
    <>
      {rootError !== undefined && <Notice tone="danger" message={rootError} />}
      <Button {...buttonProps} isBusy={isSubmitting} />
    </>
  );
}
