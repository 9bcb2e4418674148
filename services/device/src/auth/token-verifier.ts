import { accountIdSchema, HearthrollError, HOUR_MS } from '@hearthroll/contracts';
import {
  createRemoteJWKSet,
  errors,
  type JWTClaimVerificationOptions,
  type JWTPayload,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

const GOOGLE_KEYS_URL =
  'https://www.googleapis.com/service_accounts/v1/jwk/securetoken@system.gserviceaccount.com';
const CLOCK_TOLERANCE_SECONDS = 60;
const KEYS_MAX_AGE_MS = HOUR_MS;
const MAX_KEPT_TOKENS = 200;

const claimsSchema = z.object({ sub: accountIdSchema, deviceId: z.string(), exp: z.number() });

/** Rejects with `TOKEN_INVALID`, `TOKEN_EXPIRED` or `TOKEN_CHECK_UNAVAILABLE`. */
export type TokenVerifier = (token: string) => Promise<{ uid: string; deviceId: string }>;

type Decode = (token: string, expected: JWTClaimVerificationOptions) => Promise<JWTPayload>;

export function invalidToken(): HearthrollError {
  return new HearthrollError('TOKEN_INVALID', 'The ID token is not valid for this device.');
}

/** Checks a Firebase ID token's claims. How its signature is checked is up to `decode`. */
export function createClaimsVerifier(projectId: string, decode: Decode): TokenVerifier {
  const expected = {
    issuer: `https://securetoken.google.com/${projectId}`,
    audience: projectId,
    requiredClaims: ['exp', 'iat'],
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  };
  /** Away from home every call is checked, so a token's claims are kept until it expires. */
  const kept = new LRUCache<string, z.infer<typeof claimsSchema>>({ max: MAX_KEPT_TOKENS });

  async function claimsOf(token: string) {
    const known = kept.get(token);
    // Not the cache's own expiry, which would not follow a clock that is set right after a start.
    if (known && Date.now() < known.exp * 1000) return known;
    const claims = claimsSchema.parse(await decode(token, expected));
    kept.set(token, claims);
    return claims;
  }

  return async (token) => {
    try {
      const { sub, deviceId } = await claimsOf(token);
      return { uid: sub, deviceId };
    } catch (error) {
      if (error instanceof HearthrollError) throw error;
      if (!(error instanceof errors.JWTExpired)) throw invalidToken();
      throw new HearthrollError('TOKEN_EXPIRED', 'The ID token has expired.');
    }
  };
}

/** Takes only tokens that Google signed. It needs Google's public keys, and no service account. */
export function createFirebaseVerifier(
  projectId: string,
  keys: JWTVerifyGetKey = createRemoteJWKSet(new URL(GOOGLE_KEYS_URL), {
    cacheMaxAge: KEYS_MAX_AGE_MS,
  }),
): TokenVerifier {
  const keyFor: JWTVerifyGetKey = async (header, token) => {
    try {
      return await keys(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || !header.kid) throw error;
      throw new HearthrollError(
        'TOKEN_CHECK_UNAVAILABLE',
        'The home device cannot reach the internet to check a new sign-in.',
      );
    }
  };
  return createClaimsVerifier(projectId, async (token, expected) => {
    const { payload } = await jwtVerify(token, keyFor, { ...expected, algorithms: ['RS256'] });
    return payload;
  });
}
