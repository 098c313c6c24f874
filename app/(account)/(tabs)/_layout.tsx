import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type TabDefinition } from '@/components/navigation/TabBar';
import { useHomeQuery } from '@/domains/home/queries';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const { data: home } = useHomeQuery();
  const tabs: TabDefinition[] = [
    { routeName: 'index', label: t('home.tabs.home'), icon: House },
    { routeName: 'schedule', label: t('teaching.schedule.title'), icon: CalendarDays },
    {
      routeName: 'tasks',
      label: t('task.title'),
      icon: CircleCheckBig,
      badgeCount: home?.tasks.badgeCount,
    },
    { routeName: 'more', label: t('home.tabs.more'), icon: LayoutGrid },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    />
  );
}
