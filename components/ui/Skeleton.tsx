import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { useColors } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import { Card, RowCard } from './Card';
import { Column, Row } from './Flex';

interface BlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** By default, a line of text. */
function Block({ width, height = spacing.md, radius = radii.pill }: BlockProps): ReactNode {
  const backgroundColor = useColors().tones.neutral.tint;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}

function repeatNode(count: number, node: ReactNode, { fill = false } = {}): ReactNode[] {
  return Array.from({ length: count }, (_, index) => (
    <Column key={index} fill={fill}>
      {node}
    </Column>
  ));
}

function buildEqualRow(count: number, node: ReactNode): ReactNode {
  return <Row>{repeatNode(count, node, { fill: true })}</Row>;
}

function Ring(): ReactNode {
  return <View style={[styles.ring, { borderColor: useColors().tones.neutral.tint }]} />;
}

function Tile(): ReactNode {
  return (
    <Card style={styles.tile}>
      <Block width="80%" />
      <Block width="45%" height={spacing.page} radius={radii.mark} />
    </Card>
  );
}

function IconRow({ isPadded }: { isPadded?: boolean }): ReactNode {
  return (
    <Row gap="md" style={isPadded && styles.paddedRow}>
      <Block width={sizes.iconTile} height={sizes.iconTile} radius={radii.iconTile} />
      <Column fill gap="sm">
        <Block width="70%" />
        <Block width="40%" />
      </Column>
    </Row>
  );
}

const INPUT = <Block height={sizes.input} radius={radii.input} />;

const PLACEHOLDERS = {
  hero: (
    <Card style={{ height: sizes.ring, padding: spacing.page, justifyContent: 'space-between' }}>
      <Block width="45%" height={spacing.xl} />
      <Block width="75%" height={spacing.xl} radius={radii.mark} />
      <Block width="40%" />
      <Block height={sizes.button} radius={radii.button} />
    </Card>
  ),
  card: (
    <Card>
      <IconRow />
      <Block />
      <Block />
      <Block width="55%" />
    </Card>
  ),
  chart: (
    <Card>
      {buildEqualRow(7, <Block height={sizes.ring / 2} radius={radii.iconTile} />)}
      <Block width="40%" />
    </Card>
  ),
  calendar: (
    <Card>
      {repeatNode(5, buildEqualRow(7, <Block height={sizes.iconTile} radius={radii.iconTile} />))}
    </Card>
  ),
  ring: <Ring />,
  avatar: (
    <Column align="center" gap="lg" style={{ paddingBottom: spacing.xxl }}>
      <Block width={sizes.largeAvatar} height={sizes.largeAvatar} />
      <Block width="40%" height={spacing.page} />
      <Block width="60%" />
    </Column>
  ),
  twoCards: buildEqualRow(
    2,
    <Card>
      <Block width="60%" />
      <Block height={sizes.largeIconTile} radius={radii.iconTile} />
      <Block width="80%" />
    </Card>,
  ),
  twoTiles: buildEqualRow(2, <Tile />),
  tiles: buildEqualRow(3, <Tile />),
  fourTiles: buildEqualRow(4, <Tile />),
  rows: <RowCard>{repeatNode(4, <IconRow isPadded />)}</RowCard>,
  input: INPUT,
  form: (
    <Column gap="xl" style={{ paddingTop: spacing.sm }}>
      {repeatNode(
        4,
        <Column gap="md">
          <Block width="30%" />
          {INPUT}
        </Column>,
      )}
    </Column>
  ),
} satisfies Record<string, ReactNode>;

export type SkeletonShape = keyof typeof PLACEHOLDERS;

/** Placeholders in the order and shape of the content that is loading. */
export function Skeleton({ shapes }: { shapes: SkeletonShape[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('states.loading')} gap="md">
      {shapes.map((shape, index) => (
        <View key={index}>{PLACEHOLDERS[shape]}</View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    width: sizes.ring,
    height: sizes.ring,
    borderRadius: radii.pill,
    borderWidth: spacing.lg,
  },
  tile: { padding: spacing.md, borderRadius: radii.tile },
  paddedRow: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
