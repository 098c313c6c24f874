import type { ReactNode } from 'react';

import { sizes } from '@/tokens';

import { Column, Row } from './Flex';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

interface RingSummaryProps {
  count: number;
  totalCount: number;
  title: string;
  caption: string;
}

/** The percentage is rounded down, so that 100% means all. */
export function RingSummary({ count, totalCount, title, caption }: RingSummaryProps): ReactNode {
  return (
    <Row gap="lg">
      <ProgressRing fraction={count / totalCount} tone="success" size={sizes.largeIconTile}>
        <Text variant="chip" maxFontSizeMultiplier={1}>
          {Math.floor((100 * count) / totalCount)}%
        </Text>
      </ProgressRing>
      <Column fill>
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text variant="detail" color="secondaryText">
          {caption}
        </Text>
      </Column>
    </Row>
  );
}
