import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Workload } from '@/core/api/generated';
import { createThemedStyles, useColors } from '@/core/theme';
import { sumWorkload, WORKLOAD_FIGURES, type WorkloadFigure } from '@/domains/teaching/workload';
import { radii, sizes, spacing, type Tone } from '@/tokens';

export const FIGURE_TONES: Record<WorkloadFigure, Tone> = {
  done: 'success',
  upcoming: 'lecturers',
  toMakeUp: 'warning',
};

/** Decorative: the figures as a stacked bar, with a marker at the quota. */
export function WorkloadBar({
  workload,
  height = sizes.bar,
}: {
  workload: Workload;
  height?: number;
}): ReactNode {
  const styles = useStyles();
  const { tones } = useColors();
  const { quota } = workload;
  const maxAmount = Math.max(sumWorkload(workload), quota ?? 0);
  const getPercentage = (amount: number): `${number}%` => `${(100 * amount) / maxAmount}%`;
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.track, { height }]}>
        {WORKLOAD_FIGURES.filter((figure) => workload[figure] > 0).map((figure) => (
          <View
            key={figure}
            style={{
              width: getPercentage(workload[figure]),
              backgroundColor: tones[FIGURE_TONES[figure]].fill,
            }}
          />
        ))}
      </View>
      {quota !== null && <View style={[styles.marker, { left: getPercentage(quota) }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { paddingVertical: spacing.xs },
  track: {
    flexDirection: 'row',
    borderRadius: radii.mark,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: spacing.xxs,
    marginLeft: -spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
