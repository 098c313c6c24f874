import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { HistoryScreen } from '@/components/attendance/HistoryScreen';
import { TodayScreen } from '@/components/attendance/TodayScreen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';

const TAB_NAMES = ['today', 'history'] as const;

export default function AttendanceRoute(): ReactNode {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const date = z.iso.date().safeParse(parameters.date).data;
  const selectedTab = parameters.tab === 'history' ? 'history' : 'today';
  const tabs = (
    <SegmentedTabs
      tabs={TAB_NAMES.map((value) => ({ value, label: t(`attendance.tabs.${value}`) }))}
      value={selectedTab}
      onChange={(tab) => router.setParams({ tab, date: undefined })}
    />
  );
  if (selectedTab === 'today') return <TodayScreen tabs={tabs} />;
  return <HistoryScreen key={date} tabs={tabs} initialDate={date} />;
}
