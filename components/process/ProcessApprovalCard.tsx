import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProcessInstance } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { describePosition, formatAnswer } from '@/domains/process/descriptions';

import { ApprovalCardHeader } from '../approval/ApprovalCardHeader';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';
import { AnswerList } from './AnswerList';
import { GROUP_APPEARANCES } from './processAppearance';
import { StepDecisionButtons } from './StepDecisionButtons';

const VISIBLE_ANSWER_COUNT = 8;

export function ProcessApprovalCard({ process }: { process: ProcessInstance }): ReactNode {
  const { t } = useTranslation();
  const { id, answers, steps } = process;
  const activeStep = steps.find(({ state }) => state === 'active');
  const fileAnswers = answers.filter(({ type }) => type === 'file');
  const otherAnswers = answers.filter(({ type }) => type !== 'file');
  const hiddenAnswerCount = otherAnswers.length - VISIBLE_ANSWER_COUNT;
  const openProcess = (): void => router.push(`/processes/${id}`);
  return (
    <Card>
      <ApprovalCardHeader
        {...GROUP_APPEARANCES[process.group]}
        person={process.starter}
        unitName={process.starterUnitName}
        createdAt={process.createdAt}
        title={process.name}
        summary={joinMetadata(describePosition(process), activeStep?.name)}
        onPress={openProcess}
      />
      <Column gap="xs">
        {otherAnswers.slice(0, VISIBLE_ANSWER_COUNT).map((answer) => (
          <Text key={answer.key} variant="detail" color="secondaryText" numberOfLines={3}>
            {answer.label}: <Text variant="eyebrow">{formatAnswer(answer)}</Text>
          </Text>
        ))}
        {hiddenAnswerCount > 0 && (
          <Button
            variant="link"
            size="small"
            label={t('process.detail.moreAnswerCount', { count: hiddenAnswerCount })}
            onPress={openProcess}
          />
        )}
      </Column>
      {fileAnswers.length > 0 && <AnswerList key={id} processId={id} answers={fileAnswers} />}
      <StepDecisionButtons process={process} size="small" />
    </Card>
  );
}
