import type {Routes} from '../domain/api/routes';
import {accountHandlers} from './account/routes';
import {authHandlers} from './auth/routes';
import {bookingHandlers} from './bookings/routes';
import {ownerCalendarHandlers} from './calendar/routes';
import {healthHandlers} from './health/routes';
import type {Handlers} from './http/handler';
import {notificationHandlers} from './notifications/routes';
import {placeHandlers} from './places/routes';
import {paymentHandlers} from './payments/routes';
import {splitHandlers} from './splits/routes';
import {ownerReportHandlers} from './reports/routes';
import {ownerTurfHandlers} from './turfs/ownerRoutes';
import {turfHandlers} from './turfs/routes';
import {favouriteHandlers} from './favourites/routes';
import {reviewHandlers} from './reviews/routes';
import {searchHandlers} from './search/routes';
import {slotAlertHandlers} from './slotAlerts/routes';

export const handlers: Handlers<Routes> = {
  ...healthHandlers,
  ...accountHandlers,
  ...authHandlers,
  ...bookingHandlers,
  ...notificationHandlers,
  ...placeHandlers,
  ...paymentHandlers,
  ...splitHandlers,
  ...ownerCalendarHandlers,
  ...ownerReportHandlers,
  ...ownerTurfHandlers,
  ...turfHandlers,
  ...favouriteHandlers,
  ...reviewHandlers,
  ...searchHandlers,
  ...slotAlertHandlers,
};
