import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radii, spacing } from '@/tokens';

import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  /** `hero` is the one solid blue card of a screen. */
  variant?: 'plain' | 'hero';
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'plain',
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.surface, styles[variant], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** One card shared by rows, with a hairline between them. */
export function RowCard({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.surface}>
      <View style={styles.clip}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: colors.cardShadow,
  },
  plain: { padding: spacing.lg, gap: spacing.md },
  hero: {
    padding: spacing.page,
    gap: spacing.lg,
    borderWidth: 0,
    backgroundColor: colors.tones.primary.fill,
    boxShadow: colors.heroShadow,
  },
  clip: { borderRadius: radii.card, overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
