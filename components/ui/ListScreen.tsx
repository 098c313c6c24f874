import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getRefusal } from '@/core/api/errors';
import { createThemedStyles } from '@/core/theme';
import { radii, spacing } from '@/tokens';

import { Column } from './Flex';
import { NextPageIndicator, type PagingState } from './NextPageIndicator';
import { type QueryResult, QueryState } from './QueryState';
import { ScreenFooter, ScreenFrame } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { SectionHeader } from './SectionHeader';
import type { SkeletonShape } from './Skeleton';
import type { ContentColor } from './Text';
import { usePullToRefresh } from './usePullToRefresh';

const KEEP_SCROLL_OFFSET = { disabled: true };

export interface ListGroup {
  title: string;
  color?: ContentColor;
  caption?: string;
}

interface ListEntry<Item> {
  item: Item;
  group: ListGroup | undefined;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

function buildEntries<Item>(
  items: Item[],
  getGroup?: (item: Item) => ListGroup,
): ListEntry<Item>[] {
  const groups = items.map((item) => getGroup?.(item));
  return items.map((item, index) => ({
    item,
    group: groups[index],
    isFirstInGroup: index === 0 || groups[index - 1]?.title !== groups[index]?.title,
    isLastInGroup: index === items.length - 1 || groups[index + 1]?.title !== groups[index]?.title,
  }));
}

interface ListScreenProps<Item> extends ScreenHeaderProps {
  query: QueryResult<unknown> & Partial<PagingState>;
  items: Item[];
  /** Rows are recycled, so one that holds state needs a `key`. */
  renderItem: (item: Item) => ReactNode;
  /** Consecutive items with the same title share a heading and a card. */
  getGroup?: (item: Item) => ListGroup;
  /** `rows` share a card; with `cards`, each item draws its own. */
  layout?: 'rows' | 'cards';
  /** Shown in every state: scope tabs and search. */
  controls?: ReactNode;
  /** Shown above the items once they have loaded: counters and charts. */
  summary?: ReactNode;
  empty: ReactNode;
  skeleton?: SkeletonShape[];
  footer?: ReactNode;
  /** Sheets that the screen opens. */
  children?: ReactNode;
}

/** A virtualized list with the shared screen states, pull to refresh and paging. */
export function ListScreen<Item extends { id: string | number }>({
  query,
  items,
  renderItem,
  getGroup,
  layout = 'rows',
  controls,
  summary,
  empty,
  skeleton,
  footer,
  children,
  ...header
}: ListScreenProps<Item>): ReactNode {
  const styles = useStyles();
  const refreshProps = usePullToRefresh(query.refetch);

  function renderEntry({
    item,
    group,
    isFirstInGroup,
    isLastInGroup,
  }: ListEntry<Item>): ReactElement {
    const rowStyle = [
      styles.row,
      isFirstInGroup && styles.firstRow,
      isLastInGroup && styles.lastRow,
    ];
    return (
      <Column gap="sm" style={(isFirstInGroup || layout === 'cards') && styles.spacedEntry}>
        {isFirstInGroup && group && <SectionHeader variant="groupLabel" {...group} />}
        <View style={layout === 'rows' && rowStyle}>{renderItem(item)}</View>
      </Column>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.error) void query.fetchNextPage?.();
  }

  return (
    <ScreenFrame header={header} footer={Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}>
      <FlashList
        {...refreshProps}
        data={getRefusal(query.error) ? [] : buildEntries(items, getGroup)}
        renderItem={({ item: entry }) => renderEntry(entry)}
        keyExtractor={({ item }) => String(item.id)}
        onEndReached={loadNextPage}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="md">
            {controls}
            <QueryState query={query} skeleton={skeleton}>
              {() => (
                <>
                  {summary}
                  {items.length === 0 && empty}
                </>
              )}
            </QueryState>
          </Column>
        }
        ListFooterComponent={<NextPageIndicator query={query} />}
      />
      {children}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  spacedEntry: { paddingTop: spacing.md },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: colors.lastRowShadow,
  },
}));
