import { PHONE_REDIRECT } from '@/config/sign-in';
import { beginAttempt, credentialFrom } from './auth-request';
import type { Credential, Provider } from './types';

export async function authorize(provider: Provider): Promise<Credential | null> {
  const { request, attempt } = await beginAttempt(provider, PHONE_REDIRECT);
  return credentialFrom(await request.promptAsync(provider), attempt);
}

/** A phone gets its credential without leaving the app. */
export const takeReturnedCredential = (): Credential | null => null;
