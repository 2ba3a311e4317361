import {notificationRoutes} from '../../domain/api/notifications';
import {createService} from './api/createService';

export const notificationService = createService(notificationRoutes);
