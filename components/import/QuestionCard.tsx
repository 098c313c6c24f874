import type { LucideIcon } from 'lucide-react-native';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportQuestion } from '@/core/api/generated';

import { Card } from '../ui/Card';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { describeLocation } from './describeLocation';

interface PromptCardProps extends PropsWithChildren {
  icon: LucideIcon;
  isAnswered: boolean;
  title: string;
  detail: string;
}

/** `children` take the answer. */
export function PromptCard({
  icon,
  isAnswered,
  title,
  detail,
  children,
}: PromptCardProps): ReactNode {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={isAnswered ? 'neutral' : 'warning'} />
        <Column fill gap="xxs">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="detail" color="secondaryText">
            {detail}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

interface QuestionCardProps {
  question: ImportQuestion;
  answer: string | null;
  onAnswer: (answer: string) => void;
}

export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`spreadsheetImport.questions.${question.name}`, { value: question.value });
  // A numeric choice is its own label.
  const choices = question.choices.map((value) => ({
    value,
    label: t(`spreadsheetImport.choices.${value}`, { defaultValue: value }),
  }));
  return (
    <PromptCard
      icon={MessageCircleQuestionMark}
      isAnswered={answer !== null}
      title={title}
      detail={describeLocation(question)}
    >
      <ChoiceChips label={title} choices={choices} value={answer} onChange={onAnswer} />
    </PromptCard>
  );
}
