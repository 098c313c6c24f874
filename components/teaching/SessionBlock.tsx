import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { TeachingSession } from '@/core/api/generated';
import { useNow } from '@/core/hooks/useNow';
import { joinMetadata } from '@/core/i18n/format';
import { createThemedStyles, useColors } from '@/core/theme';
import { isInProgress } from '@/domains/teaching/scheduleLayout';
import { getCategoryTone, radii, spacing } from '@/tokens';

import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CourseTile } from './CourseTile';
import { SessionProgress } from './SessionProgress';
import { SessionStatusLabel } from './SessionStatusChip';
import { useSessionFormatters } from './useSessionFormatters';

interface SessionBlockProps {
  session: TeachingSession;
  /** True when it shares the width with an overlapping session. */
  isNarrow: boolean;
  style: ViewStyle;
}

export function SessionBlock({ session, isNarrow, style }: SessionBlockProps): ReactNode {
  const styles = useStyles();
  const { formatTimeRange, formatRoom } = useSessionFormatters();
  const { tint } = useColors().tones[getCategoryTone(session.course)];
  const isCancelled = session.status === 'cancelled';
  const isCurrent = isInProgress(session, useNow()) && !isCancelled;
  const color = isCurrent ? 'onFill' : 'text';

  return (
    <Touchable
      onPress={() => router.push(`/sessions/${session.id}`)}
      style={[
        styles.block,
        { backgroundColor: tint },
        isCurrent && styles.current,
        isCancelled && styles.cancelled,
        style,
      ]}
    >
      <Row gap="md" align="flex-start">
        {!isNarrow && <CourseTile course={session.course} isSolid={!isCancelled} />}
        <Column fill>
          <Text variant={isNarrow ? 'label' : 'rowTitle'} color={color}>
            {session.course}
          </Text>
          <Text variant="time" color={color}>
            {formatTimeRange(session)}
          </Text>
          <Text variant="detail" color={color}>
            {joinMetadata(formatRoom(session), session.sectionCode)}
          </Text>
        </Column>
      </Row>
      {isCurrent ? <SessionProgress session={session} /> : <SessionStatusLabel session={session} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
  },
  current: { backgroundColor: colors.tones.primary.fill, boxShadow: colors.heroShadow },
  cancelled: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
    backgroundColor: 'transparent',
  },
}));
