import type {RunRequest} from '../../domain/rules/availability';
import type {Database} from '../db/database';
import {JOB_BATCH_SIZE} from '../jobs/job';

export interface SlotAlertRecord extends RunRequest {
  id: string;
  playerId: string;
  turfId: string;
  turfName: string;
  createdAt: number;
}

const SELECT_ALERTS = `
  SELECT id, player_id AS playerId, turf_id AS turfId, (SELECT name FROM turfs WHERE id = turf_id) AS turfName,
         sport, start_at AS start, end_at AS end, created_at AS createdAt
  FROM slot_alerts`;

/** Soonest first. */
export function listPendingAlerts(
  db: Database,
  playerId: string,
  now: number,
): SlotAlertRecord[] {
  return db.all(
    `${SELECT_ALERTS} WHERE player_id = ? AND start_at > ? ORDER BY start_at, rowid`,
    playerId,
    now,
  );
}

/** Alerts whose run has started or may have become free. */
export function listDueAlerts(db: Database, now: number): SlotAlertRecord[] {
  return db.all(
    `${SELECT_ALERTS} WHERE needs_check = 1
     UNION ALL ${SELECT_ALERTS} WHERE start_at <= ? AND needs_check = 0
     LIMIT ${JOB_BATCH_SIZE}`,
    now,
  );
}

export function insertAlert(db: Database, alert: SlotAlertRecord): void {
  db.run(
    `INSERT INTO slot_alerts (id, player_id, turf_id, sport, start_at, end_at, created_at)
     VALUES (:id, :playerId, :turfId, :sport, :start, :end, :createdAt)`,
    alert,
  );
}

export function markAlertChecked(db: Database, alertId: string): void {
  db.run('UPDATE slot_alerts SET needs_check = 0 WHERE id = ?', alertId);
}

/** Returns false when the player has no such alert. */
export function deleteAlertRow(
  db: Database,
  playerId: string,
  alertId: string,
): boolean {
  return (
    db.run(
      'DELETE FROM slot_alerts WHERE id = ? AND player_id = ?',
      alertId,
      playerId,
    ) > 0
  );
}
