import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {User} from '../../../../domain/api/account';
import {accountService} from '../../../services/accountService';
import {queryKeys} from '../../../services/cache/queryKeys';

export function useMe(): UseQueryResult<User> {
  return useQuery({
    queryKey: queryKeys.me,
    queryFn: () => accountService.getMe(),
  });
}
