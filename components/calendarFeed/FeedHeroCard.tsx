import type { PropsWithChildren, ReactNode } from 'react';

import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';

export function FeedHeroCard({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode {
  return (
    <Card variant="hero">
      <Column gap="xs">
        <Text role="heading" variant="title" color="onFill">
          {title}
        </Text>
        <Text color="onFillSecondary">{message}</Text>
      </Column>
      {children}
    </Card>
  );
}
