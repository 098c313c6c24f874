import { useIsFocused } from 'expo-router';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useEffect,
  useId,
  useState,
} from 'react';
import type { ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';

import { useHardwareBack } from '@/core/hooks/useHardwareBack';
import { useRequiredContext } from '@/core/hooks/useRequiredContext';

import { Column } from './Flex';

interface OverlayStack {
  /** From the bottom overlay to the top one. */
  overlayIds: string[];
  setOverlayIds: Dispatch<SetStateAction<string[]>>;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

/** A native view ignores `aria-modal`, so each covered layer hides itself from screen readers. */
function Layer({ isCovered, ...props }: ViewProps & { isCovered: boolean }): ReactNode {
  return (
    <Column
      fill
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      {...props}
    />
  );
}

export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={{ overlayIds, setOverlayIds }}>
      <Portal.Host>
        <Layer isCovered={overlayIds.length > 0}>{children}</Layer>
      </Portal.Host>
    </OverlayStackContext>
  );
}

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** Called for Android's Back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

function VisibleOverlay({ label, onClose, children }: OverlayProps): ReactNode {
  const id = useId();
  const { overlayIds, setOverlayIds } = useRequiredContext(
    OverlayStackContext,
    'OverlayStackContext',
  );
  useHardwareBack(onClose);
  useEffect(() => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  return (
    <Portal>
      <Layer
        role="dialog"
        aria-modal
        aria-label={label}
        isCovered={overlayIds.slice(0, -1).includes(id)}
        onAccessibilityEscape={onClose}
      >
        {children}
      </Layer>
    </Portal>
  );
}

/** A modal layer over the whole app. It is removed while a tapped notification covers its screen. */
export function Overlay(props: OverlayProps): ReactNode {
  return useIsFocused() && <VisibleOverlay {...props} />;
}
