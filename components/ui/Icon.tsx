import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/core/theme';
import { sizes } from '@/tokens';

import { type ContentColor, resolveContentColor } from './Text';

interface IconProps {
  icon: LucideIcon;
  color?: ContentColor;
  size?: number;
}

/** Decorative: the control or row around it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = sizes.icon }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={resolveContentColor(colors, color)} />
    </View>
  );
}
