import { DAY_MS, SECOND_MS } from '@reach/contracts/durations';
import { createSigner, createVerifier } from 'fast-jwt';

export const TOKEN_LIFETIME_MS = 30 * DAY_MS;
/** Only the signature check is cached. Expiry and revocation are checked on every call. */
const SIGNATURE_CACHE_SIZE = 10_000;

interface TokenClaims {
  sessionId: string;
  subject: string;
  issuedAt: Date;
}

export function signSessionToken(key: Buffer, { sessionId, subject, issuedAt }: TokenClaims): string {
  const signToken = createSigner({ key, expiresIn: TOKEN_LIFETIME_MS, clockTimestamp: issuedAt.getTime() });
  return signToken({ sid: sessionId, sub: subject });
}

/** Returns a function that gives the claims of `token`, or undefined when it is forged or has expired at `now`. */
export function createTokenVerifier(key: Buffer): (token: string, now: Date) => TokenClaims | undefined {
  // The library's own expiry check reads system time, so the check against `now` is made below.
  const verifySignature = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: SIGNATURE_CACHE_SIZE,
  });
  return (token, now) => {
    try {
      const { sid, sub, iat, exp } = verifySignature(token) as { sid: string; sub: string; iat: number; exp: number };
      if (now.getTime() >= exp * SECOND_MS) return undefined;
      return { sessionId: sid, subject: sub, issuedAt: new Date(iat * SECOND_MS) };
    } catch {
      return undefined;
    }
  };
}
