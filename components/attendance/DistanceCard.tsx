import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/core/theme';
import type { LiveLocation } from '@/domains/attendance/useLiveLocation';
import { radii, spacing } from '@/tokens';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { describeLocation } from './describeLocation';

/** Where the campus radius is marked along the bar. */
const RADIUS_FRACTION = 0.6;

export function DistanceCard({ location }: { location: LiveLocation }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { distance } = location;
  const tone = distance?.isInside ? 'success' : 'danger';
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={MapPin} tone={distance ? tone : 'neutral'} />
        <Column fill>
          <Text variant="rowTitle">{describeLocation(t, location)}</Text>
          <Text variant="detail" color="secondaryText">
            {distance
              ? t(
                  distance.isInside ? 'attendance.location.inside' : 'attendance.location.outside',
                  { radiusM: distance.radiusM },
                )
              : t('attendance.location.title')}
          </Text>
        </Column>
      </Row>
      <View>
        <ProgressBar
          tone={tone}
          fraction={distance ? (distance.distanceM / distance.radiusM) * RADIUS_FRACTION : 0}
        />
        <View style={styles.radiusMarker} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  radiusMarker: {
    position: 'absolute',
    left: `${RADIUS_FRACTION * 100}%`,
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.contrast,
  },
}));
