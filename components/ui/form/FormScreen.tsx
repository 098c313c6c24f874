import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ScreenHeaderProps } from '../ScreenHeader';
import { FormLayout } from './FormLayout';
import { SubmitButton } from './SubmitButton';
import { SubmitLockContext } from './submitLock';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormSubmit } from './useFormSubmit';

interface FormScreenProps<Values extends FieldValues, Output>
  extends PropsWithChildren, Omit<ScreenHeaderProps, 'variant'> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /**
   * Navigates away on success, or resolves with false if the user chose to keep editing.
   * A thrown error is shown, and the input stays.
   */
  onSubmit: (values: Output) => Promise<unknown>;
  /** A live summary above the button. It gives its space to the fields while the keyboard is open. */
  summary?: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  submitLabel,
  onSubmit,
  summary,
  children,
  ...header
}: FormScreenProps<Values, Output>): ReactNode {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [lockCount, setLockCount] = useState(0);
  const [isSaved, setIsSaved] = useState(false);
  const submitForm = useFormSubmit(form, async (values) => {
    setIsSaved((await onSubmit(values)) !== false);
  });
  useDiscardGuard(isDirty && !isSubmitting && !isSaved);

  return (
    <FormLayout
      header={{ ...header, variant: 'form' }}
      isSubmitting={isSubmitting}
      footer={
        <>
          {!isKeyboardVisible && summary}
          <SubmitButton
            control={form.control}
            label={submitLabel}
            isDisabled={lockCount > 0}
            onPress={submitForm}
          />
        </>
      }
    >
      <SubmitLockContext value={setLockCount}>{children}</SubmitLockContext>
    </FormLayout>
  );
}
