import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Person } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import { Avatar } from './Avatar';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { StatusChip, type StatusChipProps } from './StatusChip';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { useIsNarrow } from './windowMetrics';

export interface TimelineEntry {
  title: string;
  subtitle?: string;
  /** Shown as an avatar. Without a person, `icon` stands in. */
  person?: Person | null;
  icon: LucideIcon;
  chip?: StatusChipProps;
  occurredAt?: string | null;
  comment?: string | null;
}

/** A vertical tracker of who did, or will do, each step. */
export function Timeline({ entries }: { entries: TimelineEntry[] }): ReactNode {
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <View role="list">
        {entries.map(({ title, subtitle, person, icon, chip, occurredAt, comment }, index) => {
          const hasNextEntry = index < entries.length - 1;
          return (
            <Row key={index} accessible role="listitem" gap="md" align="stretch">
              <Column align="center">
                {person ? (
                  <Avatar person={person} />
                ) : (
                  <View style={styles.marker}>
                    <Icon icon={icon} color="secondaryText" />
                  </View>
                )}
                {hasNextEntry && <View style={styles.connector} />}
              </Column>
              <Column fill gap="xxs" style={hasNextEntry && styles.spacedEntry}>
                <Row align="flex-start" justify="space-between">
                  <Text variant="rowTitle" fill>
                    {title}
                  </Text>
                  {chip && !isNarrow && <StatusChip {...chip} />}
                </Row>
                <Subtitle text={subtitle} />
                <Row wrap gap="xs" justify={occurredAt ? 'flex-end' : 'flex-start'}>
                  {occurredAt && (
                    <Text variant="caption" color="secondaryText" style={styles.time}>
                      {formatDateTime(occurredAt)}
                    </Text>
                  )}
                  {chip && isNarrow && <StatusChip {...chip} />}
                </Row>
                {Boolean(comment) && (
                  <View style={styles.comment}>
                    <Text>{comment}</Text>
                  </View>
                )}
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  connector: {
    flex: 1,
    width: spacing.xxs,
    minHeight: spacing.md,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  time: { flexGrow: 1 },
  spacedEntry: { paddingBottom: spacing.page },
  comment: {
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.inset,
  },
}));
