import type {ReactElement, ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {SkeletonList} from './Skeleton';

interface QueryViewProps<Data> {
  query: {data: Data | undefined; error: Error | null; refetch(): unknown};
  skeleton?: ReactElement;
  children(data: Data): ReactNode;
}

/** Renders a query's data, even if stale; without data, its error or a skeleton. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
