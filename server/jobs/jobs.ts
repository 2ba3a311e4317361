import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../domain/rules/time';
import {sendDueReminders} from '../bookings/reminders';
import {storeDueTransitions} from '../bookings/transitions';
import {eraseDueAccounts} from '../deletion/erasure';
import {purgeErasedData} from '../deletion/purge';
import {voidExpiredMoves} from '../moves/expiry';
import {lookUpDueOrders} from '../payments/orderLookup';
import {sendDueRefunds} from '../refunds/settle';
import {checkDueAlerts} from '../slotAlerts/slotAlerts';
import {sendDueSms} from '../sms/outbox';
import {pruneExpiredSplits} from '../splits/splits';
import type {Job} from './job';
import {pruneExpiredRows} from './prune';

/** An expired hold must reach open grids within a second. */
const EXPIRY_INTERVAL_MS = 500;

/** Jobs that call a vendor come last, so that one pass sends what the earlier jobs queued. */
export const JOBS: Job[] = [
  {
    name: 'bookingTransitions',
    intervalMs: EXPIRY_INTERVAL_MS,
    runStep: storeDueTransitions,
  },
  {
    name: 'moveExpiry',
    intervalMs: EXPIRY_INTERVAL_MS,
    runStep: voidExpiredMoves,
  },
  {name: 'slotAlerts', intervalMs: SECOND_MS, runStep: checkDueAlerts},
  {name: 'reminders', intervalMs: SECOND_MS, runStep: sendDueReminders},
  {name: 'erasure', intervalMs: SECOND_MS, runStep: eraseDueAccounts},
  {name: 'erasurePurge', intervalMs: SECOND_MS, runStep: purgeErasedData},
  {name: 'prune', intervalMs: MINUTE_MS, runStep: pruneExpiredRows},
  {name: 'splitExpiry', intervalMs: HOUR_MS, runStep: pruneExpiredSplits},
  {name: 'orderLookups', intervalMs: SECOND_MS, runStep: lookUpDueOrders},
  {
    name: 'refunds',
    intervalMs: SECOND_MS,
    runsAfterCommit: true,
    runStep: sendDueRefunds,
  },
  {
    name: 'sms',
    intervalMs: SECOND_MS,
    runsAfterCommit: true,
    runStep: sendDueSms,
  },
];
