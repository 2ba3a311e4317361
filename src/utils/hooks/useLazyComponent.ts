import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {ComponentType} from 'react';
import {ApiError} from '../../models/ApiError';
import {queryKeys} from '../../services/cache/queryKeys';

function rethrowImportError(error: unknown): never {
  const isDownloadError =
    error instanceof Error && error.name === 'ChunkLoadError';
  throw isDownloadError ? new ApiError('offline', error.message) : error;
}

/** Loads a component's code on demand. Unlike `React.lazy`, it can retry a failed download. */
export function useLazyComponent<Props>(
  name: string,
  importComponent: () => Promise<ComponentType<Props>>,
  options: {enabled?: boolean} = {},
): UseQueryResult<ComponentType<Props>> {
  return useQuery({
    ...options,
    queryKey: queryKeys.componentCode(name),
    queryFn: () => importComponent().catch(rethrowImportError),
    staleTime: 'static',
    gcTime: Infinity,
    throwOnError: error => !(error instanceof ApiError),
  });
}
