import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { opacities, radii, sizes, spacing } from '@/tokens';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';
import { useIsNarrow } from './windowMetrics';

export interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so its target is large and it has one accessible name. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  icon,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        icon={isNarrow ? undefined : icon}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabled]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: sizes.input,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.tones.primary.fill },
  disabled: { opacity: opacities.disabled },
  thumb: {
    width: spacing.xl,
    height: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
}));
