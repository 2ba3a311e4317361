import {createSigner, createVerifier} from 'fast-jwt';
import LRUMap from 'mnemonist/lru-map';
import type {Tokens} from '../../domain/api/auth';
import {MINUTE_MS, SECOND_MS} from '../../domain/rules/time';
import {calculateHmac, isEqualInConstantTime} from './hmac';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const VERIFIED_TOKEN_CACHE_SIZE = 10_000;

interface AccessClaims {
  sid: string;
  exp: number;
}

interface RefreshClaims {
  sessionId: string;
  generation: number;
}

/** Every use of `TOKEN_SECRET`. */
export interface TokenCodec {
  issueTokens(claims: RefreshClaims, now: number): Tokens;
  /** Returns the session id, or null when the token is invalid or expired. */
  verifyAccessToken(token: string, now: number): string | null;
  verifyRefreshToken(token: string): RefreshClaims | null;
  /** Returns the session id, or null when the token is invalid. */
  verifySignOutToken(token: string): string | null;
  hashOtpValue(value: string): string;
}

export function createTokenCodec(secret: string): TokenCodec {
  const signJwt = createSigner({key: secret, algorithm: 'HS256'});
  // The library would compare `exp` with the system time instead of the server's clock.
  const verifyJwt = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  // The verifier's own cache hashes each token, which takes nearly as long as verifying it.
  const claimsByToken = new LRUMap<string, AccessClaims>(
    VERIFIED_TOKEN_CACHE_SIZE,
  );

  /** Throws when `token` is invalid. */
  function getAccessClaims(token: string): AccessClaims {
    let claims = claimsByToken.get(token);
    if (!claims) {
      claims = verifyJwt(token) as AccessClaims;
      claimsByToken.set(token, claims);
    }
    return claims;
  }

  // Deterministic, so that a retry after a lost response and a second browser tab get the same successor.
  function buildRefreshToken({sessionId, generation}: RefreshClaims): string {
    return `${sessionId}.${generation}.${calculateHmac(secret, `refresh:${sessionId}:${generation}`)}`;
  }

  function buildSignOutToken(sessionId: string): string {
    return `${sessionId}.${calculateHmac(secret, `signOut:${sessionId}`)}`;
  }

  return {
    issueTokens: (claims, now) => ({
      accessToken: signJwt({
        sid: claims.sessionId,
        iat: Math.floor(now / SECOND_MS),
        exp: Math.floor((now + ACCESS_TOKEN_LIFETIME_MS) / SECOND_MS),
      }),
      refreshToken: buildRefreshToken(claims),
      signOutToken: buildSignOutToken(claims.sessionId),
    }),

    verifyAccessToken(token, now) {
      try {
        const claims = getAccessClaims(token);
        return claims.exp * SECOND_MS > now ? claims.sid : null;
      } catch {
        return null;
      }
    },

    verifyRefreshToken(token) {
      const [sessionId = '', generation] = token.split('.');
      const claims = {sessionId, generation: Number(generation)};
      return isEqualInConstantTime(token, buildRefreshToken(claims))
        ? claims
        : null;
    },

    verifySignOutToken(token) {
      const [sessionId = ''] = token.split('.');
      return isEqualInConstantTime(token, buildSignOutToken(sessionId))
        ? sessionId
        : null;
    },

    hashOtpValue: value => calculateHmac(secret, `otp:${value}`),
  };
}
