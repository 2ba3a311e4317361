import type {ReactElement} from 'react';
import {ErrorState} from '../State/ErrorState';
import {SkeletonList} from '../State/Skeleton';
import {Screen} from './Screen';

interface PendingScreenProps {
  title: string;
  query?: {error: Error | null; refetch(): unknown};
}

/** A skeleton, or the error of `query`, in place of a screen that has nothing to show yet. */
export function PendingScreen({
  title,
  query,
}: PendingScreenProps): ReactElement {
  return (
    <Screen title={title}>
      {query?.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
