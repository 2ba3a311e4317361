import * as z from 'zod';
import {LIMITS} from '../rules/limits';
import {
  clockSchema,
  createLineSchema,
  createPageSchema,
  createQueryNumberSchema,
  dateSchema,
  endClockSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  paiseSchema,
  sportCodeSchema,
  timestampSchema,
} from './fields';
import type {RouteTable} from './route';

export const FACILITIES = [
  'floodlights',
  'parking',
  'changing_room',
  'drinking_water',
  'washroom',
] as const;
export const facilitySchema = z.enum(FACILITIES);
export type Facility = z.output<typeof facilitySchema>;

export const pricePerHourSchema = z
  .int('Enter a price')
  .min(LIMITS.minPricePerHour, 'Enter at least ₹1')
  .max(LIMITS.maxPricePerHour, 'Enter at most ₹1,00,000');

export const openingHoursSchema = z.partialRecord(
  z.enum(['0', '1', '2', '3', '4', '5', '6']),
  z.object({open: clockSchema, close: endClockSchema}).nullable(),
);

export const pitchSchema = z.object({
  id: idSchema,
  name: nameSchema,
  size: createLineSchema(LIMITS.maxNameLength).nullish(),
  sports: z.array(sportCodeSchema).max(LIMITS.maxSports).nullish(),
});

export const priceBandSchema = z.object({
  sport: sportCodeSchema,
  weekdays: z
    .array(z.int().min(0).max(6))
    .min(1, 'Choose at least one day')
    .max(7),
  from: clockSchema,
  to: endClockSchema,
  pricePerHour: pricePerHourSchema,
  pitchId: idSchema.nullish(),
});

export const turfSchema = z.object({
  id: idSchema,
  ownerId: idSchema.nullable(),
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  city: z.string(),
  sports: z.array(z.string()),
  facilities: z.array(facilitySchema),
  photoUrls: z.array(z.string()),
  /** The first photo at card size. */
  coverPhotoUrl: z.string().nullable(),
  pricePerHourBySport: z.record(z.string(), paiseSchema),
  openingHours: openingHoursSchema,
  slotMinutes: z.literal([30, 60]),
  cancelWindowHours: z.int(),
  status: z.enum(['draft', 'published', 'suspended']),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  pitches: z.array(pitchSchema),
  priceBands: z.array(priceBandSchema),
  contactPhone: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Turf = z.output<typeof turfSchema>;

/** A run that can be held now. `gridDate` is the day whose grid contains it. */
export const freeTimeSchema = z.object({
  sport: z.string(),
  start: timestampSchema,
  end: timestampSchema,
  gridDate: dateSchema,
  amount: paiseSchema,
});
export type FreeTime = z.output<typeof freeTimeSchema>;

export const turfCardSchema = turfSchema
  .pick({
    id: true,
    name: true,
    address: true,
    city: true,
    lat: true,
    lng: true,
    sports: true,
    facilities: true,
    coverPhotoUrl: true,
    pricePerHourBySport: true,
    ratingAvg: true,
    ratingCount: true,
  })
  .extend({
    distanceKm: z.number().optional(),
    /** Present when the search named a date. */
    match: freeTimeSchema.optional(),
    freeTimes: z.array(freeTimeSchema).optional(),
  });
export type TurfCard = z.output<typeof turfCardSchema>;

const slotSchema = z.object({
  start: timestampSchema,
  end: timestampSchema,
  status: z.enum(['free', 'held', 'booked']),
  freePitchIds: z.array(idSchema),
  price: paiseSchema.optional(),
});
export type Slot = z.output<typeof slotSchema>;

export const durationQuerySchema = createQueryNumberSchema(
  z.int().min(30).max(LIMITS.maxBookingMinutes).multipleOf(30),
).default(60);

export const turfRoutes = {
  getTurf: {
    method: 'get',
    path: '/turfs/:id',
    access: 'user',
    summary: 'Returns a published turf.',
    params: idParamsSchema,
    response: turfSchema,
  },
  getSlots: {
    method: 'get',
    path: '/turfs/:id/slots',
    access: 'user',
    summary:
      "Returns one day's slots that have not started. With `sport`, each has its `price`.",
    params: idParamsSchema,
    query: z.object({date: dateSchema, sport: sportCodeSchema.optional()}),
    response: z.object({slots: z.array(slotSchema)}),
  },
  listFreeTimes: {
    method: 'get',
    path: '/turfs/:id/free-times',
    access: 'user',
    summary:
      'Lists up to six free runs of `duration` minutes, nearest first to `near` (default: now).',
    params: idParamsSchema,
    query: z.object({
      sport: sportCodeSchema.optional(),
      pitchId: idSchema.optional(),
      duration: durationQuerySchema,
      near: instantSchema.optional(),
    }),
    response: createPageSchema(freeTimeSchema),
  },
} as const satisfies RouteTable;
