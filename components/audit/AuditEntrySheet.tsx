import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AuditEntry } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { describeChange } from '@/domains/audit/describeChange';
import { spacing } from '@/tokens';

import { Avatar } from '../ui/Avatar';
import { RowCard } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ListRow, ValueRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { ValueChange } from '../ui/ValueChange';
import { ENTITY_APPEARANCES } from './entityAppearance';
import { isContextField } from './summarizeEntry';

export function AuditEntrySheet({
  entry,
  onClose,
}: {
  entry: AuditEntry;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { actor, action, entityType, createdAt } = entry;
  const notSet = t('admin.notSet');
  return (
    <Sheet title={entry.entityName} onClose={onClose}>
      <RowCard>
        <ListRow
          {...ENTITY_APPEARANCES[entityType]}
          title={t(`audit.actions.${action}`)}
          subtitle={t(`audit.entityTypes.${entityType}`)}
        />
        <ListRow
          leading={<Avatar person={actor} />}
          title={actor.fullName}
          subtitle={joinMetadata(
            formatters.formatDate(formatters.getLocalDate(createdAt), 'withYear'),
            formatters.formatTime(createdAt),
          )}
        />
      </RowCard>
      <RowCard>
        {entry.changes.map((change) => {
          const { label, oldText, newText } = describeChange(formatters, change);
          return action === 'updated' && !isContextField(change) ? (
            <Column key={change.field} style={styles.row}>
              <ValueChange
                label={label}
                oldValue={oldText ?? notSet}
                newValue={newText ?? notSet}
              />
            </Column>
          ) : (
            <ValueRow key={change.field} label={label} value={newText ?? oldText ?? notSet} />
          );
        })}
      </RowCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});
