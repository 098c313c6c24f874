import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/tokens';

import { Button, type ButtonProps } from './Button';
import { Column } from './Flex';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useIsNarrow } from './windowMetrics';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Column gap="lg" align="center" style={isNarrow ? styles.narrowContainer : styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Column gap="xs">
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button size="small" {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl * 2, paddingHorizontal: spacing.xl },
  narrowContainer: { paddingVertical: spacing.xxl, paddingHorizontal: spacing.sm },
  action: { minWidth: '50%' },
});
