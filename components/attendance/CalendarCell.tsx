import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDayOfMonth } from '@/core/dates';
import { useColors } from '@/core/theme';
import { radii, sizes, spacing, type Tone } from '@/tokens';

import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_FONT_SCALE = 1.4;

interface CalendarCellProps extends PropsWithChildren {
  date: string;
  label: string;
  tone?: Tone;
  isMuted?: boolean;
  isOutlined?: boolean;
  onPress?: () => void;
}

/** `children` are the marker under the day's number. */
export function CalendarCell({
  date,
  label,
  tone,
  isMuted,
  isOutlined,
  onPress,
  children,
}: CalendarCellProps): ReactNode {
  const { tones } = useColors();
  const style = [
    styles.cell,
    tone && { backgroundColor: tones[tone].tint },
    isOutlined && { borderColor: tones.primary.text },
  ];
  const content = (
    <>
      <Text
        variant={isMuted ? 'body' : 'label'}
        color={tone ?? (isMuted ? 'secondaryText' : 'text')}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {getDayOfMonth(date)}
      </Text>
      <Row gap="xxs" style={styles.marker}>
        {children}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} hitSlop={spacing.xxs} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.iconTile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  marker: { height: spacing.lg },
});
