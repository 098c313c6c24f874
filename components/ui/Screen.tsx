import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/core/theme';
import { spacing } from '@/tokens';

import { Column } from './Flex';
import { LastUpdatedHost } from './LastUpdatedBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ToastOutlet } from './Toast';
import { usePullToRefresh } from './usePullToRefresh';

export interface ScreenFrameProps extends PropsWithChildren {
  header?: ScreenHeaderProps;
  footer?: ReactNode;
}

/** The page colour, safe areas, header, toast and footer around a body that fills the rest. */
export function ScreenFrame({ header, footer, children }: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTab = header?.variant === 'tab';
  const paddingBottom = isTab ? 0 : insets.bottom;
  return (
    <Column fill style={[styles.page, { paddingTop: insets.top, paddingBottom }]}>
      {header && <ScreenHeader {...header} />}
      <LastUpdatedHost barStyle={isTab && styles.barAboveTabs}>{children}</LastUpdatedHost>
      {isFocused && <ToastOutlet />}
      {footer}
    </Column>
  );
}

export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.footer}>
      {children}
    </Column>
  );
}

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** A scrolling screen whose children are stacked with the standard gap. */
export function Screen({ footer, onRefresh, children, ...header }: ScreenProps): ReactNode {
  const styles = useStyles();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScreenFrame header={header} footer={Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}>
      <ScrollView
        // A screen without controls must still scroll with a hardware keyboard.
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { backgroundColor: colors.page },
  // Clears the raised plus button.
  barAboveTabs: { paddingBottom: spacing.xs },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  footer: {
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
