import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/core/theme';
import { radii, sizes, type Tone } from '@/tokens';

import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isSolid?: boolean;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'neutral', isSolid, isLarge }: IconTileProps): ReactNode {
  const { fill, tint } = useColors().tones[tone];
  return (
    <View
      style={[styles.tile, isLarge && styles.large, { backgroundColor: isSolid ? fill : tint }]}
    >
      <Icon
        icon={icon}
        color={isSolid ? 'onFill' : tone}
        size={isLarge ? sizes.largeIcon : sizes.icon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.largeIconTile, height: sizes.largeIconTile, borderRadius: radii.tile },
});
