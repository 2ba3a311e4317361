import {Readable} from 'node:stream';
import type {RouteName, Routes} from '../domain/api/routes';
import {accountHandlers} from './account/routes';
import {authHandlers} from './auth/routes';
import {bookingHandlers} from './bookings/routes';
import {ownerCalendarHandlers} from './calendar/routes';
import type {ServerContext} from './context';
import {healthHandlers} from './health/routes';
import type {Handlers, ResponseBody} from './http/handler';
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

type UntypedHandler = (context: ServerContext, request: object) => unknown;

const handlers: Handlers<Routes> = {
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

/** `request` must have passed the access rule and validation of the route. */
export async function runHandler(
  context: ServerContext,
  routeName: RouteName,
  request: object,
): Promise<ResponseBody> {
  const handler = handlers[routeName] as UntypedHandler;
  const result = await handler(context, request);
  const isSerialised = Buffer.isBuffer(result) || result instanceof Readable;
  return isSerialised ? result : (JSON.stringify(result) ?? '');
}
