import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffMember } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useSendInvitations, useUpdateStaff } from '@/domains/staff/queries';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { useToast } from '../ui/Toast';
import { ACCOUNT_STATUS_TONES } from './accountAppearance';

const STATUS_ICONS = {
  password_set: KeyRound,
  invited: MailCheck,
  uninvited: MailPlus,
  deactivated: UserX,
};

/** Whether the person can sign in, and the action that lets them. */
export function AccountCard({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const toast = useToast();
  const invitation = useSendInvitations();
  const update = useUpdateStaff(member.id);
  const { accountStatus, invitationExpiresAt, deactivationDate, email, fullName } = member;

  function describeAccount(): string {
    if (accountStatus === 'password_set') return t('staff.accountHints.passwordSet');
    if (accountStatus === 'deactivated') {
      return deactivationDate
        ? t('staff.accountHints.deactivated', { date: formatDate(deactivationDate, 'withYear') })
        : '';
    }
    if (!invitationExpiresAt) return t('staff.accountHints.uninvited');
    const time = formatDateTime(invitationExpiresAt);
    return t(
      accountStatus === 'invited' ? 'staff.accountHints.invited' : 'staff.accountHints.expired',
      { time },
    );
  }

  function inviteMember(): void {
    invitation.mutate(
      { scope: 'staff', staffId: member.id },
      {
        onSuccess: () => toast.showSuccess(t('staff.invitation.sentTo', { email })),
        onError: toast.showError,
      },
    );
  }

  function reactivateMember(): void {
    update.mutate(
      { active: true },
      {
        onSuccess: () => toast.showSuccess(t('staff.reactivated', { fullName })),
        onError: toast.showError,
      },
    );
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={STATUS_ICONS[accountStatus]} tone={ACCOUNT_STATUS_TONES[accountStatus]} />
        <Column fill>
          <Text variant="rowTitle">{t(`staff.accountStatuses.${accountStatus}`)}</Text>
          <Text variant="detail" color="secondaryText">
            {describeAccount()}
          </Text>
        </Column>
      </Row>
      {accountStatus === 'uninvited' && (
        <Button
          size="small"
          label={t('staff.invitation.send')}
          isBusy={invitation.isPending}
          onPress={inviteMember}
        />
      )}
      {accountStatus === 'invited' && (
        <Button
          size="small"
          variant="secondary"
          label={t('staff.invitation.resend')}
          isBusy={invitation.isPending}
          onPress={inviteMember}
        />
      )}
      {accountStatus === 'deactivated' && (
        <Button
          size="small"
          label={t('staff.reactivate')}
          isBusy={update.isPending}
          onPress={reactivateMember}
        />
      )}
    </Card>
  );
}
