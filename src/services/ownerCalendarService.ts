import {ownerCalendarRoutes} from '../../domain/api/ownerCalendar';
import {createService} from './api/createService';

export const ownerCalendarService = createService(ownerCalendarRoutes);
