import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProcessInstance } from '@/core/api/generated';
import { describeProgress, getSubject } from '@/domains/process/descriptions';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { GROUP_APPEARANCES, STATUS_TONES } from './processAppearance';
import { StepBar } from './StepBar';

interface ProcessCardProps {
  process: ProcessInstance;
  onPress?: () => void;
}

export function ProcessCard({ process, onPress }: ProcessCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, group, status, steps } = process;
  const subject = getSubject(process);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile {...GROUP_APPEARANCES[group]} />
        <Column fill>
          <Text variant="rowTitle">{name}</Text>
          {subject !== undefined && (
            <Text variant="detail" color="secondaryText" numberOfLines={2}>
              {subject}
            </Text>
          )}
        </Column>
      </Row>
      <StepBar steps={steps} />
      <Row>
        <Text variant="eyebrow" color="secondaryText" fill>
          {describeProgress(process)}
        </Text>
        <StatusChip label={t(`process.statuses.${status}`)} tone={STATUS_TONES[status]} />
      </Row>
    </Card>
  );
}
