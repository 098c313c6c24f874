import { useTranslation } from 'react-i18next';

import { useHomeQuery } from '@/domains/home/queries';

import type { GroupName } from './groups';

type HomeFigures = Partial<Record<GroupName | 'requests' | 'approvals', string>>;

/** The live figures of the tiles and rows. Empty until Home has loaded. */
export function useHomeFigures(): HomeFigures {
  const { t } = useTranslation();
  const { data: home } = useHomeQuery();
  if (!home) return {};
  const { pendingCount, remainingAnnualDays } = home.requests;
  const requests = t('home.figures.pending', { count: pendingCount });
  return {
    requests,
    approvals: t('home.figures.toDecide', { count: home.pendingApprovalCount }),
    hr:
      remainingAnnualDays === null
        ? requests
        : t('home.figures.leaveDays', { count: Math.max(0, remainingAnnualDays) }),
    work: t('home.figures.openTasks', { count: home.tasks.openCount }),
    lecturers: t('home.figures.classes', { count: home.teaching.weekSessionCount }),
    processes: t('home.figures.inProgress', { count: home.openProcessCount }),
  };
}
