import type {Tokens} from '@kushalam/domain/contract/auth';
import {createSigner, createVerifier} from 'fast-jwt';
import {z} from 'zod';
import {ProblemError} from '../../platform/problemError';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

export interface Session {
  id: string;
  userId: string;
  /** Incremented each time the refresh token rotates. */
  generation: number;
}

const accessClaimsSchema = z.object({sid: z.string(), exp: z.number()});
const refreshClaimsSchema = z.object({sid: z.string(), gen: z.int()});

/** The refresh token has no timestamp, so that one generation always signs to the same token. */
export function signTokens(
  secret: string,
  session: Session,
  now: Date,
): Tokens {
  const signClaims = createSigner({
    key: secret,
    algorithm: 'HS256',
    noTimestamp: true,
  });
  const exp = Math.floor(now.getTime() / 1000) + ACCESS_TOKEN_LIFETIME_SECONDS;
  return {
    token: signClaims({sub: session.userId, sid: session.id, exp}),
    refreshToken: signClaims({sid: session.id, gen: session.generation}),
  };
}

function createClaimsReader<Claims>(
  secret: string,
  schema: z.ZodType<Claims>,
): (token: string) => Claims {
  // fast-jwt reads the system time, so expiry is checked separately against the injected clock.
  const verifyToken = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });
  return token => {
    try {
      return schema.parse(verifyToken(token));
    } catch {
      throw new ProblemError('unauthenticated');
    }
  };
}

/** The returned function gives the session id of an unexpired access token. */
export function createAccessTokenReader(
  secret: string,
): (token: string, now: Date) => string {
  const readClaims = createClaimsReader(secret, accessClaimsSchema);
  return (token, now) => {
    const {sid, exp} = readClaims(token);
    if (exp * 1000 <= now.getTime()) {
      throw new ProblemError('unauthenticated');
    }
    return sid;
  };
}

export function readRefreshToken(
  secret: string,
  refreshToken: string,
): {sessionId: string; generation: number} {
  const {sid, gen} = createClaimsReader(
    secret,
    refreshClaimsSchema,
  )(refreshToken);
  return {sessionId: sid, generation: gen};
}
