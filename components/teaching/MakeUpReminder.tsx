import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { CLASS_CHANGE_ICONS } from './classChangeActions';

/** Renders nothing when `sessionCount` is 0. */
export function MakeUpReminder({ sessionCount }: { sessionCount: number }): ReactNode {
  const { t } = useTranslation();
  if (sessionCount === 0) return null;
  return (
    <RowCard>
      <ListRow
        icon={CLASS_CHANGE_ICONS.make_up}
        tone="warning"
        title={t('teaching.change.makeUpCount', { count: sessionCount })}
        subtitle={t('teaching.change.makeUpHint')}
        onPress={() => router.push('/sessions?figure=toMakeUp')}
      />
    </RowCard>
  );
}
