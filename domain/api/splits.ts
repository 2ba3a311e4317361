import * as z from 'zod';
import {LIMITS} from '../rules/limits';
import {
  createLineSchema,
  createQueryNumberSchema,
  idParamsSchema,
  paiseSchema,
  upiIdSchema,
} from './fields';
import type {RouteTable} from './route';

const shareSchema = z.object({
  name: z.string(),
  /** The current share, which follows a move and is 0 after a cancellation. */
  amount: paiseSchema,
  paid: z.boolean(),
  /** The share at the time it was marked paid. `amount - paidAmount` is still owed, in either direction. */
  paidAmount: paiseSchema,
});

const splitSchema = z.object({
  url: z.string(),
  upiId: z.string(),
  shares: z.array(shareSchema),
});
export type Split = z.output<typeof splitSchema>;

export const splitRoutes = {
  saveSplit: {
    method: 'put',
    path: '/bookings/:id/split',
    access: 'user',
    summary:
      'Splits the amount into whole rupees. `players` is a count or a list of names. The link stays the same across edits.',
    params: idParamsSchema,
    body: z.object({
      players: z.union([
        z.int().min(LIMITS.minSplitPlayers).max(LIMITS.maxSplitPlayers),
        z
          .array(createLineSchema(LIMITS.maxNameLength))
          .min(LIMITS.minSplitPlayers)
          .max(LIMITS.maxSplitPlayers),
      ]),
      upiId: upiIdSchema,
    }),
    response: splitSchema,
  },
  getSplit: {
    method: 'get',
    path: '/bookings/:id/split',
    access: 'user',
    summary:
      "Returns the booking's split, if any, and the names and UPI id that the caller last used.",
    params: idParamsSchema,
    response: z.object({
      split: splitSchema.nullable(),
      defaults: z.object({
        names: z.array(z.string()),
        upiId: z.string().nullable(),
      }),
    }),
  },
  updateShare: {
    method: 'patch',
    path: '/bookings/:id/split/shares/:index',
    access: 'user',
    summary: 'Marks a share paid at its current amount, or unpaid.',
    params: idParamsSchema.extend({
      index: createQueryNumberSchema(z.int().min(0)),
    }),
    body: z.object({paid: z.boolean()}),
    response: splitSchema,
  },
  deleteSplit: {
    method: 'delete',
    path: '/bookings/:id/split',
    access: 'user',
    summary: 'Deletes the split and its link.',
    params: idParamsSchema,
  },
} as const satisfies RouteTable;
