// The page is cross-origin isolated for the recogniser, which cuts it off from pop-ups. So the whole page
// goes to the provider, and the credential is collected at the launch that follows.
import { AuthRequest } from 'expo-auth-session';
import { beginAttempt, credentialFrom, type Attempt } from './auth-request';
import type { Credential, Provider } from './types';

const KEY = 'sign-in';
/** Read before the router replaces it. */
const launchUrl = location.href;

export async function authorize(provider: Provider): Promise<Credential | null> {
  const { url, attempt } = await beginAttempt(provider, `${location.origin}/sign-in`);
  sessionStorage.setItem(KEY, JSON.stringify({ ...attempt, clientId: provider.clientId }));
  location.assign(url);
  return null;
}

export function takeReturnedCredential(): Credential | null {
  const attempt: (Attempt & { clientId: string }) | null = JSON.parse(sessionStorage.getItem(KEY) ?? 'null');
  if (!attempt || !launchUrl.startsWith(attempt.redirectUri)) return null;
  sessionStorage.removeItem(KEY);
  return credentialFrom(new AuthRequest(attempt).parseReturnUrl(launchUrl), attempt);
}
