import type { ReactNode } from 'react';

import { type QueryResult, QueryState } from '../QueryState';
import { Screen } from '../Screen';

interface QueryFormProps<Data> {
  title: string;
  query: QueryResult<Data>;
  notFoundMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Shows the shared screen states until the data that a form starts from has loaded. */
export function QueryForm<Data>({
  title,
  query,
  notFoundMessage,
  children,
}: QueryFormProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen variant="form" title={title}>
      <QueryState query={query} skeleton={['form']} notFoundMessage={notFoundMessage}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
