import * as z from 'zod';
import {LIMITS} from '../rules/limits';
import {
  clockSchema,
  createPageSchema,
  createQueryNumberSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  paiseSchema,
  sportCodeSchema,
} from './fields';
import type {RouteTable} from './route';
import {durationQuerySchema, facilitySchema, turfCardSchema} from './turfs';

const latitudeQuerySchema = createQueryNumberSchema(latitudeSchema);
const longitudeQuerySchema = createQueryNumberSchema(longitudeSchema);

const filtersSchema = z.object({
  q: z.string().max(LIMITS.maxSearchTextLength).optional(),
  sport: sportCodeSchema.optional(),
  /** Comma-separated or repeated. */
  facilities: z
    .union([z.string(), z.array(z.string())])
    .transform(value => String(value).split(','))
    .pipe(z.array(facilitySchema))
    .optional(),
  date: dateSchema.optional(),
  start: clockSchema.optional(),
  duration: durationQuerySchema,
});
export type SearchFilters = z.output<typeof filtersSchema>;

const areaFiltersSchema = filtersSchema.extend({
  lat: latitudeQuerySchema,
  lng: longitudeQuerySchema,
  radiusKm: createQueryNumberSchema(
    z.number().positive().max(LIMITS.maxRadiusKm),
  ).default(15),
});
export type AreaFilters = z.output<typeof areaFiltersSchema>;

const searchQuerySchema = areaFiltersSchema.extend({
  ...pageQuerySchema.shape,
  sort: z.enum(['distance', 'rating', 'price']).default('distance'),
  /** How many upcoming free times each card carries. */
  freeTimeCount: createQueryNumberSchema(z.int().min(0).max(4)).default(0),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

const turfPinSchema = z.object({
  id: idSchema,
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** The price of the requested time, or else the lowest hourly price. */
  amount: paiseSchema,
});
export type TurfPin = z.output<typeof turfPinSchema>;

export const searchRoutes = {
  searchTurfs: {
    method: 'get',
    path: '/turfs',
    access: 'user',
    summary:
      'Searches published turfs. With `start`, a turf matches only if that exact run can be held on `date` (default: today); with `date` alone, if any run that day can.',
    query: searchQuerySchema,
    response: createPageSchema(turfCardSchema),
  },
  listTurfPins: {
    method: 'get',
    path: '/turfs/pins',
    access: 'user',
    summary: 'Lists every matching turf inside the bounds, in one page.',
    query: filtersSchema.extend({
      north: latitudeQuerySchema,
      south: latitudeQuerySchema,
      east: longitudeQuerySchema,
      west: longitudeQuerySchema,
    }),
    response: createPageSchema(turfPinSchema),
  },
  listAlternativeTimes: {
    method: 'get',
    path: '/turfs/alternative-times',
    access: 'user',
    summary:
      'Lists up to four start times, nearest to the requested one, at which the same search has a match.',
    query: areaFiltersSchema.required({date: true, start: true}),
    response: createPageSchema(
      z.object({date: dateSchema, start: clockSchema}),
    ),
  },
} as const satisfies RouteTable;
