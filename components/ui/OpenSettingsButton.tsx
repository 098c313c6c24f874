import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/core/runtime';

import { Button } from './Button';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function OpenSettingsButton(): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  return (
    <Button
      variant="outlined"
      size="small"
      label={t('actions.openSettings')}
      onPress={openSettings}
    />
  );
}
