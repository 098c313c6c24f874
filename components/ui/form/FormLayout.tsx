import { createContext, type ReactNode, useCallback, useRef, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/tokens';

import { ScreenFooter, ScreenFrame, type ScreenFrameProps } from '../Screen';
import { usePullToRefresh } from '../usePullToRefresh';

/** Leaves the field's label and some of what precedes it in view. */
const REVEAL_MARGIN = 160;

/** Lets a field scroll itself into view when it gets an error. */
export const RevealFieldContext = createContext<((field: View) => void) | null>(null);

interface FormLayoutProps extends ScreenFrameProps {
  /** When it turns false, the first field with an error scrolls into view again. */
  isSubmitting?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling body and a footer that both stay above the keyboard. */
export function FormLayout({
  header,
  footer,
  isSubmitting,
  onRefresh,
  children,
}: FormLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const isRevealingRef = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);

  // Of the fields that get an error in one render, the first reports first and wins.
  const revealField = useCallback((field: View) => {
    if (isRevealingRef.current) return;
    isRevealingRef.current = true;
    requestAnimationFrame(() => {
      isRevealingRef.current = false;
      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN) });
      });
    });
  }, []);

  const stickyFooter = Boolean(footer) && (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      <ScreenFooter>{footer}</ScreenFooter>
    </KeyboardStickyView>
  );

  return (
    <ScreenFrame header={header} footer={stickyFooter}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.container}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <RevealFieldContext value={isSubmitting ? null : revealField}>
            {children}
          </RevealFieldContext>
        </View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.page,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
