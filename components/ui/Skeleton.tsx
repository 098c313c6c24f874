import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import { RowCard } from './Card';
import { Column, Row } from './Flex';

export type SkeletonShape = 'card' | 'tiles' | 'ring' | 'rows';

const PLACEHOLDER_KEYS = [1, 2, 3, 4];

/** Placeholders in the order and shape of the content that is loading. */
export function Skeleton({ shapes }: { shapes: SkeletonShape[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const placeholders: Record<SkeletonShape, ReactNode> = {
    card: <View style={[styles.block, styles.card]} />,
    ring: <View style={styles.ring} />,
    tiles: (
      <Row>
        {PLACEHOLDER_KEYS.map((key) => (
          <View key={key} style={[styles.block, styles.tile]} />
        ))}
      </Row>
    ),
    rows: (
      <RowCard>
        {PLACEHOLDER_KEYS.map((key) => (
          <Row key={key} gap="md" style={styles.row}>
            <View style={[styles.block, styles.icon]} />
            <Column fill gap="sm">
              <View style={[styles.block, styles.line]} />
              <View style={[styles.block, styles.line, styles.shortLine]} />
            </Column>
          </Row>
        ))}
      </RowCard>
    ),
  };
  return (
    <Column accessible role="progressbar" aria-label={t('states.loading')} gap="md">
      {shapes.map((shape, index) => (
        <View key={index}>{placeholders[shape]}</View>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { backgroundColor: colors.tones.neutral.tint },
  card: { height: sizes.ring, borderRadius: radii.card },
  ring: {
    alignSelf: 'center',
    width: sizes.ring,
    height: sizes.ring,
    borderRadius: radii.pill,
    borderWidth: spacing.lg,
    borderColor: colors.tones.neutral.tint,
  },
  tile: { flex: 1, height: sizes.largeIconTile, borderRadius: radii.tile },
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  icon: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.iconTile },
  line: { width: '70%', height: spacing.md, borderRadius: radii.pill },
  shortLine: { width: '40%' },
}));
