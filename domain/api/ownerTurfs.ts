import * as z from 'zod';
import {LIMITS} from '../rules/limits';
import {
  createLineSchema,
  createPageSchema,
  idParamsSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  pageQuerySchema,
  sportCodeSchema,
} from './fields';
import {blockSchema, ownerBookingSchema} from './ownerCalendar';
import {phoneSchema} from './phone';
import type {RouteTable} from './route';
import {
  FACILITIES,
  facilitySchema,
  openingHoursSchema,
  pitchSchema,
  priceBandSchema,
  pricePerHourSchema,
  turfSchema,
} from './turfs';

/** A draft may have no coordinates yet. */
const ownerTurfSchema = turfSchema.extend({
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type OwnerTurf = z.output<typeof ownerTurfSchema>;

export const turfFieldsSchema = z.object({
  name: nameSchema,
  address: createLineSchema(LIMITS.maxAddressLength),
  city: createLineSchema(LIMITS.maxNameLength),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  contactPhone: phoneSchema.nullable(),
  sports: z.array(sportCodeSchema).max(LIMITS.maxSports),
  facilities: z.array(facilitySchema).max(FACILITIES.length),
  pricePerHourBySport: z.record(sportCodeSchema, pricePerHourSchema),
  openingHours: openingHoursSchema,
  slotMinutes: turfSchema.shape.slotMinutes,
  cancelWindowHours: z.int().min(0).max(LIMITS.maxCancelWindowHours),
  /**
   * A client may choose the `id` of a new pitch, so that a price band in the same request can name it.
   * A new pitch that replaces one with upcoming bookings takes that pitch's id instead.
   */
  pitches: z.array(pitchSchema.partial({id: true})).max(LIMITS.maxPitches),
  priceBands: z.array(priceBandSchema).max(LIMITS.maxPriceBands),
  /** The turf's current photo URLs in a new order. Omitted photos are deleted. */
  photoUrls: z.array(z.string().max(500)).max(LIMITS.maxPhotos),
  status: turfSchema.shape.status,
});
export type TurfFields = z.output<typeof turfFieldsSchema>;

export const ownerTurfRoutes = {
  listOwnerTurfs: {
    method: 'get',
    path: '/owner/turfs',
    access: 'owner',
    summary: "Lists the caller's turfs, oldest first.",
    query: pageQuerySchema,
    response: createPageSchema(ownerTurfSchema),
  },
  createTurf: {
    method: 'post',
    path: '/owner/turfs',
    access: 'owner',
    summary:
      'Creates a turf. A draft needs only `name`. A retry with the same `id` returns the same turf.',
    body: turfFieldsSchema
      .partial()
      .extend({id: z.guid().optional(), name: nameSchema}),
    response: ownerTurfSchema,
    status: 201,
  },
  getOwnerTurf: {
    method: 'get',
    path: '/owner/turfs/:id',
    access: 'owner',
    summary: "Returns the caller's turf in any status.",
    params: idParamsSchema,
    response: ownerTurfSchema,
  },
  updateTurf: {
    method: 'patch',
    path: '/owner/turfs/:id',
    access: 'owner',
    summary:
      'Updates the given fields. Upcoming bookings that the edit leaves outside the schedule are kept and listed.',
    params: idParamsSchema,
    body: turfFieldsSchema.partial(),
    response: ownerTurfSchema.extend({
      orphanedBookings: z.array(ownerBookingSchema),
      orphanedCounterBookings: z.array(blockSchema),
    }),
  },
  deleteTurf: {
    method: 'delete',
    path: '/owner/turfs/:id',
    access: 'owner',
    summary: 'Deletes a turf that has never had a booking.',
    params: idParamsSchema,
  },
  uploadTurfPhoto: {
    method: 'post',
    path: '/owner/turfs/:id/photos',
    access: 'owner',
    summary:
      'Adds the photo in the multipart field `photo`. Its URL contains `uploadId`, and a retry with the same `uploadId` adds nothing.',
    params: idParamsSchema,
    query: z.object({uploadId: z.guid().optional()}),
    bodyFormat: 'multipart',
    response: ownerTurfSchema,
    status: 201,
  },
} as const satisfies RouteTable;
