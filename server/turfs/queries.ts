import type {Booking} from '../../domain/api/bookings';
import type {OwnerTurf} from '../../domain/api/ownerTurfs';
import {DAY_MS} from '../../domain/rules/time';
import type {Database} from '../db/database';

/** A stored turf with its current pitches. */
export interface TurfRecord extends Omit<
  OwnerTurf,
  'photoUrls' | 'coverPhotoUrl' | 'createdAt'
> {
  photoIds: string[];
  createdAt: number;
}

const SELECT_TURFS = `
  SELECT json_object(
    'id', id, 'ownerId', owner_id, 'name', name, 'address', address, 'city', city, 'lat', lat, 'lng', lng,
    'contactPhone', contact_phone, 'sports', json(sports), 'facilities', json(facilities),
    'photoIds', json(photo_ids), 'pricePerHourBySport', json(price_per_hour_by_sport),
    'priceBands', json(price_bands), 'openingHours', json(opening_hours), 'slotMinutes', slot_minutes,
    'cancelWindowHours', cancel_window_hours, 'status', status, 'ratingAvg', rating_avg,
    'ratingCount', rating_count, 'createdAt', created_at,
    'pitches', (SELECT json_group_array(
                  json_object('id', id, 'name', name, 'size', size, 'sports', json(sports)) ORDER BY sort_index)
                FROM pitches WHERE turf_id = turfs.id AND NOT is_removed)
  ) AS json FROM turfs`;

export function findTurf(db: Database, turfId: string): TurfRecord | undefined {
  const row = db.get<{json: string}>(`${SELECT_TURFS} WHERE id = ?`, turfId);
  return row && JSON.parse(row.json);
}

type BookedTurf = Omit<Booking['turf'], 'coverPhotoUrl'> & {
  coverPhotoId: string | null;
};

/** A foreign key guarantees a booking's turf, and a turf keeps its coordinates once it has bookings. */
export function getBookedTurf(db: Database, turfId: string): BookedTurf {
  return db.get(
    `SELECT id, name, address, city, lat, lng, contact_phone AS contactPhone, status, photo_ids ->> 0 AS coverPhotoId
     FROM turfs WHERE id = ?`,
    turfId,
  ) as BookedTurf;
}

/** Oldest first. */
export function listOwnedTurfs(db: Database, ownerId: string): TurfRecord[] {
  return db
    .all<{json: string}>(
      `${SELECT_TURFS} WHERE owner_id = ? ORDER BY created_at, rowid`,
      ownerId,
    )
    .map(row => JSON.parse(row.json));
}

/** Inserts or updates every field that an owner edits. Pitches that `turf` omits are marked removed. */
export function saveTurf(db: Database, turf: TurfRecord): void {
  db.run(
    `INSERT INTO turfs (id, owner_id, name, address, city, lat, lng, contact_phone, sports, facilities, photo_ids,
       price_per_hour_by_sport, price_bands, opening_hours, slot_minutes, cancel_window_hours, status, created_at)
     VALUES (:id, :ownerId, :name, :address, :city, :lat, :lng, :contactPhone, :sports, :facilities, :photoIds,
       :pricePerHourBySport, :priceBands, :openingHours, :slotMinutes, :cancelWindowHours, :status, :createdAt)
     ON CONFLICT (id) DO UPDATE SET name = :name, address = :address, city = :city, lat = :lat, lng = :lng,
       contact_phone = :contactPhone, sports = :sports, facilities = :facilities, photo_ids = :photoIds,
       price_per_hour_by_sport = :pricePerHourBySport, price_bands = :priceBands, opening_hours = :openingHours,
       slot_minutes = :slotMinutes, cancel_window_hours = :cancelWindowHours, status = :status`,
    {
      ...turf,
      sports: JSON.stringify(turf.sports),
      facilities: JSON.stringify(turf.facilities),
      photoIds: JSON.stringify(turf.photoIds),
      pricePerHourBySport: JSON.stringify(turf.pricePerHourBySport),
      priceBands: JSON.stringify(turf.priceBands),
      openingHours: JSON.stringify(turf.openingHours),
    },
  );
  db.run('UPDATE pitches SET is_removed = 1 WHERE turf_id = ?', turf.id);
  turf.pitches.forEach((pitch, sortIndex) => {
    db.run(
      `INSERT INTO pitches (turf_id, id, name, size, sports, sort_index)
       VALUES (:turfId, :id, :name, :size, :sports, :sortIndex)
       ON CONFLICT (turf_id, id) DO UPDATE
       SET name = :name, size = :size, sports = :sports, sort_index = :sortIndex, is_removed = 0`,
      {
        ...pitch,
        turfId: turf.id,
        size: pitch.size ?? null,
        sports: pitch.sports ? JSON.stringify(pitch.sports) : null,
        sortIndex,
      },
    );
  });
}

export interface StoredPitch {
  id: string;
  name: string;
  /** 1 while a hold, booking or block on the pitch has not ended. */
  isReserved: number;
}

/** Current pitches first, then removed ones. */
export function listStoredPitches(
  db: Database,
  turfId: string,
  now: number,
): StoredPitch[] {
  return db.all(
    `SELECT id, name, id IN (SELECT pitch_id FROM reservations
                             WHERE turf_id = :turfId AND start_at > :now - ${DAY_MS} AND end_at > :now) AS isReserved
     FROM pitches WHERE turf_id = :turfId ORDER BY is_removed, sort_index`,
    {turfId, now},
  );
}

/** Counts counter bookings too, because they are the owner's accounts. */
export function hasBookingHistory(db: Database, turfId: string): boolean {
  return (
    db.getNumber(
      `SELECT EXISTS (SELECT 1 FROM bookings WHERE turf_id = :turfId)
           OR EXISTS (SELECT 1 FROM blocks WHERE turf_id = :turfId AND customer_name IS NOT NULL)`,
      {turfId},
    ) === 1
  );
}

export function deleteTurfRow(db: Database, turfId: string): void {
  db.run('DELETE FROM turfs WHERE id = ?', turfId);
}

export function findTurfRevision(
  db: Database,
  turfId: string,
): number | undefined {
  return db.get<{revision: number}>(
    'SELECT revision FROM turf_revisions WHERE turf_id = ?',
    turfId,
  )?.revision;
}

export interface TurfChange {
  revision: number;
  turfId: string;
  /** Null when the turf has been deleted. */
  rowNumber: number | null;
}

export function listTurfChanges(
  db: Database,
  afterRevision: number,
): TurfChange[] {
  return db.all(
    `SELECT revision, turf_id AS turfId, (SELECT rowid FROM turfs WHERE id = turf_id) AS rowNumber
     FROM turf_revisions WHERE revision > ? ORDER BY revision`,
    afterRevision,
  );
}
