import type { ReactElement, ReactNode } from 'react';

import { RowCard } from './Card';
import { NextPageIndicator, type PagingState } from './NextPageIndicator';
import { NoMatches } from './NoMatches';
import { type QueryResult, QueryState } from './QueryState';
import { SearchField, type SearchState } from './SearchField';

interface SearchableOptionsProps {
  searchLabel: string;
  search: SearchState;
  query: QueryResult<unknown> & Partial<PagingState>;
  /** One row for each option that matches `search`. */
  children: ReactElement[];
}

/** The content of a picker's sheet: a search field above its results. */
export function SearchableOptions({
  searchLabel,
  search,
  query,
  children,
}: SearchableOptionsProps): ReactNode {
  return (
    <>
      <SearchField label={searchLabel} search={search} />
      <QueryState query={query}>
        {() =>
          children.length > 0 ? (
            <RowCard>{children}</RowCard>
          ) : (
            <NoMatches onClear={() => search.setText('')} />
          )
        }
      </QueryState>
      <NextPageIndicator query={query} />
    </>
  );
}
