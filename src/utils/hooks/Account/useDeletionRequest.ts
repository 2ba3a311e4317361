import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {User} from '../../../../domain/api/account';
import {accountService} from '../../../services/accountService';
import {storeUser} from './storeUser';

export function useRequestDeletion(): UseMutationResult<User, Error, void> {
  return useMutation({
    mutationFn: () => accountService.requestDeletion(),
    onSuccess: storeUser,
  });
}

export function useWithdrawDeletion(): UseMutationResult<User, Error, void> {
  return useMutation({
    mutationFn: () => accountService.withdrawDeletion(),
    onSuccess: storeUser,
  });
}
