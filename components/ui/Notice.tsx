import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/core/theme';
import { radii, spacing, type Tone } from '@/tokens';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A tinted message. `children` are its buttons. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  children,
}: NoticeProps): ReactNode {
  const { tint } = useColors().tones[tone];
  const isProblem = tone === 'danger' || tone === 'warning';
  return (
    <Row gap="md" align="flex-start" style={[styles.notice, { backgroundColor: tint }]}>
      <Icon icon={icon ?? (isProblem ? TriangleAlert : Info)} color={tone} />
      <Column fill gap="sm">
        <Column accessible role={isProblem ? 'alert' : undefined} gap="xxs">
          {title !== undefined && <Text variant="label">{title}</Text>}
          <Text variant={title === undefined ? 'eyebrow' : 'detail'}>{message}</Text>
        </Column>
        {Boolean(children) && <Row wrap>{children}</Row>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg, borderRadius: radii.tile },
});
