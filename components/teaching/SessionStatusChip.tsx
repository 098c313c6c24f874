import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeachingSessionStatus } from '@/core/api/generated';
import { sizes } from '@/tokens';

import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { SESSION_APPEARANCES } from './sessionAppearance';

export function SessionStatusChip({ status }: { status: TeachingSessionStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`teaching.statuses.${status}`)} {...SESSION_APPEARANCES[status]} />;
}

/** A line without a background, for rows and tinted blocks. A scheduled session has none. */
export function SessionStatusLabel({ status }: { status: TeachingSessionStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'scheduled') return null;
  const { tone, icon } = SESSION_APPEARANCES[status];
  return (
    <Row gap="xs">
      <Icon icon={icon} color={tone} size={sizes.smallIcon} />
      <Text variant="chip" color={tone}>
        {t(`teaching.statuses.${status}`)}
      </Text>
    </Row>
  );
}
