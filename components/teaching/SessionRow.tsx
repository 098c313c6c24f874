import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { TeachingSession } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';

import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { CourseTile } from './CourseTile';
import { SessionStatusLabel } from './SessionStatusChip';
import { useSessionFormatters } from './useSessionFormatters';

export function SessionRow({
  session,
  subtitle,
}: {
  session: TeachingSession;
  subtitle: string;
}): ReactNode {
  const { formatTimeRange, formatRoom } = useSessionFormatters();
  return (
    <ListRow
      leading={<CourseTile course={session.course} />}
      title={session.course}
      subtitle={joinMetadata(subtitle, session.sectionCode)}
      onPress={() => router.push(`/sessions/${session.id}`)}
    >
      <Text variant="time" color="secondaryText">
        {joinMetadata(formatTimeRange(session), formatRoom(session))}
      </Text>
      <SessionStatusLabel session={session} />
    </ListRow>
  );
}
