import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {User} from '../../../../domain/api/account';
import {accountService} from '../../../services/accountService';
import {invalidateQueries} from '../../../services/cache/invalidateQueries';
import {queryKeys} from '../../../services/cache/queryKeys';
import {storeUser} from './storeUser';

/** A request unpublishes the user's turfs, and its withdrawal publishes them again. */
function storeDeletionState(user: User): void {
  storeUser(user);
  invalidateQueries(
    queryKeys.ownerTurfs,
    queryKeys.ownerActivity,
    queryKeys.searches,
  );
}

export function useRequestDeletion(): UseMutationResult<User, Error, void> {
  return useMutation({
    mutationFn: () => accountService.requestDeletion(),
    onSuccess: storeDeletionState,
  });
}

export function useWithdrawDeletion(): UseMutationResult<User, Error, void> {
  return useMutation({
    mutationFn: () => accountService.withdrawDeletion(),
    onSuccess: storeDeletionState,
  });
}
