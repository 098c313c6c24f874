import { router } from 'expo-router';
import Stamp from 'lucide-react-native/icons/stamp';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActingHead } from '@/core/api/generated';
import { countDaysBetween } from '@/core/dates';
import { useToday } from '@/core/hooks/useNow';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useEndActingHead } from '@/domains/approval/actingHeadQueries';
import { useAccount } from '@/domains/auth/account';

import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useConfirmation } from '../ui/ConfirmDialog';
import { Column, Row } from '../ui/Flex';
import { ProgressBar } from '../ui/ProgressBar';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';

interface AppointmentProps {
  appointment: ActingHead;
}

function AppointmentPeriod({ appointment: { from, to, status } }: AppointmentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const elapsedDayCount = countDaysBetween(from, useToday());
  const totalDayCount = countDaysBetween(from, to) + 1;
  const isCurrent = status === 'current';
  const label = isCurrent
    ? t('approval.actingHead.remainingDayCount', { count: totalDayCount - elapsedDayCount })
    : t('approval.actingHead.startsInDayCount', { count: -elapsedDayCount });
  return (
    <Column gap="sm">
      <Row wrap justify="space-between">
        <Text variant="section">{formatDateRange(from, to)}</Text>
        <StatusChip label={label} tone={isCurrent ? 'success' : 'primary'} />
      </Row>
      {isCurrent && <ProgressBar tone="success" fraction={(elapsedDayCount + 1) / totalDayCount} />}
    </Column>
  );
}

function EndButton({ appointment: { id, person, status } }: AppointmentProps): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const { mutateAsync: endAppointment, isPending } = useEndActingHead(id);
  const label = t(`approval.actingHead.end.${status}`);

  async function confirmEnd(): Promise<void> {
    const name = person.fullName;
    const isConfirmed = await requestConfirmation({
      title: t('approval.actingHead.end.title', { name }),
      message: t('approval.actingHead.end.message'),
      confirmLabel: label,
      cancelLabel: t('approval.actingHead.end.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await endAppointment();
    toast.showSuccess(t('approval.actingHead.end.done', { name }));
  }

  return (
    <Button
      variant="secondary"
      size="small"
      icon={UserX}
      label={label}
      isBusy={isPending}
      onPress={() => void confirmEnd().catch(toast.showError)}
    />
  );
}

export function ActingHeadCard({ appointment }: AppointmentProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { person, head, unitName, status, allowedActions } = appointment;
  return (
    <Card>
      <Row gap="md" accessible>
        <Avatar person={person} />
        <Column fill>
          <Text variant="rowTitle">{person.fullName}</Text>
          <Text variant="detail" color="secondaryText">
            {t('approval.actingHead.onBehalfOf', { name: head.fullName })}
          </Text>
          <Text variant="detail" color="secondaryText">
            {unitName}
          </Text>
        </Column>
      </Row>
      <AppointmentPeriod appointment={appointment} />
      {person.id === account.id && status === 'current' && (
        <Button
          variant="contrast"
          size="small"
          icon={Stamp}
          label={t('approval.actingHead.openQueue')}
          onPress={() => router.navigate('/approvals')}
        />
      )}
      {allowedActions.includes('end') && <EndButton appointment={appointment} />}
    </Card>
  );
}
