import type {Routes} from '../../domain/api/routes';
import type {Handlers} from '../http/handler';
import {pingDatabase} from './queries';

export const healthHandlers: Handlers<Pick<Routes, 'getHealth'>> = {
  getHealth({db}) {
    pingDatabase(db);
    return {status: 'ok'};
  },
};
