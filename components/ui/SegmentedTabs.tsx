import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import type { Choice } from './ChoiceChips';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  tabs: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="label" align="center" color={isSelected ? 'text' : 'secondaryText'}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  tab: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.raised, boxShadow: colors.cardShadow },
}));
