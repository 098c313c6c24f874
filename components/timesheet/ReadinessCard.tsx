import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimesheetSummary } from '@/core/api/generated';
import { sizes } from '@/tokens';

import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { ProgressRing } from '../ui/ProgressRing';
import { Text } from '../ui/Text';
import { OpenItemChips } from './OpenItemChips';

export function ReadinessCard({ summary }: { summary: TimesheetSummary }): ReactNode {
  const { t } = useTranslation();
  const { staffCount, openStaffCount } = summary;
  const readyCount = staffCount - openStaffCount;
  return (
    <Card>
      <Row gap="lg">
        <ProgressRing fraction={readyCount / staffCount} tone="success" size={sizes.largeIconTile}>
          <Text variant="chip" maxFontSizeMultiplier={1}>
            {Math.floor((100 * readyCount) / staffCount)}%
          </Text>
        </ProgressRing>
        <Column fill>
          <Text role="heading" variant="section">
            {t('timesheet.readyCount', { readyCount, count: staffCount })}
          </Text>
          <Text variant="detail" color="secondaryText">
            {t('timesheet.ready')}
          </Text>
        </Column>
      </Row>
      <OpenItemChips counts={summary} />
    </Card>
  );
}
