import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CoveredSession } from '@/core/api/generated';
import { createThemedStyles, useColors } from '@/core/theme';
import { getCategoryTone, radii, sizes, spacing } from '@/tokens';

import { SessionChangeLabel } from '../teaching/SessionStatusChip';
import { useSessionFormatters } from '../teaching/useSessionFormatters';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Subtitle } from '../ui/Subtitle';
import { Text } from '../ui/Text';

interface CoveredSessionsProps {
  sessions: CoveredSession[];
  sessionCount: number;
}

/** The classes that a leave covers. `sessions` are the first of `sessionCount`. */
export function CoveredSessions({ sessions, sessionCount }: CoveredSessionsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useColors();
  const { formatSlot } = useSessionFormatters();
  if (sessionCount === 0) return null;
  return (
    <Column gap="sm">
      <Row>
        <Icon icon={BookOpen} color="warning" size={sizes.smallIcon} />
        <Text variant="eyebrow" color="warning" fill>
          {t('teaching.change.covered.count', { count: sessionCount })}
        </Text>
      </Row>
      {sessions.map((session) => (
        <Row key={session.id} accessible gap="md" align="stretch" style={styles.session}>
          <View
            style={[
              styles.stripe,
              { backgroundColor: tones[getCategoryTone(session.course)].fill },
            ]}
          />
          <Column fill>
            <Text variant="label">{session.course}</Text>
            <Subtitle text={formatSlot(session)} />
            <SessionChangeLabel session={session} />
          </Column>
        </Row>
      ))}
      {sessionCount > sessions.length && (
        <Text variant="detail" color="secondaryText">
          {t('teaching.change.covered.more', { remainingCount: sessionCount - sessions.length })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  session: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.switchTrack,
  },
  stripe: { width: spacing.xs, marginVertical: spacing.xxs, borderRadius: radii.pill },
}));
