import {bookingRoutes} from '../../domain/api/bookings';
import {createService} from './api/createService';

export const bookingService = createService(bookingRoutes);
