import { useRef } from 'react';
import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { describeError, getErrorResponse } from '@/core/api/errors';
import { playHaptic } from '@/core/device/haptics';

/** Matches the API's `details.field` to a form field, as `payload.from` or as `from`. */
function findErrorField<Values extends FieldValues>(
  values: Values,
  error: unknown,
): FieldPath<Values> | undefined {
  const apiPath = getErrorResponse(error)?.details?.field;
  if (!apiPath) return undefined;
  const candidatePaths = [apiPath, apiPath.slice(apiPath.indexOf('.') + 1)];
  return candidatePaths.find((path): path is FieldPath<Values> => get(values, path) !== undefined);
}

/**
 * Returns the press handler of a submit button. It validates, ignores a second press, and shows
 * a thrown error under the field that the API names, or else as the form's root error.
 */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
): () => void {
  const isSubmittingRef = useRef(false);

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      playHaptic('error');
      const message = describeError(error);
      // Unlike a browser, a phone does not announce a view for having the `alert` role.
      AccessibilityInfo.announceForAccessibility(message);
      const fieldName = findErrorField(form.getValues(), error) ?? 'root';
      form.setError(fieldName, { type: 'server', message }, { shouldFocus: true });
    }
  }

  return () => {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    const validateAndSubmit = form.handleSubmit(submitValues, () => playHaptic('error'));
    void validateAndSubmit().finally(() => {
      isSubmittingRef.current = false;
    });
  };
}
