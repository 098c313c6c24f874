import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditChange, AuditEntry } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { describeChange } from '@/domains/audit/describeChange';

import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { ACTION_TONES, ENTITY_APPEARANCES } from './entityAppearance';

export function AuditRow({
  entry,
  onPress,
}: {
  entry: AuditEntry;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { action, entityType, changes } = entry;

  /** A single changed value is spelled out; otherwise only the fields are named. */
  function summarizeChange(change: AuditChange): string {
    const { label, oldText, newText } = describeChange(formatters, change);
    if (changes.length > 1 || Array.isArray(change.newValue)) return label;
    return `${label}: ${[oldText, newText ?? t('admin.notSet')].filter(Boolean).join(' → ')}`;
  }

  return (
    <ListRow
      {...ENTITY_APPEARANCES[entityType]}
      title={entry.entityName}
      subtitle={joinMetadata(entry.actor.fullName, formatters.formatTime(entry.createdAt))}
      onPress={onPress}
    >
      <Text variant="caption" color={ACTION_TONES[action]} numberOfLines={2}>
        {action === 'updated'
          ? joinMetadata(...changes.map(summarizeChange))
          : joinMetadata(t(`audit.actions.${action}`), t(`audit.entityTypes.${entityType}`))}
      </Text>
    </ListRow>
  );
}
