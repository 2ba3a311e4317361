import * as z from 'zod';
import {LIMITS} from '../rules/limits';
import {userSchema} from './account';
import {createLineSchema} from './fields';
import {phoneSchema} from './phone';
import type {RouteTable} from './route';

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Can only end the session, so a device may keep it after an offline sign-out. */
  signOutToken: z.string(),
});
export type Tokens = z.output<typeof tokensSchema>;

const tokenSchema = z.string().min(1).max(512);

export const authRoutes = {
  requestOtp: {
    method: 'post',
    path: '/auth/otp/request',
    access: 'public',
    summary:
      'Sends a random six-digit code by SMS and returns the number in E.164.',
    body: z.object({phone: phoneSchema}),
    response: z.object({
      phone: z.string(),
      expiresInSeconds: z.int(),
      resendAfterSeconds: z.int(),
    }),
  },
  verifyOtp: {
    method: 'post',
    path: '/auth/otp/verify',
    access: 'public',
    summary:
      'Exchanges the code for tokens. A new user who sent no name has `name: ""`.',
    body: z.object({
      phone: phoneSchema,
      code: z.string().max(20),
      name: createLineSchema(LIMITS.maxNameLength).optional(),
    }),
    response: tokensSchema.extend({user: userSchema}),
  },
  refreshSession: {
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    summary:
      'Rotates the tokens. A refresh token stays valid until its successor is first used.',
    body: z.object({refreshToken: tokenSchema}),
    response: tokensSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    access: 'public',
    summary:
      'Ends the session of either token and deletes its push token. `signOutToken` grants nothing else.',
    body: z
      .object({
        refreshToken: tokenSchema.optional(),
        signOutToken: tokenSchema.optional(),
      })
      .refine(body => body.refreshToken ?? body.signOutToken, {
        path: ['refreshToken'],
        message: 'Send refreshToken or signOutToken',
      }),
  },
} as const satisfies RouteTable;
