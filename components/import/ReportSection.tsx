import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/core/i18n/useFormatters';

import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const INITIAL_ITEM_COUNT = 4;
const PAGE_SIZE = 25;

interface ReportSectionProps<Item> {
  title: string;
  items: Item[];
  /** May exceed the length of `items`, which the server truncates. */
  totalCount?: number;
  renderItem: (item: Item) => ReactNode;
}

/** A titled list that starts short, so that every section of a preview is within reach. */
export function ReportSection<Item>({
  title,
  items,
  totalCount = items.length,
  renderItem,
}: ReportSectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  if (items.length === 0) return null;
  const hasHiddenItems = visibleCount < items.length;
  return (
    <>
      <SectionHeader title={title} caption={formatNumber(totalCount)} />
      <RowCard>
        {items.slice(0, visibleCount).map((item, index) => (
          <Fragment key={index}>{renderItem(item)}</Fragment>
        ))}
      </RowCard>
      {hasHiddenItems && (
        <Button
          variant="outlined"
          size="small"
          label={t('actions.showMore')}
          accessibilityLabel={`${t('actions.showMore')}: ${title}`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {!hasHiddenItems && totalCount > items.length && (
        <Text variant="detail" color="secondaryText" align="center">
          {t('spreadsheetImport.unlistedCount', { count: totalCount - items.length })}
        </Text>
      )}
    </>
  );
}
