import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeachingSessionDetail } from '@/core/api/generated';
import { useNow } from '@/core/hooks/useNow';
import { formatDuration } from '@/core/i18n/duration';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useAccount } from '@/domains/auth/account';
import { getDurationMinutes, isInProgress } from '@/domains/teaching/scheduleLayout';

import { Card, RowCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { ValueRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { CourseTile } from './CourseTile';
import { SessionProgress } from './SessionProgress';
import { SessionStatusChip } from './SessionStatusChip';
import { useSessionFormatters } from './useSessionFormatters';

export function SessionSummary({ session }: { session: TeachingSessionDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, getLocalDate } = useFormatters();
  const { formatRoom, formatTimeRange } = useSessionFormatters();
  const isOwn = useAccount().id === session.staffId;
  const isCurrent = isInProgress(session, useNow()) && session.status !== 'cancelled';
  const color = isCurrent ? 'onFill' : 'text';

  return (
    <>
      <Card variant={isCurrent ? 'hero' : 'plain'}>
        <Row gap="md">
          <CourseTile course={session.course} isSolid />
          <Text role="heading" variant="title" color={color} fill>
            {session.course}
          </Text>
        </Row>
        <Column>
          <Text variant="largeTime" color={color}>
            {formatTimeRange(session)}
          </Text>
          <Text variant="eyebrow" color={isCurrent ? 'onFillSecondary' : 'secondaryText'}>
            {joinMetadata(
              formatDate(getLocalDate(session.startsAt), 'long'),
              formatDuration(getDurationMinutes(session)),
            )}
          </Text>
        </Column>
        {isCurrent ? (
          <SessionProgress session={session} />
        ) : (
          <Row wrap>
            <SessionStatusChip session={session} />
          </Row>
        )}
      </Card>
      <RowCard>
        {!isOwn && (
          <ValueRow label={t('teaching.fields.lecturer')} value={session.lecturer.fullName} />
        )}
        <ValueRow label={t('teaching.fields.room')} value={formatRoom(session)} />
        {session.sectionCode !== null && (
          <ValueRow label={t('teaching.fields.sectionCode')} value={session.sectionCode} />
        )}
        <ValueRow label={t('teaching.fields.semester')} value={session.semesterName} />
      </RowCard>
    </>
  );
}
