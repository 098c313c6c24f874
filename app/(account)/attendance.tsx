import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryScreen } from '@/components/attendance/HistoryScreen';
import { TodayScreen } from '@/components/attendance/TodayScreen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';

const TAB_NAMES = ['today', 'history'] as const;

export default function AttendanceRoute(): ReactNode {
  const { t } = useTranslation();
  const selectedTab = useLocalSearchParams().tab === 'history' ? 'history' : 'today';
  const tabs = (
    <SegmentedTabs
      tabs={TAB_NAMES.map((value) => ({ value, label: t(`attendance.tabs.${value}`) }))}
      value={selectedTab}
      onChange={(tab) => router.setParams({ tab })}
    />
  );
  return selectedTab === 'history' ? <HistoryScreen tabs={tabs} /> : <TodayScreen tabs={tabs} />;
}
