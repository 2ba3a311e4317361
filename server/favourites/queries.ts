import type {Database} from '../db/database';

interface Favourite {
  playerId: string;
  turfId: string;
}

/** The player's favourites that are published, most recently saved first. */
export function listFavourites(
  db: Database,
  filter: {playerId: string; beforeRowNumber: number; limit: number},
): {rowNumber: number; turfId: string}[] {
  return db.all(
    `SELECT favourites.rowid AS rowNumber, turf_id AS turfId
     FROM favourites JOIN turfs ON turfs.id = turf_id
     WHERE player_id = :playerId AND favourites.rowid < :beforeRowNumber AND status = 'published'
     ORDER BY favourites.rowid DESC LIMIT :limit + 1`,
    filter,
  );
}

export function insertFavourite(
  db: Database,
  favourite: Favourite & {now: number},
): void {
  db.run(
    'INSERT INTO favourites (player_id, turf_id, created_at) VALUES (:playerId, :turfId, :now) ON CONFLICT DO NOTHING',
    favourite,
  );
}

export function deleteFavourite(db: Database, favourite: Favourite): void {
  db.run(
    'DELETE FROM favourites WHERE player_id = :playerId AND turf_id = :turfId',
    favourite,
  );
}
