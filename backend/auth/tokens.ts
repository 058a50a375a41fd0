import { createSecretKey } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';
const AUDIENCE = 'vegan-scanner';
const LIFETIME = '90 days';

export function createTokens(secret: string) {
  const key = createSecretKey(secret, 'utf8');
  return {
    issue: (userId: string) =>
      new SignJWT()
        .setProtectedHeader({ alg: ALGORITHM })
        .setSubject(userId)
        .setAudience(AUDIENCE)
        .setExpirationTime(LIFETIME)
        .sign(key),
    /** Undefined unless this backend signed the token and it is still in date. */
    userIdOf: (token: string) =>
      jwtVerify(token, key, { algorithms: [ALGORITHM], audience: AUDIENCE }).then(
        ({ payload }) => payload.sub,
        () => undefined,
      ),
  };
}
