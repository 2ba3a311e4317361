import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {accountRoutes, User} from '../../../../domain/api/account';
import type {RouteInput} from '../../../../domain/api/route';
import {accountService} from '../../../services/accountService';
import {storeUser} from './storeUser';

type UserChanges = RouteInput<typeof accountRoutes.updateMe>['body'];

export function useUpdateMe(): UseMutationResult<User, Error, UserChanges> {
  return useMutation({
    // Updates run one at a time, so that the last response is the newest state.
    scope: {id: 'me'},
    mutationFn: body => accountService.updateMe({body}),
    onSuccess: storeUser,
  });
}
