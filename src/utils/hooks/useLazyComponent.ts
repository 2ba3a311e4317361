import {
  noop,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {ComponentType} from 'react';
import {ApiError} from '../../models/ApiError';
import {queryClient} from '../../services/cache/queryClient';
import {queryKeys} from '../../services/cache/queryKeys';

function rethrowImportError(error: unknown): never {
  const isDownloadError =
    error instanceof Error && error.name === 'ChunkLoadError';
  throw isDownloadError ? new ApiError('offline', error.message) : error;
}

function buildCodeQueryOptions<Props>(
  name: string,
  importComponent: () => Promise<ComponentType<Props>>,
): UseQueryOptions<ComponentType<Props>> {
  return {
    queryKey: queryKeys.componentCode(name),
    queryFn: () => importComponent().catch(rethrowImportError),
    staleTime: 'static',
    gcTime: Infinity,
  };
}

/** A failure is ignored, because `useLazyComponent` tries again and reports it. */
export function preloadComponent<Props>(
  name: string,
  importComponent: () => Promise<ComponentType<Props>>,
): void {
  queryClient.query(buildCodeQueryOptions(name, importComponent)).catch(noop);
}

/** Loads a component's code on demand. Unlike `React.lazy`, it can retry a failed download. */
export function useLazyComponent<Props>(
  name: string,
  importComponent: () => Promise<ComponentType<Props>>,
  options: {enabled?: boolean} = {},
): UseQueryResult<ComponentType<Props>> {
  return useQuery({
    ...options,
    ...buildCodeQueryOptions(name, importComponent),
    throwOnError: error => !(error instanceof ApiError),
  });
}
