import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/core/hooks/useNow';
import { formatDuration } from '@/core/i18n/duration';
import { joinMetadata } from '@/core/i18n/format';
import { getDurationMinutes, type Interval } from '@/domains/teaching/scheduleLayout';

import { Column } from '../ui/Flex';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** The time left in a session that is in progress, drawn on the blue fill. */
export function SessionProgress({ session }: { session: Interval }): ReactNode {
  const { t } = useTranslation();
  const remainingMinutes = differenceInMinutes(session.endsAt, useNow());
  return (
    <Column gap="xs">
      <Text variant="chip" color="onFill">
        {joinMetadata(
          t('teaching.statuses.in_progress'),
          t('teaching.timeLeft', { duration: formatDuration(remainingMinutes) }),
        )}
      </Text>
      <ProgressBar tone="onFill" fraction={1 - remainingMinutes / getDurationMinutes(session)} />
    </Column>
  );
}
