import type {authRoutes} from '../../domain/api/auth';
import {SECOND_MS} from '../../domain/rules/time';
import {getSessionUser, upsertUser} from '../account/queries';
import {ApiError} from '../http/apiError';
import type {Handlers} from '../http/handler';
import {OTP_LIFETIME_MS, RESEND_DELAY_MS, consumeOtp, sendOtp} from './otp';
import {endSession, rotateTokens, startSession} from './sessions';

export const authHandlers: Handlers<typeof authRoutes> = {
  async requestOtp(context, {body: {phone}}) {
    await sendOtp(context, phone);
    return {
      phone,
      expiresInSeconds: OTP_LIFETIME_MS / SECOND_MS,
      resendAfterSeconds: RESEND_DELAY_MS / SECOND_MS,
    };
  },

  async verifyOtp(context, {body: {phone, code, name = ''}}) {
    const {db, clock} = context;
    const session = await db.write(() =>
      consumeOtp(context, phone, code)
        ? startSession(context, upsertUser(db, {phone, name, now: clock.now()}))
        : null,
    );
    if (!session) {
      throw new ApiError(
        'invalid_code',
        'code is wrong, expired or already used',
      );
    }
    const {sessionId, ...tokens} = session;
    return {...tokens, user: getSessionUser(db, sessionId)};
  },

  async refreshSession(context, {body}) {
    const tokens = await context.db.write(() =>
      rotateTokens(context, body.refreshToken),
    );
    if (!tokens) {
      throw new ApiError(
        'unauthenticated',
        'refreshToken is invalid, revoked or expired',
      );
    }
    return tokens;
  },

  signOut: (context, {body}) =>
    context.db.write(() => endSession(context, body)),
};
