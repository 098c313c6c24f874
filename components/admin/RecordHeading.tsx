import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/tokens';

import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';

interface RecordHeadingProps extends PropsWithChildren {
  name: string;
  detail: string;
}

/** A record's full name, which the screen header would truncate. `children` is its picture. */
export function RecordHeading({ name, detail, children }: RecordHeadingProps): ReactNode {
  return (
    <Column align="center" gap="sm" style={styles.heading}>
      {children}
      <Column>
        <Text role="heading" variant="title" align="center">
          {name}
        </Text>
        <Text variant="eyebrow" color="secondaryText" align="center">
          {detail}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginBottom: spacing.sm } });
