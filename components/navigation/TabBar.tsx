import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import { appendCount, CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CreateButton } from './CreateButton';
import { CreateMenu } from './CreateMenu';

export interface TabDefinition {
  routeName: string;
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
}

interface TabBarProps extends BottomTabBarProps {
  /** An even number, split around the create button. */
  tabs: TabDefinition[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactNode {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function renderTab({ routeName, label, icon, badgeCount }: TabDefinition): ReactNode {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'primary' : 'secondaryText';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-label={appendCount(label, badgeCount)}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        style={styles.tab}
      >
        <View
          collapsable={false}
          style={[styles.indicator, isSelected && styles.selectedIndicator]}
        >
          <Icon icon={icon} color={color} size={sizes.tabIcon} />
          <CountBadge count={badgeCount} isFloating />
        </View>
        <Text variant="tabLabel" color={color} numberOfLines={1}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, tabs.length / 2).map(renderTab)}
      </View>
      <CreateButton isOpen={false} onPress={() => setIsMenuOpen(true)} />
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(tabs.length / 2).map(renderTab)}
      </View>
      {isMenuOpen && <CreateMenu onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.tile,
  },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  selectedIndicator: { backgroundColor: colors.tones.primary.tint },
}));
