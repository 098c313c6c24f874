import { type Href, router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Home } from '@/core/api/generated';
import { radii, spacing, type Tone } from '@/tokens';

import { Card, RowCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useIsNarrow } from '../ui/windowMetrics';

interface CountCardProps {
  label: string;
  count: number;
  icon: LucideIcon;
  tone: Tone;
  href: Href;
}

function CountCard({ label, count, icon, tone, href }: CountCardProps): ReactNode {
  const isNarrow = useIsNarrow();
  const caption = (
    <Text variant="caption" color="secondaryText">
      {label}
    </Text>
  );
  return (
    <Card
      accessibilityLabel={`${label}: ${count}`}
      style={styles.card}
      onPress={() => router.push(href)}
    >
      <Row gap="md">
        <IconTile icon={icon} tone={count > 0 ? tone : 'neutral'} />
        <Column fill>
          <Text variant="section">{count}</Text>
          {!isNarrow && caption}
        </Column>
      </Row>
      {isNarrow && caption}
    </Card>
  );
}

export function PendingCounts({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="md" align="stretch">
        <CountCard
          label={t('home.waitingForYou')}
          count={home.pendingApprovalCount}
          icon={Inbox}
          tone="danger"
          href="/approvals"
        />
        <CountCard
          label={t('home.yourRequests')}
          count={home.requests.pendingCount}
          icon={Send}
          tone="warning"
          href="/requests"
        />
      </Row>
      {home.pendingProfileChangeCount > 0 && (
        <RowCard>
          <ListRow
            icon={UserCheck}
            tone="hr"
            title={t('profile.queue.title')}
            subtitle={t('profile.queue.pendingCount', { count: home.pendingProfileChangeCount })}
            onPress={() => router.push('/admin/profile-changes')}
          />
        </RowCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.tile,
  },
});
