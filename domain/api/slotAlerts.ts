import * as z from 'zod';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  intervalSchema,
  pageQuerySchema,
  sportCodeSchema,
  timestampSchema,
} from './fields';
import type {RouteTable} from './route';

const slotAlertSchema = z.object({
  id: idSchema,
  turfId: idSchema,
  turfName: z.string(),
  sport: z.string(),
  start: timestampSchema,
  end: timestampSchema,
  createdAt: timestampSchema,
});
export type SlotAlert = z.output<typeof slotAlertSchema>;

export const slotAlertRoutes = {
  createSlotAlert: {
    method: 'post',
    path: '/slot-alerts',
    access: 'user',
    summary:
      'Asks for one notification and SMS when the whole run is free. A repeat returns the same alert.',
    body: intervalSchema.safeExtend({turfId: idSchema, sport: sportCodeSchema}),
    response: slotAlertSchema,
    status: 201,
  },
  listSlotAlerts: {
    method: 'get',
    path: '/slot-alerts',
    access: 'user',
    summary: 'Lists the alerts that are still waiting, soonest first.',
    query: pageQuerySchema,
    response: createPageSchema(slotAlertSchema),
  },
  deleteSlotAlert: {
    method: 'delete',
    path: '/slot-alerts/:id',
    access: 'user',
    summary: 'Deletes an alert.',
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
