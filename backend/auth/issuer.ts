import * as oidc from 'openid-client';
import { z } from 'zod';
import type { Config } from '../config';
import { ApiError } from '../errors';

/** Under the app's 8 s, so that it hears why. */
const TIMEOUT_SECONDS = 5;

/** openid-client's codes for an ID token that fails a check. */
const BAD_TOKEN_CODES = [
  'OAUTH_JWT_CLAIM_COMPARISON_FAILED',
  'OAUTH_JWT_TIMESTAMP_CHECK_FAILED',
  'OAUTH_KEY_SELECTION_FAILED',
  'OAUTH_INVALID_RESPONSE',
];

export const credentialSchema = z.strictObject({
  code: z.string().min(1).max(4096),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  redirectUri: z.string(),
  nonce: z.string().min(16).max(256),
});

const unreachable = (cause: unknown) => new ApiError(503, 'The sign-in provider did not answer.', { cause });

function refusalFor(cause: unknown): ApiError {
  const refused =
    (cause instanceof oidc.ResponseBodyError && cause.status < 500) ||
    (cause instanceof oidc.ClientError && BAD_TOKEN_CODES.includes(cause.code ?? ''));
  return refused ? new ApiError(401, 'The credential was refused.', { cause }) : unreachable(cause);
}

/** The one OpenID Connect issuer that the owner trusts. It is first contacted at the first sign-in. */
export function createIssuer({ OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, REDIRECT_URIS }: Config) {
  let discovered: oidc.Configuration | undefined;

  async function discover() {
    if (!OIDC_ISSUER || !OIDC_CLIENT_ID) throw new ApiError(503, 'Sign-in is not set up on this server.');
    const url = new URL(OIDC_ISSUER);
    // Without the first of these, the ID token's signature would go unchecked.
    const execute = [oidc.enableNonRepudiationChecks];
    if (url.protocol === 'http:') execute.push(oidc.allowInsecureRequests);
    const options = { execute, timeout: TIMEOUT_SECONDS };
    try {
      return (discovered ??= await oidc.discovery(
        url,
        OIDC_CLIENT_ID,
        OIDC_CLIENT_SECRET,
        undefined,
        options,
      ));
    } catch (cause) {
      throw unreachable(cause);
    }
  }

  return {
    async describe() {
      const { authorization_endpoint } = (await discover()).serverMetadata();
      return { authorizationEndpoint: authorization_endpoint, clientId: OIDC_CLIENT_ID };
    },

    async redeem({ code, codeVerifier, redirectUri, nonce }: z.infer<typeof credentialSchema>) {
      const client = await discover();
      if (!REDIRECT_URIS.includes(redirectUri)) throw new ApiError(400, 'That redirect is not allowed.');
      const callback = new URL(redirectUri);
      callback.search = new URLSearchParams({ code, iss: client.serverMetadata().issuer }).toString();
      const grant = await oidc
        .authorizationCodeGrant(client, callback, { pkceCodeVerifier: codeVerifier, expectedNonce: nonce })
        .catch((cause) => Promise.reject(refusalFor(cause)));
      // Expecting a nonce makes the ID token compulsory.
      const { iss, sub } = grant.claims()!;
      return { issuer: iss, subject: sub };
    },
  };
}
