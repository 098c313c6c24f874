import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/tokens';

import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useIsLargeText, useIsNarrow } from '../ui/windowMetrics';

interface HighlightCardProps extends PropsWithChildren {
  title: string;
  onPress: () => void;
}

/** Half the width of a wrapping row, or all of it with a large system font. */
export function HighlightCard({ title, onPress, children }: HighlightCardProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Card style={[styles.card, useIsLargeText() && styles.wideCard]} onPress={onPress}>
      <Row gap="xxs">
        <Text variant="label" fill>
          {title}
        </Text>
        {!isNarrow && <Icon icon={ChevronRight} color="secondaryText" size={sizes.smallIcon} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm },
  wideCard: { flexBasis: '100%' },
});
