import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeErrorResponse } from '@/core/api/errors';
import type { PendingApproval } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import { describeQueueItem } from '@/domains/approval/describeQueueItem';
import { type BatchResult } from '@/domains/approval/queries';
import { radii, sizes, spacing } from '@/tokens';

import { GROUP_APPEARANCES } from '../process/processAppearance';
import { getRequestAppearance } from '../request/requestAppearance';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Subtitle } from '../ui/Subtitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ItemRowProps {
  item: PendingApproval;
  trailing: ReactNode;
  showsWarning?: boolean;
  children?: ReactNode;
}

function ItemRow({ item, trailing, showsWarning, children }: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { person, title, summary, warning } = describeQueueItem(t, useFormatters(), item);
  const { tone } =
    item.type === 'request'
      ? getRequestAppearance(item.request)
      : GROUP_APPEARANCES[item.step.process.group];
  return (
    <ListRow leading={<Avatar person={person} />} title={person.fullName} trailing={trailing}>
      <Text variant="eyebrow" color={tone}>
        {title}
      </Text>
      <Subtitle text={summary} numberOfLines={2} />
      {showsWarning && warning !== '' && (
        <Text variant="eyebrow" color="warning">
          {warning}
        </Text>
      )}
      {children}
    </ListRow>
  );
}

interface SelectionRowProps {
  item: PendingApproval;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

export function SelectionRow({
  item,
  isSelected,
  isDisabled,
  onToggle,
}: SelectionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} disabled={isDisabled} onPress={onToggle}>
      <ItemRow
        item={item}
        showsWarning
        trailing={
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon icon={Check} color="onFill" size={sizes.smallIcon} />}
          </View>
        }
      />
    </Touchable>
  );
}

export function ResultRow({ result: { item, error } }: { result: BatchResult }): ReactNode {
  return (
    <ItemRow
      item={item}
      trailing={<IconTile icon={error ? X : Check} tone={error ? 'danger' : 'success'} />}
    >
      {error && (
        <Text variant="eyebrow" color="danger">
          {describeErrorResponse(error)}
        </Text>
      )}
    </ItemRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  checkbox: {
    width: sizes.smallAvatar,
    height: sizes.smallAvatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: spacing.xxs,
    borderColor: colors.secondaryText,
  },
  checked: { borderWidth: 0, backgroundColor: colors.tones.primary.fill },
}));
