import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/tokens';

import { appendCount, CountBadge } from './CountBadge';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { StatusChip, type StatusChipProps } from './StatusChip';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText, useIsNarrow } from './windowMetrics';

export interface ListRowProps {
  title: string;
  titleLineCount?: number;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `false` removes it. */
  trailing?: ReactNode;
  /** Replaces the chevron, or follows the text on a narrow screen. */
  status?: StatusChipProps;
  badgeCount?: number;
  /** Makes the row an option of a picker, with a check mark instead of the chevron while true. */
  isSelected?: boolean;
  onPress?: () => void;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

function SelectionMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('pickers.selected')}>
      <Icon icon={Check} color="primary" />
    </View>
  );
}

export function ListRow({
  title,
  titleLineCount,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  status,
  badgeCount,
  isSelected,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const chip = status && <StatusChip {...status} />;
  const chevron = onPress && isSelected === undefined && (
    <View style={styles.chevron}>
      <Icon icon={ChevronRight} color="secondaryText" />
    </View>
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column fill>
        <Text variant="rowTitle" numberOfLines={titleLineCount}>
          {title}
        </Text>
        <Subtitle text={subtitle} />
        {children}
        {chip && isNarrow && <Row style={styles.statusLine}>{chip}</Row>}
      </Column>
      <CountBadge count={badgeCount} />
      {trailing ?? (chip ? !isNarrow && chip : chevron)}
      {isSelected && <SelectionMark />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={badgeCount ? appendCount(title, badgeCount) : undefined}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  isMonospace?: boolean;
  /** `value` only says that there is none. */
  isPlaceholder?: boolean;
}

export function ValueRow({ label, value, isMonospace, isPlaceholder }: ValueRowProps): ReactNode {
  const isStacked = useIsLargeText();
  return (
    <View accessible style={[styles.row, isStacked && styles.stackedRow]}>
      <Text variant="eyebrow" color="secondaryText" style={!isStacked && styles.label}>
        {label}
      </Text>
      <Text
        variant={isMonospace ? 'timeLabel' : 'label'}
        color={isPlaceholder ? 'secondaryText' : 'text'}
        align={isStacked ? undefined : 'right'}
        fill={!isStacked}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  // Gives the glyph's blank side to the text.
  chevron: { marginLeft: -spacing.sm },
  statusLine: { marginTop: spacing.xs },
  label: { maxWidth: '50%' },
});
