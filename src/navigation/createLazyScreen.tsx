import {useQuery} from '@tanstack/react-query';
import type {ComponentType, ReactElement} from 'react';
import {Screen} from '../components/Screen/Screen';
import {ErrorState} from '../components/State/ErrorState';
import {SkeletonList} from '../components/State/Skeleton';
import {ApiError} from '../models/ApiError';
import {queryKeys} from '../services/cache/queryKeys';

/** Loads a screen's code on demand. Unlike `React.lazy`, it can retry a failed download. */
export function createLazyScreen<Props extends object>(
  name: string,
  importScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  async function loadScreen(): Promise<ComponentType<Props>> {
    try {
      return await importScreen();
    } catch (error) {
      const isDownloadError =
        error instanceof Error && error.name === 'ChunkLoadError';
      throw isDownloadError ? new ApiError('offline', error.message) : error;
    }
  }

  return function LazyScreen(props: Props): ReactElement {
    const {
      data: LoadedScreen,
      error,
      refetch,
    } = useQuery({
      queryKey: queryKeys.screenCode(name),
      queryFn: loadScreen,
      staleTime: 'static',
      gcTime: Infinity,
      throwOnError: loadError => !(loadError instanceof ApiError),
    });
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
