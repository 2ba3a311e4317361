import type {Booking} from '../../domain/api/bookings';
import type {OwnerTurf} from '../../domain/api/ownerTurfs';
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

/** Inserts or updates every column that an owner edits. */
export function upsertTurf(db: Database, turf: TurfRecord): void {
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
