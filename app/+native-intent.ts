import { PHONE_REDIRECT } from '@/config/sign-in';

/** Android delivers the provider's answer as a link. It is for the sign-in in progress, not for the router. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(PHONE_REDIRECT) ? null : path;
}
