import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Flex';
import { UnavailableState } from '@/components/ui/QueryState';
import { ScreenFrame } from '@/components/ui/Screen';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <Column fill justify="center">
        <UnavailableState message={t('errors.not_found')} />
      </Column>
    </ScreenFrame>
  );
}
