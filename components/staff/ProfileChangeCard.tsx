import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useWithdrawProfileChange } from '@/domains/staff/profileQueries';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useConfirmation } from '../ui/ConfirmDialog';
import { Column, Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';
import { ProfileDiff } from './ProfileDiff';

function WithdrawButton({ changeId }: { changeId: string }): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const { mutateAsync: withdrawChange, isPending } = useWithdrawProfileChange(changeId);

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.change.withdrawTitle'),
      message: t('profile.change.withdrawMessage'),
      confirmLabel: t('profile.change.withdraw'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await withdrawChange();
    toast.showSuccess(t('profile.change.withdrawn'));
  }

  return (
    <Button
      variant="secondary"
      size="small"
      icon={Undo2}
      label={t('profile.change.withdraw')}
      isBusy={isPending}
      onPress={() => void confirmWithdrawal().catch(toast.showError)}
    />
  );
}

/** The user's pending or recently rejected change, if there is one. */
export function ProfileChangeCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const change = profile.pendingChange ?? profile.rejectedChange;
  if (!change) return null;
  const isPending = change.status === 'pending';
  return (
    <Card>
      <Row wrap justify="space-between">
        <Column>
          <Text role="heading" variant="rowTitle">
            {t('profile.change.title')}
          </Text>
          <Text variant="detail" color="secondaryText">
            {t('profile.change.sentAt', { time: formatDateTime(change.createdAt) })}
          </Text>
        </Column>
        {isPending ? (
          <StatusChip tone="warning" icon={Clock} label={t('profile.change.pending')} />
        ) : (
          <StatusChip tone="danger" icon={X} label={t('profile.change.rejected')} />
        )}
      </Row>
      {change.comment !== null && (
        <Notice tone="danger" title={t('profile.change.reason')} message={change.comment} />
      )}
      {isPending && !profile.hasEligibleVerifier && (
        <Notice tone="warning" message={t('profile.change.noVerifier')} />
      )}
      <ProfileDiff currentValues={profile} proposedValues={change.fields} />
      {isPending ? (
        <WithdrawButton changeId={change.id} />
      ) : (
        <Button
          variant="contrast"
          size="small"
          label={t('profile.change.resubmit')}
          onPress={() => router.push('/profile/edit?resubmit=1')}
        />
      )}
    </Card>
  );
}
