import * as z from 'zod';
import {createPageSchema, idSchema, pageQuerySchema} from './fields';
import type {RouteTable} from './route';
import {turfCardSchema} from './turfs';

const turfParamsSchema = z.object({turfId: idSchema});

export const favouriteRoutes = {
  listFavourites: {
    method: 'get',
    path: '/favourites',
    access: 'user',
    summary: 'Lists saved turfs that are published, most recently saved first.',
    query: pageQuerySchema,
    response: createPageSchema(turfCardSchema),
  },
  addFavourite: {
    method: 'put',
    path: '/favourites/:turfId',
    access: 'user',
    summary: 'Saves a turf.',
    params: turfParamsSchema,
  },
  removeFavourite: {
    method: 'delete',
    path: '/favourites/:turfId',
    access: 'user',
    summary: 'Removes a saved turf.',
    params: turfParamsSchema,
  },
} as const satisfies RouteTable;
