import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/tokens';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { GROUP_ICONS, GROUP_NAMES } from './groups';
import { useHomeFigures } from './useHomeFigures';

export function GroupTiles(): ReactNode {
  const { t } = useTranslation();
  const figures = useHomeFigures();
  return (
    <Row wrap gap="md" align="stretch">
      {GROUP_NAMES.map((name) => (
        <Card key={name} style={styles.tile} onPress={() => router.push(`/groups/${name}`)}>
          <Row justify="space-between">
            <IconTile icon={GROUP_ICONS[name]} tone={name} isSolid />
            <Icon icon={ChevronRight} color="secondaryText" />
          </Row>
          <Column>
            <Text variant="rowTitle">{t(`home.groups.${name}`)}</Text>
            <Text variant="detail" color="secondaryText">
              {figures[name]}
            </Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm, paddingRight: spacing.md },
});
