import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../ConfirmDialog';

/** Returns a function that asks whether to discard typed input, and calls `onDiscard` if so. */
export function useDiscardConfirmation(): (onDiscard: () => void) => void {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return (onDiscard) => {
    void requestConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) onDiscard();
    });
  };
}

/** Asks before the screen is left by any means while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );
}
