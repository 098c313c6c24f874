import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useColors } from '@/core/theme';
import { radii, spacing, type Tone } from '@/tokens';

import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText, useIsNarrow } from './windowMetrics';

interface StatTileProps {
  label: string;
  value: string | number;
  tone?: Tone;
  isMonospace?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
}

export function StatTile({
  label,
  value,
  tone = 'neutral',
  isMonospace,
  isSelected,
  onPress,
}: StatTileProps): ReactNode {
  const styles = useStyles();
  const { fill, tint } = useColors().tones[tone];
  const tileStyle = [
    styles.tile,
    useIsNarrow() && styles.narrowTile,
    useIsLargeText() && styles.wideTile,
  ];
  const accessibilityLabel = `${label}: ${value}`;
  const content = (
    <>
      <Text variant="caption" color={tone}>
        {label}
      </Text>
      <Text variant={isMonospace ? 'largeTime' : 'title'}>{value}</Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={tileStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[tileStyle, isSelected && { borderColor: fill, backgroundColor: tint }]}
    >
      {content}
    </Touchable>
  );
}

export function StatTileRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Row align="stretch" wrap={useIsLargeText()}>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  narrowTile: { paddingLeft: spacing.sm, borderRadius: radii.input },
  wideTile: { flexBasis: '40%' },
}));
