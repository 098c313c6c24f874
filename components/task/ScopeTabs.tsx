import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskScope } from '@/core/api/generated';
import { TASK_SCOPES } from '@/domains/task/filters';

import { SegmentedTabs } from '../ui/SegmentedTabs';

interface ScopeTabsProps {
  value: TaskScope;
  onChange: (scope: TaskScope) => void;
}

export function ScopeTabs(props: ScopeTabsProps): ReactNode {
  const { t } = useTranslation();
  const tabs = TASK_SCOPES.map((value) => ({ value, label: t(`task.scopes.${value}`) }));
  return <SegmentedTabs tabs={tabs} {...props} />;
}
