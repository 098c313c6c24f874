import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportIssue } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { spacing } from '@/tokens';

import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { describeLocation } from './describeLocation';

export function IssueRow({ issue, isError }: { issue: ImportIssue; isError?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const date = issue.date && formatDate(issue.date, 'withYear');
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <IconTile icon={isError ? CircleAlert : SkipForward} tone={isError ? 'danger' : 'neutral'} />
      <Column fill gap="xxs">
        <Text variant="caption" color={isError ? 'danger' : 'secondaryText'}>
          {describeLocation(issue)}
        </Text>
        <Text>{t(`spreadsheetImport.issues.${issue.code}`, { replace: { ...issue, date } })}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
