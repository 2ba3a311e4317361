import type {ComponentType, ReactElement} from 'react';
import {Screen} from '../components/Screen/Screen';
import {ErrorState} from '../components/State/ErrorState';
import {SkeletonList} from '../components/State/Skeleton';
import {useLazyComponent} from '../utils/hooks/useLazyComponent';

/** A screen that loads its code on demand, with a loading state and an error state. */
export function createLazyScreen<Props extends object>(
  name: string,
  importScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return function LazyScreen(props: Props): ReactElement {
    const {
      data: LoadedScreen,
      error,
      refetch,
    } = useLazyComponent(name, importScreen);
    if (LoadedScreen) {
      return <LoadedScreen {...props} />;
    }
    return (
      <Screen title="">
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  };
}
