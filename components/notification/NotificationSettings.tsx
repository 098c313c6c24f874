import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useIsNotificationPermissionMissing,
  useNotificationPreferencesQuery,
  useUpdateNotificationPreferences,
} from '@/domains/notification/queries';

import { RowCard } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { OpenSettingsButton } from '../ui/OpenSettingsButton';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';
import { useToast } from '../ui/Toast';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const isPermissionMissing = useIsNotificationPermissionMissing();
  const { data: storedPreferences } = useNotificationPreferencesQuery();
  const { mutate: updatePreferences, isPending, variables } = useUpdateNotificationPreferences();
  const preferences = isPending ? variables : storedPreferences;

  return (
    <>
      <SectionHeader variant="groupLabel" title={t('notification.title')} />
      {isPermissionMissing && (
        <Notice tone="warning" icon={BellOff} message={t('notification.permissionMissing')}>
          <OpenSettingsButton />
        </Notice>
      )}
      <RowCard>
        <SwitchRow
          icon={Mail}
          tone="primary"
          title={t('notification.email')}
          subtitle={t('notification.emailHint')}
          value={preferences?.isEmailEnabled ?? false}
          isDisabled={!preferences}
          onChange={(isEmailEnabled) =>
            updatePreferences({ isEmailEnabled }, { onError: toast.showError })
          }
        />
      </RowCard>
    </>
  );
}
