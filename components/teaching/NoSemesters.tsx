import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/domains/auth/account';

import { EmptyState } from '../ui/EmptyState';

export function NoSemesters(): ReactNode {
  const { t } = useTranslation();
  const isHrAdmin = useAccount().role === 'hr_admin';
  const action = {
    icon: Plus,
    label: t('teaching.semesters.add'),
    onPress: () => router.push('/admin/semesters/new'),
  };
  return (
    <EmptyState
      icon={CalendarRange}
      tone="lecturers"
      title={t('teaching.semesters.emptyTitle')}
      message={t(
        isHrAdmin ? 'teaching.semesters.emptyMessage' : 'teaching.semesters.emptyReaderMessage',
      )}
      action={isHrAdmin ? action : undefined}
    />
  );
}
