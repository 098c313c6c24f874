import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface CreateButtonProps {
  isOpen: boolean;
  onPress: () => void;
}

/** The raised plus, in a slot of the tab bar's height. */
export function CreateButton({ isOpen, onPress }: CreateButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      <Touchable
        aria-label={t(isOpen ? 'home.create.close' : 'home.create.open')}
        onPress={onPress}
        style={styles.button}
      >
        <Icon icon={isOpen ? X : Plus} color="onFill" size={sizes.largeIcon} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { alignSelf: 'center', height: sizes.tabBar },
  button: {
    top: -spacing.md,
    width: sizes.plusButton,
    height: sizes.plusButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: spacing.xs,
    borderColor: colors.page,
    backgroundColor: colors.tones.primary.fill,
  },
}));
