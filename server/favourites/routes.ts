import type {favouriteRoutes} from '../../domain/api/favourites';
import type {Handlers} from '../http/handler';
import {buildPage, mapPage, parseCursor} from '../http/paging';
import {getIndexedTurf, getTurfIndex} from '../turfIndex/turfIndex';
import {getPublishedTurf} from '../turfs/access';
import {toTurfCardResponse} from '../turfs/response';
import {deleteFavourite, insertFavourite, listFavourites} from './queries';

export const favouriteHandlers: Handlers<typeof favouriteRoutes> = {
  listFavourites({db, publicUrl}, {caller, query: {cursor, limit}}) {
    const [beforeRowNumber] = parseCursor(cursor, [Number.MAX_SAFE_INTEGER]);
    const rows = listFavourites(db, {
      playerId: caller.id,
      beforeRowNumber,
      limit,
    });
    const index = getTurfIndex(db);
    return mapPage(
      buildPage(rows, limit, row => [row.rowNumber]),
      row =>
        toTurfCardResponse(publicUrl, getIndexedTurf(index, row.turfId).turf),
    );
  },

  addFavourite: ({db, clock}, {caller, params}) =>
    db.write(() => {
      const turf = getPublishedTurf(db, params.turfId);
      insertFavourite(db, {
        playerId: caller.id,
        turfId: turf.id,
        now: clock.now(),
      });
    }),

  removeFavourite: ({db}, {caller, params: {turfId}}) =>
    db.write(() => deleteFavourite(db, {playerId: caller.id, turfId})),
};
