import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/tokens';

import { Button, type ButtonProps } from './Button';
import { Column } from './Flex';
import { IconTile } from './IconTile';
import { Text } from './Text';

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
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <Column gap="xs">
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button size="small" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xxl * 2, paddingHorizontal: spacing.xl },
});
