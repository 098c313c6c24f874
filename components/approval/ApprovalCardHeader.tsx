import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Person } from '@/core/api/generated';
import { joinMetadata } from '@/core/i18n/format';
import { useFormatters } from '@/core/i18n/useFormatters';
import { useColors } from '@/core/theme';
import { radii, spacing, type Tone } from '@/tokens';

import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Subtitle } from '../ui/Subtitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ApprovalCardHeaderProps {
  person: Person;
  unitName: string;
  createdAt: string;
  icon: LucideIcon;
  tone: Tone;
  title: string;
  summary: string;
  onPress: () => void;
}

/** Who asks and for what, as one link to the detail screen. */
export function ApprovalCardHeader({
  person,
  unitName,
  createdAt,
  icon,
  tone,
  title,
  summary,
  onPress,
}: ApprovalCardHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, getLocalDate } = useFormatters();
  const { tint } = useColors().tones[tone];
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Row gap="md">
        <Avatar person={person} />
        <Column fill>
          <Text variant="rowTitle">{person.fullName}</Text>
          <Subtitle
            text={joinMetadata(
              unitName,
              t('approval.sentOn', { date: formatDate(getLocalDate(createdAt), 'short') }),
            )}
          />
        </Column>
      </Row>
      <Row gap="md" style={[styles.subject, { backgroundColor: tint }]}>
        <Icon icon={icon} color={tone} />
        <Column fill>
          <Text variant="rowTitle" color={tone}>
            {title}
          </Text>
          <Subtitle variant="eyebrow" color="text" text={summary} />
        </Column>
        <Icon icon={ChevronRight} color={tone} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.md, borderRadius: radii.input },
  subject: { padding: spacing.md, borderRadius: radii.input },
});
