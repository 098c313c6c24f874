import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActingHead } from '@/core/api/generated';
import { useAccount } from '@/domains/auth/account';

import { Notice } from '../ui/Notice';

export function ActingHeadNotice({ appointment }: { appointment: ActingHead }): ReactNode {
  const { t } = useTranslation();
  const { person, head, unitName, to: date } = appointment;
  const message =
    useAccount().id === person.id
      ? t('approval.actingHead.actingNotice', { name: head.fullName, date })
      : t('approval.actingHead.headNotice', { name: person.fullName, date });
  return <Notice icon={UserCheck} title={unitName} message={message} />;
}
