import { findBackendUrl } from './address';
import { createApi } from './api';
import type { Backend } from './types';

/** Null when none is configured. */
export async function findBackend(): Promise<Backend | null> {
  // Metro drops this branch from a release bundle, and the stand-in with it.
  if (__DEV__ && process.env.EXPO_PUBLIC_LOCAL_BACKEND) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would always be bundled
    const { createLocalBackend } = require('./local') as typeof import('./local');
    return createLocalBackend(process.env.EXPO_PUBLIC_LOCAL_BACKEND);
  }
  const url = await findBackendUrl().catch(() => undefined);
  return url ? createApi(url) : null;
}
