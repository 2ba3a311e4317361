import * as z from 'zod';
import {LIMITS} from '../rules/limits';
import {
  createLineSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  upiIdSchema,
} from './fields';
import type {RouteTable} from './route';

const roleSchema = z.enum(['player', 'owner']);
export type Role = z.output<typeof roleSchema>;

const notifyPrefsSchema = z.object({
  reminders: z.boolean(),
  updates: z.boolean(),
});

export const userSchema = z.object({
  id: idSchema,
  phone: z.string(),
  name: z.string(),
  roles: z.array(roleSchema),
  homeCity: z.string().nullable(),
  pushToken: z.string().nullable(),
  notifyPrefs: notifyPrefsSchema,
  payoutUpiId: z.string().nullable(),
  deletionRequestedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type User = z.output<typeof userSchema>;

export const accountRoutes = {
  getMe: {
    method: 'get',
    path: '/me',
    access: 'user',
    summary: 'Returns the signed-in user.',
    response: userSchema,
  },
  updateMe: {
    method: 'patch',
    path: '/me',
    access: 'user',
    summary:
      'Updates the given fields. Adding `owner` to `roles` enables the owner routes.',
    body: z
      .object({
        name: nameSchema,
        roles: z.array(roleSchema).min(1).max(2),
        homeCity: createLineSchema(LIMITS.maxNameLength).nullable(),
        pushToken: z.string().max(4096).nullable(),
        notifyPrefs: notifyPrefsSchema.partial(),
        payoutUpiId: upiIdSchema.nullable(),
      })
      .partial(),
    response: userSchema,
  },
  requestDeletion: {
    method: 'post',
    path: '/me/deletion-request',
    access: 'user',
    summary:
      'Logs a request to erase the account. It can be withdrawn for 14 days.',
    response: userSchema,
  },
  withdrawDeletion: {
    method: 'delete',
    path: '/me/deletion-request',
    access: 'user',
    summary: 'Withdraws the deletion request.',
    response: userSchema,
  },
} as const satisfies RouteTable;
