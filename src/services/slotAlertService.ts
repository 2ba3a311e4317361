import {slotAlertRoutes} from '../../domain/api/slotAlerts';
import {createService} from './api/createService';

export const slotAlertService = createService(slotAlertRoutes);
