import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarFeedStatus } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useCreateCalendarFeed, useRevokeCalendarFeed } from '@/domains/calendarFeed/queries';

import { Button } from '../ui/Button';
import { useConfirmation } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { useToast } from '../ui/Toast';
import { FeedContents } from './FeedContents';
import { FeedHeroCard } from './FeedHeroCard';
import { NewLinkCard } from './NewLinkCard';

export function FeedControls({ status }: { status: CalendarFeedStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const creation = useCreateCalendarFeed();
  const revocation = useRevokeCalendarFeed();
  const state = status.createdAt ? 'active' : 'inactive';

  function confirmRevocation(action: 'replace' | 'revoke'): Promise<boolean> {
    return requestConfirmation({
      title: t(`calendarFeed.${action}.title`),
      message: t('calendarFeed.revocationWarning'),
      confirmLabel: t(`calendarFeed.${action}.confirm`),
      isDestructive: true,
    });
  }

  async function createLink(): Promise<void> {
    if (state === 'active' && !(await confirmRevocation('replace'))) return;
    creation.mutate(undefined, { onError: toast.showError });
  }

  async function revokeLink(): Promise<void> {
    if (!(await confirmRevocation('revoke'))) return;
    revocation.mutate(undefined, {
      onError: toast.showError,
      onSuccess: () => {
        creation.reset();
        toast.showSuccess(t('calendarFeed.revoke.done'));
      },
    });
  }

  return (
    <>
      {creation.data ? (
        <NewLinkCard url={creation.data} />
      ) : (
        <FeedHeroCard
          title={t(`calendarFeed.${state}.title`)}
          message={
            status.lastUsedAt
              ? t('calendarFeed.lastUsed', { time: formatDateTime(status.lastUsedAt) })
              : t(`calendarFeed.${state}.message`)
          }
        >
          <Button
            variant="onFill"
            icon={Link}
            label={t(`calendarFeed.${state}.create`)}
            isBusy={creation.isPending}
            onPress={() => void createLink()}
          />
        </FeedHeroCard>
      )}
      <FeedContents />
      <Notice tone="neutral" icon={Lock} message={t('calendarFeed.privacy')} />
      {state === 'active' && (
        <Button
          variant="danger"
          label={t('calendarFeed.revoke.action')}
          isBusy={revocation.isPending}
          onPress={() => void revokeLink()}
        />
      )}
    </>
  );
}
