import type { ReactNode, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/tokens';

interface FlexProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
  /** Like `fill`, but never smaller than its content, so a scroll view can scroll it. */
  grow?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  wrap,
  fill,
  grow,
  style,
  ...props
}: FlexProps): ReactNode {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: fill ? 1 : undefined,
    flexGrow: grow ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

const ROW_STYLE: ViewStyle = { flexDirection: 'row' };

export function Row({ gap = 'sm', align = 'center', style, ...props }: FlexProps): ReactNode {
  return <Column gap={gap} align={align} style={[ROW_STYLE, style]} {...props} />;
}
