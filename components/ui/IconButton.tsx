import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { opacities, radii, sizes } from '@/tokens';

import { appendCount, CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = { outlined: 'text', plain: 'secondaryText', primary: 'onFill' } as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  badgeCount,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        aria-label={appendCount(label, badgeCount)}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.button, styles[variant], isDisabled && styles.disabled]}
      >
        <Icon icon={icon} color={ICON_COLORS[variant]} />
      </Touchable>
      <CountBadge count={badgeCount} isFloating />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  plain: { backgroundColor: 'transparent' },
  primary: { backgroundColor: colors.tones.primary.fill },
  disabled: { opacity: opacities.disabled },
}));
