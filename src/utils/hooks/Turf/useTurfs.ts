import {useQueries} from '@tanstack/react-query';
import type {Turf} from '../../../../domain/api/turfs';
import {hasErrorCode} from '../../../models/ApiError';
import {buildTurfQueryOptions} from './useTurf';

interface TurfsResult {
  data: Turf[] | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Loads several turfs as one result, leaving out any that is not listed. */
export function useTurfs(turfIds: string[]): TurfsResult {
  const results = useQueries({
    queries: turfIds.map(buildTurfQueryOptions),
  }).filter(
    result => !hasErrorCode(result.error, 'not_found', 'invalid_request'),
  );
  const turfs = results.flatMap(result => result.data ?? []);
  return {
    data: turfs.length === results.length ? turfs : undefined,
    error: results.find(result => result.error)?.error ?? null,
    refetch: () => Promise.all(results.map(result => result.refetch())),
  };
}
