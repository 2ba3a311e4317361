import * as z from 'zod';
import {LIMITS} from '../rules/limits';
import {
  createPageSchema,
  createQueryNumberSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
} from './fields';
import type {RouteTable} from './route';

const sportSchema = z.object({
  code: z.string(),
  label: z.string(),
  active: z.boolean(),
});
export type Sport = z.output<typeof sportSchema>;

const placeSchema = z.object({
  name: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.output<typeof placeSchema>;

const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

export const catalogRoutes = {
  listSports: {
    method: 'get',
    path: '/sports',
    access: 'user',
    summary: 'Lists the active sports.',
    query: pageQuerySchema,
    response: createPageSchema(sportSchema),
  },
  searchPlaces: {
    method: 'get',
    path: '/places',
    access: 'user',
    summary:
      'Geocodes a city, neighbourhood or address. Without `q`, lists the largest cities.',
    query: pageQuerySchema.extend({
      q: z.string().max(LIMITS.maxAddressLength).optional(),
    }),
    response: createPageSchema(placeSchema),
  },
  getNearestPlace: {
    method: 'get',
    path: '/places/nearest',
    access: 'user',
    summary: 'Returns the listed place nearest to the coordinates.',
    query: coordinatesQuerySchema,
    response: placeSchema,
  },
  getNearestPlaceWithTurfs: {
    method: 'get',
    path: '/places/nearest-with-turfs',
    access: 'user',
    summary:
      'Returns the listed place of the nearest published turf, however far. 404 when no turf is published.',
    query: coordinatesQuerySchema,
    response: placeSchema,
  },
} as const satisfies RouteTable;
