import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui/ListRow';

/** Opens the audit log of one record. */
export function HistoryRow({ entityId }: { entityId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ScrollText}
      title={t('audit.history')}
      subtitle={t('audit.summary')}
      onPress={() => router.push({ pathname: '/admin/audit', params: { entityId } })}
    />
  );
}
