import type {ReactElement} from 'react';
import {QueryFallback, type QueryStatus} from '../State/QueryFallback';
import {Screen} from './Screen';

interface PendingScreenProps {
  title: string;
  query?: QueryStatus;
}

/** A skeleton, or the error of `query`, in place of a screen that has nothing to show yet. */
export function PendingScreen({
  title,
  query,
}: PendingScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
