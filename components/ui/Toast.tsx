import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated from 'react-native-reanimated';

import { describeError } from '@/core/api/errors';
import { playHaptic } from '@/core/device/haptics';
import { useRequiredContext } from '@/core/hooks/useRequiredContext';
import { createThemedStyles } from '@/core/theme';
import { radii, spacing } from '@/tokens';

import { IconTile } from './IconTile';
import { slideInAnimation } from './motion';
import { Text } from './Text';

const DISPLAY_DURATIONS_MS = { success: 4000, error: 7000 };

interface ToastMessage {
  outcome: 'success' | 'error';
  text: string;
}

interface Toast {
  showSuccess: (text: string) => void;
  showFailure: (text: string) => void;
  /** Shows the translated sentence for a thrown error. */
  showError: (error: unknown) => void;
}

const ToastContext = createContext<Toast | null>(null);
const ToastMessageContext = createContext<ToastMessage | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!message) return;
    playHaptic(message.outcome);
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATIONS_MS[message.outcome]);
    return () => clearTimeout(timer);
  }, [message]);

  const toast = useMemo<Toast>(
    () => ({
      showSuccess: (text) => setMessage({ outcome: 'success', text }),
      showFailure: (text) => setMessage({ outcome: 'error', text }),
      showError: (error) => setMessage({ outcome: 'error', text: describeError(error) }),
    }),
    [],
  );

  return (
    <ToastContext value={toast}>
      <ToastMessageContext value={message}>{children}</ToastMessageContext>
    </ToastContext>
  );
}

export function useToast(): Toast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

/** Takes its own space between a screen's body and footer, so it covers no button. */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const message = useContext(ToastMessageContext);
  if (!message) return null;
  const isSuccess = message.outcome === 'success';
  return (
    <Animated.View
      accessible
      role={isSuccess ? 'status' : 'alert'}
      entering={slideInAnimation}
      style={styles.toast}
    >
      <IconTile
        isSolid
        icon={isSuccess ? CircleCheck : CircleAlert}
        tone={isSuccess ? 'success' : 'danger'}
      />
      <Text variant="label" color="onContrast" fill>
        {message.text}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.page,
    marginTop: spacing.sm,
    marginBottom: spacing.page,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.contrast,
  },
}));
