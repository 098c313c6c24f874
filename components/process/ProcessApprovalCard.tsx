import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProcessInstance } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import { describePosition, formatAnswer } from '@/domains/process/descriptions';
import { radii, spacing } from '@/tokens';

import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { GROUP_APPEARANCES } from './appearance';
import { StepDecisionButtons } from './StepDecisionButtons';
import { StepProgress } from './StepProgress';

const VISIBLE_ANSWER_COUNT = 4;

export function ProcessApprovalCard({ process }: { process: ProcessInstance }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { starter, answers, steps } = process;
  const { icon, tone } = GROUP_APPEARANCES[process.group];
  const activeStep = steps.find(({ state }) => state === 'active');
  const hiddenAnswerCount = answers.length - VISIBLE_ANSWER_COUNT;
  return (
    <Card>
      <Row gap="md">
        <Avatar person={starter} />
        <Column fill>
          <Text role="heading" variant="rowTitle">
            {starter.fullName}
          </Text>
          <Text variant="detail" color="secondaryText">
            {joinMetadata(process.starterUnitName, formatDateTime(process.createdAt))}
          </Text>
        </Column>
      </Row>
      <Touchable style={styles.answers} onPress={() => router.push(`/processes/${process.id}`)}>
        <Row>
          <Icon icon={icon} color={tone} />
          <Text variant="rowTitle" fill>
            {process.name}
          </Text>
          <Icon icon={ChevronRight} color="secondaryText" />
        </Row>
        {answers.slice(0, VISIBLE_ANSWER_COUNT).map((answer) => (
          <Text key={answer.key} variant="detail" color="secondaryText" numberOfLines={3}>
            {answer.label}: <Text variant="eyebrow">{formatAnswer(answer)}</Text>
          </Text>
        ))}
        {hiddenAnswerCount > 0 && (
          <Text variant="eyebrow" color="primary">
            {t('process.detail.moreAnswerCount', { count: hiddenAnswerCount })}
          </Text>
        )}
      </Touchable>
      <StepProgress
        steps={steps}
        caption={joinMetadata(describePosition(process), activeStep?.name)}
      />
      <StepDecisionButtons process={process} size="small" />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  answers: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.page,
  },
}));
