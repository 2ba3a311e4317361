import {paymentRoutes} from '../../domain/api/payments';
import {createService} from './api/createService';

export const paymentService = createService({
  payBooking: paymentRoutes.payBooking,
});
