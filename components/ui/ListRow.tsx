import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type Tone } from '@/tokens';

import { appendCount, CountBadge } from './CountBadge';
import { Column } from './Flex';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  badgeCount?: number;
  onPress?: () => void;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleLineCount,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  badgeCount,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column fill>
        <Text variant="rowTitle" numberOfLines={titleLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="detail" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      <CountBadge count={badgeCount} />
      {trailing ?? (onPress && <Icon icon={ChevronRight} color="secondaryText" />)}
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
}

export function ValueRow({ label, value, isMonospace }: ValueRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant="eyebrow" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <Text variant={isMonospace ? 'time' : 'label'} align="right" fill>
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
  label: { maxWidth: '50%' },
});
