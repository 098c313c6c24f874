import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationRow } from '@/components/notification/NotificationRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Flex';
import { ListScreen } from '@/components/ui/ListScreen';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { listPageItems } from '@/core/api/paging';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useRelativeDate } from '@/core/i18n/useRelativeDate';
import { useMarkAllNotificationsRead, useNotificationsQuery } from '@/domains/notification/queries';
import { useOpenNotification } from '@/domains/notification/useOpenNotification';

export default function NotificationsRoute(): ReactNode {
  const { t } = useTranslation();
  const { getLocalDate } = useFormatters();
  const formatRelativeDate = useRelativeDate();
  const toast = useToast();
  const query = useNotificationsQuery();
  const openNotification = useOpenNotification();
  const { mutate: markAllRead, isPending } = useMarkAllNotificationsRead();
  const unreadCount = query.data?.pages[0]?.unreadCount ?? 0;

  return (
    <ListScreen
      title={t('notification.title')}
      query={query}
      items={listPageItems(query.data)}
      getGroup={({ createdAt }) => ({ title: formatRelativeDate(getLocalDate(createdAt)) })}
      renderItem={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      summary={
        unreadCount > 0 && (
          <Row wrap justify="space-between">
            <Text variant="section">{t('notification.unreadCount', { count: unreadCount })}</Text>
            <Button
              variant="outlined"
              size="small"
              icon={CheckCheck}
              label={t('notification.markAllRead')}
              isBusy={isPending}
              onPress={() => markAllRead(undefined, { onError: toast.showError })}
            />
          </Row>
        )
      }
      empty={
        <EmptyState
          icon={Bell}
          title={t('notification.emptyTitle')}
          message={t('notification.emptyMessage')}
        />
      }
    />
  );
}
