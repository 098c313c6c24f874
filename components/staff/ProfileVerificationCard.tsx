import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueuedProfileChange } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useDecideProfileChange } from '@/domains/staff/profileQueries';

import { DecisionButtons } from '../approval/DecisionButtons';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Subtitle } from '../ui/Subtitle';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';
import { ProfileDiff } from './ProfileDiff';

export function ProfileVerificationCard({ change }: { change: QueuedProfileChange }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const toast = useToast();
  const { mutateAsync: decideChange } = useDecideProfileChange(change.id);
  const { owner } = change;
  return (
    <Card>
      <Row gap="md">
        <Avatar person={owner} />
        <Column fill>
          <Text role="heading" variant="rowTitle">
            {owner.fullName}
          </Text>
          <Subtitle text={joinMetadata(change.unitName, formatDateTime(change.createdAt))} />
        </Column>
      </Row>
      <ProfileDiff currentValues={change.currentValues} proposedValues={change.fields} />
      <DecisionButtons
        size="small"
        approveLabel={t('profile.queue.verify')}
        onDecide={async (body) => {
          await decideChange(body);
          toast.showSuccess(t(`profile.queue.${body.decision}`, { name: owner.fullName }));
        }}
      />
    </Card>
  );
}
