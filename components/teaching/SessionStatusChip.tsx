import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeachingSession } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { type ChangeableSession, findSessionChange } from '@/domains/teaching/sessionChange';
import { sizes, type Tone } from '@/tokens';

import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { StatusChip, type StatusChipProps } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { CHANGE_APPEARANCES, SESSION_APPEARANCES } from './sessionAppearance';

type Badge = Required<StatusChipProps> & { tone: Tone };

function useChangeBadge(session: ChangeableSession): Badge | undefined {
  const { t } = useTranslation();
  const { formatDate, getLocalDate } = useFormatters();
  const change = findSessionChange(session);
  if (!change) return undefined;
  const { state, counterpart } = change;
  const label = t(`teaching.change.states.${state}`, {
    date: counterpart ? formatDate(getLocalDate(counterpart.startsAt)) : '',
    name: counterpart?.lecturer.fullName ?? '',
  });
  return { label, ...CHANGE_APPEARANCES[state] };
}

function BadgeLine({ icon, tone, label }: Badge): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={icon} color={tone} size={sizes.smallIcon} />
      <Text variant="chip" color={tone} fill>
        {label}
      </Text>
    </Row>
  );
}

export function SessionStatusChip({ session }: { session: TeachingSession }): ReactNode {
  const { t } = useTranslation();
  const badge = useChangeBadge(session);
  const { status, makeUpStatus } = session;
  if (badge && makeUpStatus !== null) return <StatusChip {...badge} />;
  return <StatusChip label={t(`teaching.statuses.${status}`)} {...SESSION_APPEARANCES[status]} />;
}

export function SessionChangeLabel({ session }: { session: ChangeableSession }): ReactNode {
  const badge = useChangeBadge(session);
  return badge && <BadgeLine {...badge} />;
}

/** Lines without a background, for rows and tinted blocks. An unchanged scheduled session has none. */
export function SessionStatusLabel({ session }: { session: TeachingSession }): ReactNode {
  const { t } = useTranslation();
  const { status, makeUpStatus } = session;
  if (status === 'scheduled' || makeUpStatus !== null)
    return <SessionChangeLabel session={session} />;
  return (
    <Column gap="xxs">
      <BadgeLine label={t(`teaching.statuses.${status}`)} {...SESSION_APPEARANCES[status]} />
      <SessionChangeLabel session={session} />
    </Column>
  );
}
