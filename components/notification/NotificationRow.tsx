import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import FileText from 'lucide-react-native/icons/file-text';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Notification, NotificationRefType } from '@/core/api/generated';
import { useFormatters } from '@/core/i18n/useFormatters';
import { createThemedStyles } from '@/core/theme';
import { radii, sizes, spacing } from '@/tokens';

import type { Appearance } from '../ui/appearance';
import { Column } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { Subtitle } from '../ui/Subtitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const APPEARANCES: Record<NotificationRefType, Appearance> = {
  attendance: { icon: CalendarCheck, tone: 'hr' },
  request: { icon: FileText, tone: 'neutral' },
  task: { icon: CircleCheckBig, tone: 'work' },
  process: { icon: Workflow, tone: 'processes' },
  profile: { icon: User, tone: 'hr' },
  profile_change: { icon: User, tone: 'hr' },
  teaching_session: { icon: CalendarClock, tone: 'lecturers' },
  semester: { icon: CalendarClock, tone: 'lecturers' },
  acting_head: { icon: UserCheck, tone: 'hr' },
  leave_balance: { icon: TreePalm, tone: 'leave' },
};

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Column fill>
        <Text variant="rowTitle">{notification.title}</Text>
        <Subtitle text={notification.body} />
        <Text variant="caption" color="secondaryText">
          {formatTime(notification.createdAt)}
        </Text>
      </Column>
      <Column>
        <IconTile {...APPEARANCES[notification.refType]} />
        {!notification.read && (
          <View role="img" aria-label={t('notification.unread')} style={styles.unreadDot} />
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    // The title comes first for a screen reader, and the icon first on the screen.
    flexDirection: 'row-reverse',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  unreadDot: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    width: sizes.smallIcon,
    height: sizes.smallIcon,
    borderWidth: spacing.xxs,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.primary.text,
  },
}));
