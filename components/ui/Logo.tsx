import type { ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

import { useColors } from '@/core/theme';
import { sizes } from '@/tokens';

/** The Rostra mark: an R whose leg is a check mark. Drawn from assets/mark.svg. */
export function Logo(): ReactNode {
  const colors = useColors();
  return (
    <Svg width={sizes.largeIconTile} height={sizes.largeIconTile} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={28} fill={colors.tones.primary.fill} />
      <Path
        d="M31 71V25h16a13 13 0 0 1 0 26h-4l14 20 15-21"
        fill="none"
        stroke={colors.onFill}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
