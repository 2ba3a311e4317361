import {randomUUID} from 'node:crypto';
import type {User} from '../../domain/api/account';
import {toIso, toIsoOrNull} from '../../domain/rules/time';
import type {Database} from '../db/database';
import {ApiError} from '../http/apiError';

interface UserRow {
  id: string;
  phone: string;
  name: string;
  isOwner: number;
  homeCity: string | null;
  notifyReminders: number;
  notifyUpdates: number;
  payoutUpiId: string | null;
  deletionRequestedAt: number | null;
  createdAt: number;
}

const USER_COLUMNS = `users.id, phone, name, is_owner AS isOwner, home_city AS homeCity,
  notify_reminders AS notifyReminders, notify_updates AS notifyUpdates, payout_upi_id AS payoutUpiId,
  deletion_requested_at AS deletionRequestedAt, created_at AS createdAt`;

export function findUser(
  db: Database,
  userId: string | null,
): UserRow | undefined {
  return db.get(`SELECT ${USER_COLUMNS} FROM users WHERE id = ?`, userId);
}

export function findContact(
  db: Database,
  userId: string | null,
): Pick<UserRow, 'name' | 'phone'> | undefined {
  return db.get('SELECT name, phone FROM users WHERE id = ?', userId);
}

/** Whether the user exists and has no deletion request. */
export function isActiveUser(db: Database, userId: string | null): boolean {
  return (
    db.get(
      'SELECT 1 FROM users WHERE id = ? AND deletion_requested_at IS NULL',
      userId,
    ) !== undefined
  );
}

/** The user as the API shows it, with the push token of this session. */
export function getSessionUser(db: Database, sessionId: string): User {
  const row = db.get<UserRow & {pushToken: string | null}>(
    `SELECT ${USER_COLUMNS}, push_token AS pushToken
     FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = ?`,
    sessionId,
  );
  if (!row) {
    throw new ApiError('unauthenticated', 'The session has ended');
  }
  const {isOwner, notifyReminders, notifyUpdates, ...fields} = row;
  return {
    ...fields,
    roles: isOwner ? ['player', 'owner'] : ['player'],
    notifyPrefs: {
      reminders: notifyReminders === 1,
      updates: notifyUpdates === 1,
    },
    deletionRequestedAt: toIsoOrNull(row.deletionRequestedAt),
    createdAt: toIso(row.createdAt),
  };
}

/** Returns the id of the user with `phone`. An existing user's name changes only if it is empty. */
export function upsertUser(
  db: Database,
  user: {phone: string; name: string; now: number},
): string {
  const id = randomUUID();
  const row = db.get<{id: string}>(
    `INSERT INTO users (id, phone, name, created_at) VALUES (:id, :phone, :name, :now)
     ON CONFLICT (phone) DO UPDATE SET name = iif(name = '', :name, name)
     RETURNING id`,
    {id, ...user},
  );
  return row?.id ?? id;
}

export function saveUser(db: Database, user: User): void {
  db.run(
    `UPDATE users SET name = :name, is_owner = :isOwner, home_city = :homeCity, payout_upi_id = :payoutUpiId,
       notify_reminders = :notifyReminders, notify_updates = :notifyUpdates
     WHERE id = :id`,
    {
      ...user,
      isOwner: Number(user.roles.includes('owner')),
      notifyReminders: Number(user.notifyPrefs.reminders),
      notifyUpdates: Number(user.notifyPrefs.updates),
    },
  );
}

export function countOwnedTurfs(db: Database, userId: string): number {
  return db.getNumber('SELECT count(*) FROM turfs WHERE owner_id = ?', userId);
}
