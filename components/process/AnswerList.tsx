import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ProcessAnswer } from '@/core/api/generated';
import { formatAnswer } from '@/domains/process/descriptions';
import { spacing } from '@/tokens';

import { FileRow } from '../file/FileRow';
import { RowCard } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ValueRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function AnswerRow({ answer, processId }: { answer: ProcessAnswer; processId: string }): ReactNode {
  const { type, label, file } = answer;
  if (file) {
    return <FileRow file={file} note={label} path={`/processes/${processId}/files/${file.id}`} />;
  }
  if (type !== 'text' && type !== 'multiline') {
    return <ValueRow label={label} value={formatAnswer(answer)} />;
  }
  return (
    <Column accessible gap="xxs" style={styles.textRow}>
      <Text variant="eyebrow" color="secondaryText">
        {label}
      </Text>
      <Text selectable variant={type === 'text' ? 'label' : 'body'}>
        {formatAnswer(answer)}
      </Text>
    </Column>
  );
}

interface AnswerListProps {
  processId: string;
  answers: ProcessAnswer[];
}

export function AnswerList({ processId, answers }: AnswerListProps): ReactNode {
  return (
    <RowCard>
      {answers.map((answer) => (
        <AnswerRow key={answer.key} answer={answer} processId={processId} />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  textRow: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
