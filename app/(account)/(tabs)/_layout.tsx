import { Tabs } from 'expo-router/js-tabs';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type TabDefinition } from '@/components/navigation/TabBar';

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const tabs: TabDefinition[] = [
    { routeName: 'index', label: t('home.tabs.home'), icon: House },
    { routeName: 'more', label: t('home.tabs.more'), icon: LayoutGrid },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    />
  );
}
