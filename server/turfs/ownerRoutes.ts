import type {ownerTurfRoutes} from '../../domain/api/ownerTurfs';
import type {Handlers} from '../http/handler';
import {mapPage, slicePage} from '../http/paging';
import {deletePhotoFiles} from '../photos/files';
import {addTurfPhoto} from '../photos/upload';
import {getOwnedTurf} from './access';
import {createTurf, deleteTurf, updateTurf} from './ownerTurfs';
import {listOwnedTurfs} from './queries';
import {toTurfResponse} from './response';

export const ownerTurfHandlers: Handlers<typeof ownerTurfRoutes> = {
  listOwnerTurfs: ({db, publicUrl}, {caller, query}) =>
    mapPage(slicePage(listOwnedTurfs(db, caller.id), query), turf =>
      toTurfResponse(publicUrl, turf),
    ),

  getOwnerTurf: ({db, publicUrl}, {caller, params}) =>
    toTurfResponse(publicUrl, getOwnedTurf(db, caller.id, params.id)),

  async createTurf(context, {caller, body}) {
    const turf = await context.db.write(() =>
      createTurf(context, caller.id, body),
    );
    return toTurfResponse(context.publicUrl, turf);
  },

  async updateTurf(context, {caller, params, body}) {
    const {turf, removedPhotoIds, orphaned} = await context.db.write(() =>
      updateTurf(context, caller.id, params.id, body),
    );
    await deletePhotoFiles(context.photoDirectory, removedPhotoIds);
    return {...toTurfResponse(context.publicUrl, turf), ...orphaned};
  },

  async deleteTurf({db, photoDirectory}, {caller, params}) {
    const turf = await db.write(() => deleteTurf(db, caller.id, params.id));
    await deletePhotoFiles(photoDirectory, turf.photoIds);
  },

  async uploadTurfPhoto(context, {caller, params, query, body}) {
    const turf = await addTurfPhoto(
      context,
      {ownerId: caller.id, turfId: params.id, uploadId: query.uploadId},
      body.bytes,
    );
    return toTurfResponse(context.publicUrl, turf);
  },
};
