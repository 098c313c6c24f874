import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalQueueScreen } from '@/components/approval/ApprovalQueueScreen';
import { DecisionHistoryScreen } from '@/components/approval/DecisionHistoryScreen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';

const TAB_NAMES = ['pending', 'history'] as const;

export default function ApprovalsRoute(): ReactNode {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<(typeof TAB_NAMES)[number]>('pending');
  const tabs = (
    <SegmentedTabs
      tabs={TAB_NAMES.map((value) => ({ value, label: t(`approval.tabs.${value}`) }))}
      value={selectedTab}
      onChange={setSelectedTab}
    />
  );
  return selectedTab === 'pending' ? (
    <ApprovalQueueScreen tabs={tabs} />
  ) : (
    <DecisionHistoryScreen tabs={tabs} />
  );
}
