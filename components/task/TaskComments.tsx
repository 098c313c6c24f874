import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ListTaskCommentsResponse, TaskComment } from '@/core/api/generated';
import { listPageItems, type PagedQuery } from '@/core/api/paging';
import { useFormatters } from '@/core/i18n/useFormatters';
import { spacing } from '@/tokens';

import { Avatar } from '../ui/Avatar';
import { RowCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { NextPageIndicator } from '../ui/NextPageIndicator';
import { QueryState } from '../ui/QueryState';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

function CommentRow({ comment: { author, body, createdAt } }: { comment: TaskComment }): ReactNode {
  const { formatDateTime } = useFormatters();
  return (
    <Row gap="md" align="flex-start" style={styles.comment}>
      <Avatar person={author} />
      <Column fill gap="xxs">
        <Row wrap gap="xxs" justify="space-between" align="baseline">
          <Text variant="label">{author.fullName}</Text>
          <Text variant="caption" color="secondaryText">
            {formatDateTime(createdAt)}
          </Text>
        </Row>
        <Text selectable>{body}</Text>
      </Column>
    </Row>
  );
}

export function TaskComments({
  query,
}: {
  query: PagedQuery<ListTaskCommentsResponse>;
}): ReactNode {
  const { t } = useTranslation();
  const rows = listPageItems(query.data)
    .map((comment) => <CommentRow key={comment.id} comment={comment} />)
    .reverse();
  return (
    <>
      <SectionHeader title={t('task.comments.title')} />
      <NextPageIndicator query={query} />
      <QueryState query={query}>
        {() => (
          <RowCard>
            {rows}
            {rows.length === 0 && <ListRow icon={MessageSquare} title={t('task.comments.empty')} />}
          </RowCard>
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  comment: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
