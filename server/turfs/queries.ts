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
