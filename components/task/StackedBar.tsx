import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import type { TaskCounts, TaskStatus } from '@/core/api/generated';
import { createThemedStyles, useColors } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import { STATUS_APPEARANCES } from './taskAppearance';

const SEGMENT_ORDER: TaskStatus[] = ['done', 'in_progress', 'todo', 'cancelled'];

/** Decorative: text beside it states the counts. */
export function StackedBar({ counts }: { counts: TaskCounts['statusCounts'] }): ReactNode {
  const { tones } = useColors();
  const styles = useStyles();
  const sumCountsBefore = (index: number): number =>
    SEGMENT_ORDER.slice(0, index).reduce((sum, status) => sum + counts[status], 0);
  const totalCount = sumCountsBefore(SEGMENT_ORDER.length);
  const getPercentage = (count: number): string => `${(100 * count) / Math.max(1, totalCount)}%`;
  return (
    <View aria-hidden style={styles.track}>
      <Svg width="100%" height={sizes.bar}>
        {SEGMENT_ORDER.map((status, index) => (
          <Rect
            key={status}
            x={getPercentage(sumCountsBefore(index))}
            width={getPercentage(counts[status])}
            height={sizes.bar}
            fill={tones[STATUS_APPEARANCES[status].tone].fill}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    overflow: 'hidden',
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.neutral.tint,
  },
}));
