import type {accountRoutes} from '../../domain/api/account';
import {requestDeletion, withdrawDeletion} from '../deletion/requests';
import type {Handlers} from '../http/handler';
import {updateProfile} from './profile';
import {getSessionUser} from './queries';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  getMe: ({db}, {caller}) => getSessionUser(db, caller.sessionId),
  updateMe: ({db}, {caller, body}) =>
    db.write(() => updateProfile(db, caller.sessionId, body)),
  requestDeletion: (context, {caller}) =>
    context.db.write(() => requestDeletion(context, caller.sessionId)),
  withdrawDeletion: (context, {caller}) =>
    context.db.write(() => withdrawDeletion(context, caller.sessionId)),
};
