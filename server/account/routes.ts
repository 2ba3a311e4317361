import type {accountRoutes} from '../../domain/api/account';
import type {Handlers} from '../http/handler';
import {updateProfile} from './profile';
import {getSessionUser} from './queries';

export const accountHandlers: Partial<Handlers<typeof accountRoutes>> = {
  getMe: ({db}, {caller}) => getSessionUser(db, caller.sessionId),
  updateMe: ({db}, {caller, body}) =>
    db.write(() => updateProfile(db, caller.sessionId, body)),
};
