import {DAY_MS, HOUR_MS} from '../../domain/rules/time';
import {deleteExpiredChallenges, deleteSendsBefore} from '../auth/otpQueries';
import {deleteExpiredSessions} from '../auth/sessionQueries';
import type {DataContext} from '../context';
import {deleteOldLiveEvents} from '../live/queries';
import {deleteSmsBefore} from '../sms/queries';

const PRUNE_BATCH_SIZE = 200;
const SMS_RETENTION_MS = 3 * DAY_MS;

export function pruneExpiredRows({db, clock}: DataContext): Promise<number> {
  const now = clock.now();
  return db.write(
    () =>
      deleteExpiredChallenges(db, now, PRUNE_BATCH_SIZE) +
      deleteSendsBefore(db, now - HOUR_MS, PRUNE_BATCH_SIZE) +
      deleteExpiredSessions(db, now, PRUNE_BATCH_SIZE) +
      deleteSmsBefore(db, now - SMS_RETENTION_MS, PRUNE_BATCH_SIZE) +
      deleteOldLiveEvents(db, PRUNE_BATCH_SIZE),
  );
}
