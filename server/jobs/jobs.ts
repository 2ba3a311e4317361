import {MINUTE_MS, SECOND_MS} from '../../domain/rules/time';
import {sendDueSms} from '../sms/outbox';
import type {Job} from './job';
import {pruneExpiredRows} from './prune';

/** Jobs that call a vendor come last, so that one pass sends what the earlier jobs queued. */
export const JOBS: Job[] = [
  {name: 'prune', intervalMs: MINUTE_MS, runStep: pruneExpiredRows},
  {
    name: 'sms',
    intervalMs: SECOND_MS,
    runsAfterCommit: true,
    runStep: sendDueSms,
  },
];
