import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useRequiredContext } from '@/core/hooks/useRequiredContext';
import { radii, spacing } from '@/tokens';

import { Button } from './Button';
import { Column } from './Flex';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ ...confirmation, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {/* A collapsable view would re-parent every native screen when `aria-hidden` changes. */}
      <Column fill collapsable={false} aria-hidden={pending !== null}>
        {children}
      </Column>
      {pending && (
        <Portal>
          <Dialog visible onDismiss={() => closeDialog(false)} style={styles.dialog}>
            <ScrollView>
              <Column role="alertdialog" aria-label={pending.title} gap="sm" style={styles.content}>
                <Text role="heading" variant="title">
                  {pending.title}
                </Text>
                <Text color="secondaryText" style={styles.message}>
                  {pending.message}
                </Text>
                <Button
                  variant={pending.isDestructive ? 'danger' : 'primary'}
                  label={pending.confirmLabel}
                  onPress={() => closeDialog(true)}
                />
                <Button
                  variant="secondary"
                  label={pending.cancelLabel ?? t('actions.cancel')}
                  onPress={() => closeDialog(false)}
                />
              </Column>
            </ScrollView>
          </Dialog>
        </Portal>
      )}
    </ConfirmationContext>
  );
}

export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: radii.sheet },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  message: { marginBottom: spacing.md },
});
