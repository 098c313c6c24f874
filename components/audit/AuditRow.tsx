import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditEntry } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';

import { ListRow } from '../ui/ListRow';
import { Subtitle } from '../ui/Subtitle';
import { Text } from '../ui/Text';
import { ACTION_TONES, ENTITY_APPEARANCES } from './entityAppearance';
import { summarizeEntry } from './summarizeEntry';

export function AuditRow({
  entry,
  onPress,
}: {
  entry: AuditEntry;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { action, actor, createdAt } = entry;
  return (
    <ListRow {...ENTITY_APPEARANCES[entry.entityType]} title={entry.entityName} onPress={onPress}>
      <Text variant="eyebrow" color={ACTION_TONES[action]} numberOfLines={3}>
        {summarizeEntry(formatters, entry)}
      </Text>
      <Subtitle
        text={joinMetadata(
          t('audit.actor', { fullName: actor.fullName }),
          formatters.formatTime(createdAt),
        )}
      />
    </ListRow>
  );
}
