import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { KIND_APPEARANCES, REQUEST_KINDS } from './requestAppearance';

export function NewRequestSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('request.create')} onClose={onClose}>
      <RowCard>
        {REQUEST_KINDS.map((kind) => (
          <ListRow
            key={kind}
            {...KIND_APPEARANCES[kind]}
            title={t(`request.kinds.${kind}`)}
            subtitle={t(`request.kindHints.${kind}`)}
            onPress={() => {
              onClose();
              router.push(
                kind === 'class_change' ? '/sessions?figure=upcoming' : `/requests/${kind}`,
              );
            }}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
