import { AuthRequest, Prompt, type AuthSessionResult } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { RefusedError, type Credential, type Provider } from './types';

/** What must be kept while the user is at the provider. */
export interface Attempt extends Omit<Credential, 'code'> {
  state: string;
}

export async function beginAttempt(provider: Provider, redirectUri: string) {
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId: provider.clientId,
    redirectUri,
    scopes: ['openid'],
    // Otherwise the provider's cookie would sign the last person straight back in.
    prompt: Prompt.Login,
    extraParams: { nonce },
  });
  const url = await request.makeAuthUrlAsync(provider);
  const attempt: Attempt = { codeVerifier: request.codeVerifier!, redirectUri, nonce, state: request.state };
  return { request, url, attempt };
}

/** Null when the user turned back. */
export function credentialFrom(result: AuthSessionResult, attempt: Attempt): Credential | null {
  if (!('params' in result) || result.error?.code === 'access_denied') return null;
  if (result.type === 'error' || !result.params.code) throw new RefusedError();
  const { codeVerifier, redirectUri, nonce } = attempt;
  return { code: result.params.code, codeVerifier, redirectUri, nonce };
}
