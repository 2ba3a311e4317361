import {authRoutes} from '../../domain/api/auth';
import {createService} from './api/createService';

export const authService = createService(authRoutes);
