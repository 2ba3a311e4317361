import type {slotAlertRoutes} from '../../domain/api/slotAlerts';
import type {Handlers} from '../http/handler';
import {mapPage, slicePage} from '../http/paging';
import {listPendingAlerts} from './queries';
import {toSlotAlertResponse} from './response';
import {createSlotAlert, deleteSlotAlert} from './slotAlerts';

export const slotAlertHandlers: Handlers<typeof slotAlertRoutes> = {
  createSlotAlert: (context, {caller, body}) =>
    context.db.write(() =>
      toSlotAlertResponse(createSlotAlert(context, caller.id, body)),
    ),

  listSlotAlerts: ({db, clock}, {caller, query}) =>
    mapPage(
      slicePage(listPendingAlerts(db, caller.id, clock.now()), query),
      toSlotAlertResponse,
    ),

  deleteSlotAlert: ({db}, {caller, params}) =>
    db.write(() => deleteSlotAlert(db, caller.id, params.id)),
};
