import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEntry } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import { type ChangeDescription, describeChange } from '@/domains/audit/describeChange';
import { radii, sizes, spacing } from '@/tokens';

import { Avatar } from '../ui/Avatar';
import { RowCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ListRow, ValueRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { ACTION_TONES } from './entityAppearance';

/** Logged without an old value, these describe a change and are not part of it. */
const CONTEXT_FIELDS = ['date', 'year', 'leaveType', 'reason', 'sessionCount'];

function ChangeRow({ label, oldText, newText }: ChangeDescription): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [oldValue, newValue] = [oldText, newText].map((text) => text ?? t('admin.notSet'));
  return (
    <Column
      accessible
      role="group"
      aria-label={t('audit.change', { label, oldValue, newValue })}
      gap="xs"
      style={styles.row}
    >
      <Text variant="eyebrow" color="secondaryText">
        {label}
      </Text>
      <Row>
        <Column fill style={styles.value}>
          <Text variant="detail" color="secondaryText">
            {oldValue}
          </Text>
        </Column>
        <Icon icon={ArrowRight} color="secondaryText" size={sizes.smallIcon} />
        <Column fill style={[styles.value, styles.newValue]}>
          <Text variant="eyebrow">{newValue}</Text>
        </Column>
      </Row>
    </Column>
  );
}

export function AuditEntrySheet({
  entry,
  onClose,
}: {
  entry: AuditEntry;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { actor, action, createdAt } = entry;
  return (
    <Sheet title={entry.entityName} onClose={onClose}>
      <RowCard>
        <ListRow
          leading={<Avatar person={actor} />}
          title={actor.fullName}
          subtitle={joinMetadata(
            formatters.formatDate(formatters.getLocalDate(createdAt), 'withYear'),
            formatters.formatTime(createdAt),
          )}
          trailing={<StatusChip label={t(`audit.actions.${action}`)} tone={ACTION_TONES[action]} />}
        />
      </RowCard>
      <RowCard>
        {entry.changes.map((change) => {
          const description = describeChange(formatters, change);
          const isContext = change.oldValue === null && CONTEXT_FIELDS.includes(change.field);
          return action === 'updated' && !isContext ? (
            <ChangeRow key={change.field} {...description} />
          ) : (
            <ValueRow
              key={change.field}
              label={description.label}
              value={description.newText ?? description.oldText ?? t('admin.notSet')}
            />
          );
        })}
      </RowCard>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  value: {
    alignSelf: 'stretch',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.iconTile,
    backgroundColor: colors.inset,
  },
  newValue: { backgroundColor: colors.tones.warning.tint },
}));
