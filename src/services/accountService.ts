import {accountRoutes} from '../../domain/api/account';
import {createService} from './api/createService';

export const accountService = createService(accountRoutes);
