import type {ReactElement} from 'react';
import {ErrorState} from './ErrorState';
import {SkeletonList} from './Skeleton';

export interface QueryStatus {
  error: Error | null;
  refetch(): unknown;
}

interface QueryFallbackProps {
  query: QueryStatus | undefined;
  skeleton?: ReactElement;
}

/** The error of a query that has no data, or else a skeleton. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
}: QueryFallbackProps): ReactElement {
  return query?.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
