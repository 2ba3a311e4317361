import {randomUUID} from 'node:crypto';
import {
  quoteRun,
  type RunQuote,
  type RunRejection,
  type RunRequest,
} from '../../domain/rules/availability';
import {formatDayTimeRange, formatRupees} from '../../domain/rules/format';
import {LIMITS} from '../../domain/rules/limits';
import {toIso, toIstDate} from '../../domain/rules/time';
import {createRejectionError, isSameRun} from '../bookings/quote';
import type {DataContext} from '../context';
import type {Database} from '../db/database';
import {ApiError, createNotFoundError} from '../http/apiError';
import {processDueRows} from '../jobs/job';
import {notifyUser} from '../notifications/notify';
import {listReservations} from '../reservations/queries';
import {getBookableTurf} from '../turfs/access';
import {findPublishedTurf, type PublishedTurf} from '../turfs/publishedTurf';
import {
  deleteAlertRow,
  insertAlert,
  listDueAlerts,
  listPendingAlerts,
  markAlertChecked,
  type SlotAlertRecord,
} from './queries';

function quoteRunNow(
  {db, clock}: DataContext,
  turf: PublishedTurf,
  run: RunRequest,
): RunQuote | RunRejection {
  const now = clock.now();
  return quoteRun(turf, run, listReservations(db, turf.id, run, now), now);
}

export function createSlotAlert(
  context: DataContext,
  playerId: string,
  request: RunRequest & {turfId: string},
): SlotAlertRecord {
  const {db, clock} = context;
  const pendingAlerts = listPendingAlerts(db, playerId, clock.now());
  const existingAlert = pendingAlerts.find(alert => isSameRun(alert, request));
  if (existingAlert) {
    return existingAlert;
  }
  const turf = getBookableTurf(db, playerId, request.turfId);
  const quote = quoteRunNow(context, turf, request);
  if (typeof quote !== 'string') {
    throw new ApiError(
      'slot_free',
      'The run from start to end can be held now',
    );
  }
  if (quote !== 'slot_taken') {
    throw createRejectionError(quote);
  }
  if (pendingAlerts.length >= LIMITS.maxSlotAlerts) {
    throw new ApiError(
      'too_many_alerts',
      `A player can have at most ${LIMITS.maxSlotAlerts} slot alerts`,
    );
  }
  const alert = {
    ...request,
    id: randomUUID(),
    playerId,
    turfName: turf.name,
    createdAt: clock.now(),
  };
  insertAlert(db, alert);
  return alert;
}

export function deleteSlotAlert(
  db: Database,
  playerId: string,
  alertId: string,
): void {
  if (!deleteAlertRow(db, playerId, alertId)) {
    throw createNotFoundError('Slot alert', alertId);
  }
}

function notifyRunFree(
  context: DataContext,
  alert: SlotAlertRecord,
  quote: RunQuote,
): void {
  notifyUser(context, alert.playerId, {
    type: 'update',
    title: 'Your slot is free',
    body: `${alert.turfName}, ${formatDayTimeRange(alert)}. Book it for ${formatRupees(quote.amount)} before someone else does.`,
    slot: {
      turfId: alert.turfId,
      sport: alert.sport,
      start: toIso(alert.start),
      end: toIso(alert.end),
      gridDate: toIstDate(quote.dayStart),
    },
    sendsSms: true,
  });
}

function checkAlert(context: DataContext, alert: SlotAlertRecord): void {
  const {db, clock} = context;
  const turf = findPublishedTurf(db, alert.turfId);
  const quote = turf && quoteRunNow(context, turf, alert);
  const isFree = typeof quote === 'object';
  if (isFree) {
    notifyRunFree(context, alert, quote);
  }
  if (isFree || alert.start <= clock.now()) {
    deleteAlertRow(db, alert.playerId, alert.id);
  } else {
    markAlertChecked(db, alert.id);
  }
}

export async function checkDueAlerts(context: DataContext): Promise<number> {
  const {db, clock} = context;
  const alerts = await processDueRows(
    db,
    () => listDueAlerts(db, clock.now()),
    alert => checkAlert(context, alert),
  );
  return alerts.length;
}
