import * as z from 'zod';
import {accountRoutes} from './account';
import {authRoutes} from './auth';
import {bookingRoutes} from './bookings';
import {catalogRoutes} from './catalog';
import {favouriteRoutes} from './favourites';
import {notificationRoutes} from './notifications';
import {ownerCalendarRoutes} from './ownerCalendar';
import {ownerReportRoutes} from './ownerReports';
import {ownerTurfRoutes} from './ownerTurfs';
import {paymentRoutes} from './payments';
import {reviewRoutes} from './reviews';
import type {RouteTable} from './route';
import {searchRoutes} from './search';
import {slotAlertRoutes} from './slotAlerts';
import {splitRoutes} from './splits';
import {turfRoutes} from './turfs';

/** Every API route, in matching order: `/turfs/pins` must precede `/turfs/:id`. */
export const routes = {
  getHealth: {
    method: 'get',
    path: '/health',
    access: 'public',
    summary: 'Returns 200 when the database can be read.',
    response: z.object({status: z.literal('ok')}),
  },
  ...authRoutes,
  ...accountRoutes,
  ...catalogRoutes,
  ...searchRoutes,
  ...turfRoutes,
  ...bookingRoutes,
  ...paymentRoutes,
  ...splitRoutes,
  ...slotAlertRoutes,
  ...reviewRoutes,
  ...favouriteRoutes,
  ...notificationRoutes,
  ...ownerTurfRoutes,
  ...ownerCalendarRoutes,
  ...ownerReportRoutes,
} as const satisfies RouteTable;

export type Routes = typeof routes;
export type RouteName = keyof Routes;
