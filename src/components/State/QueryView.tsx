import type {ReactElement, ReactNode} from 'react';
import {QueryFallback, type QueryStatus} from './QueryFallback';

interface QueryViewProps<Data> {
  query: QueryStatus & {data: Data | undefined};
  skeleton?: ReactElement;
  children(data: Data): ReactNode;
}

/** Renders a query's data, even if stale; without data, its error or a skeleton. */
export function QueryView<Data>({
  query,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return <QueryFallback query={query} skeleton={skeleton} />;
}
