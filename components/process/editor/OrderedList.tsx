import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/tokens';

import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { Column, Row } from '../../ui/Flex';
import { Field } from '../../ui/form/Field';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { useIsNarrow } from '../../ui/windowMetrics';

interface OrderedListProps {
  label: string;
  emptyHint: string;
  addLabel: string;
  error?: string;
  rows: { id: string; icon: LucideIcon; title: string; subtitle: string }[];
  maxRowCount: number;
  /** Adding a row opens the index after the last one. */
  onOpen: (index: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** Rows that can be added, opened and reordered. */
export function OrderedList({
  label,
  emptyHint,
  addLabel,
  error,
  rows,
  maxRowCount,
  onOpen,
  onMove,
}: OrderedListProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Field label={label} hint={rows.length === 0 ? emptyHint : undefined} error={error}>
      {rows.length > 0 && (
        <RowCard>
          {rows.map(({ id, icon, ...row }, index) => (
            <Row key={id} style={styles.row}>
              <Column fill style={styles.content}>
                <ListRow
                  {...row}
                  icon={isNarrow ? undefined : icon}
                  tone="processes"
                  trailing={false}
                  onPress={() => onOpen(index)}
                />
              </Column>
              <IconButton
                variant="plain"
                icon={ArrowUp}
                label={t('process.editor.moveUp', { name: row.title })}
                isDisabled={index === 0}
                onPress={() => onMove(index, index - 1)}
              />
              <IconButton
                variant="plain"
                icon={ArrowDown}
                label={t('process.editor.moveDown', { name: row.title })}
                isDisabled={index === rows.length - 1}
                onPress={() => onMove(index, index + 1)}
              />
            </Row>
          ))}
        </RowCard>
      )}
      {rows.length < maxRowCount && (
        <Button
          variant="outlined"
          size="small"
          icon={Plus}
          label={addLabel}
          onPress={() => onOpen(rows.length)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingRight: spacing.xs },
  // The buttons have their own padding, so they overlap that of the row.
  content: { marginRight: -spacing.lg },
});
