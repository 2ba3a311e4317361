import type {User} from '../../../../domain/api/account';
import {queryKeys} from '../../../services/cache/queryKeys';
import {replaceQueryData} from '../../../services/cache/replaceQueryData';

export function storeUser(user: User): void {
  replaceQueryData(queryKeys.me, user);
}
