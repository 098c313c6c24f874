import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from 'react-native-paper';

import { spacing, typography } from '@/tokens';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count?: number;
  /** Pins the badge to the top right corner of its parent. */
  isFloating?: boolean;
}

export function CountBadge({ count = 0, isFloating }: CountBadgeProps): ReactNode {
  if (count === 0) return null;
  return (
    <Badge
      aria-hidden
      allowFontScaling={false}
      style={[styles.badge, isFloating && styles.floating]}
    >
      {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
    </Badge>
  );
}

/** The badge is hidden from screen readers, so its control's label includes the count. */
export function appendCount(label: string, count = 0): string {
  return count > 0 ? `${label}, ${count}` : label;
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    fontFamily: typography.chip.fontFamily,
    fontSize: typography.tabLabel.fontSize,
    lineHeight: spacing.page,
    pointerEvents: 'none',
  },
  floating: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
