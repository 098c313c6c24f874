import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PresenceScreen } from '@/components/attendance/supervision/PresenceScreen';
import { UpcomingLeaveScreen } from '@/components/attendance/supervision/UpcomingLeaveScreen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { UnitSwitchButton } from '@/components/unit/UnitSwitchButton';
import { useUnitTodayQuery } from '@/domains/attendance/supervisionQueries';

const TAB_NAMES = ['today', 'upcoming'] as const;

export default function UnitTodayRoute(): ReactNode {
  const { t } = useTranslation();
  const { unitId } = useLocalSearchParams<{ unitId?: string }>();
  const [selectedTab, setSelectedTab] = useState<(typeof TAB_NAMES)[number]>('today');
  const query = useUnitTodayQuery(unitId);
  const TabScreen = selectedTab === 'today' ? PresenceScreen : UpcomingLeaveScreen;
  return (
    <TabScreen
      key={unitId}
      eyebrow={query.data?.unit.name}
      title={t('attendance.unitToday.title')}
      actions={
        <UnitSwitchButton
          label={t('attendance.unitToday.changeUnit')}
          selectedId={query.data?.unit.id}
          onSelect={(id) => router.setParams({ unitId: id })}
        />
      }
      query={query}
      controls={
        <SegmentedTabs
          tabs={TAB_NAMES.map((value) => ({
            value,
            label: t(`attendance.unitToday.tabs.${value}`),
          }))}
          value={selectedTab}
          onChange={setSelectedTab}
        />
      }
    />
  );
}
