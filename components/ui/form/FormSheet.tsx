import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { Column } from '../Flex';
import { Sheet } from '../Sheet';
import { SubmitButton } from './SubmitButton';
import { useDiscardConfirmation } from './useDiscardGuard';
import { useFormSubmit } from './useFormSubmit';

interface FormSheetProps<Values extends FieldValues, Output> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  title: string;
  submitLabel: string;
  /** The sheet closes when this resolves. A thrown error is shown, and the input stays. */
  onSubmit: (values: Output) => Promise<unknown>;
  onClose: () => void;
}

/** A short form in a bottom sheet. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  title,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const confirmDiscard = useDiscardConfirmation();
  const submitForm = useFormSubmit(form, (values) => onSubmit(values).then(onClose));
  return (
    <Sheet
      title={title}
      isSwipeDisabled={isDirty}
      onClose={isDirty ? () => confirmDiscard(onClose) : onClose}
    >
      <Column gap="lg">
        {children}
        <SubmitButton control={form.control} label={submitLabel} onPress={submitForm} />
      </Column>
    </Sheet>
  );
}
