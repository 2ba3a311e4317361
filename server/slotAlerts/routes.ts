import type {SlotAlert, slotAlertRoutes} from '../../domain/api/slotAlerts';
import {toIso} from '../../domain/rules/time';
import {createNotFoundError} from '../http/apiError';
import type {Handlers} from '../http/handler';
import {mapPage, slicePage} from '../http/paging';
import {
  deleteAlertRow,
  listWaitingAlerts,
  type SlotAlertRecord,
} from './queries';
import {createSlotAlert} from './slotAlerts';

function toSlotAlert({
  id,
  turfId,
  turfName,
  sport,
  start,
  end,
  createdAt,
}: SlotAlertRecord): SlotAlert {
  return {
    id,
    turfId,
    turfName,
    sport,
    start: toIso(start),
    end: toIso(end),
    createdAt: toIso(createdAt),
  };
}

export const slotAlertHandlers: Handlers<typeof slotAlertRoutes> = {
  createSlotAlert: (context, {caller, body}) =>
    context.db.write(() =>
      toSlotAlert(createSlotAlert(context, caller.id, body)),
    ),

  listSlotAlerts: ({db, clock}, {caller, query}) =>
    mapPage(
      slicePage(listWaitingAlerts(db, caller.id, clock.now()), query),
      toSlotAlert,
    ),

  deleteSlotAlert: ({db}, {caller, params}) =>
    db.write(() => {
      if (!deleteAlertRow(db, caller.id, params.id)) {
        throw createNotFoundError('Slot alert', params.id);
      }
    }),
};
