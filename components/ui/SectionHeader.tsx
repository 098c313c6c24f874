import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/tokens';

import { Button, type ButtonProps } from './Button';
import { Row } from './Flex';
import { type ContentColor, Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** `groupLabel` is the small uppercase heading of a group inside a list. */
  variant?: 'section' | 'groupLabel';
  color?: ContentColor;
  caption?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'accessibilityLabel'>;
}

export function SectionHeader({
  title,
  variant = 'section',
  color,
  caption,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <Text
        role="heading"
        variant={variant}
        color={color ?? (variant === 'section' ? 'text' : 'secondaryText')}
        fill
      >
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="eyebrow" color="secondaryText">
          {caption}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button variant="link" size="small" {...action} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.md },
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
