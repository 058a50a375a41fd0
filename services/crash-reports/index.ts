import { TurboModuleRegistry } from 'react-native';
import { scrub } from './scrub';
import type { ReportError } from './types';

type Sdk = typeof import('@react-native-firebase/crashlytics');

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, rejection: unknown): void;
  }): void;
}

/** Crashlytics is linked only into a build that has the owner's Firebase files, and is off in debug builds. */
function startCrashlytics(): ReportError | undefined {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it needs its native module to load
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics') as Sdk;
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) return;

  // Crashlytics has just installed a handler that sends raw messages, and it has no hook to filter them.
  const sendUncaught = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => sendUncaught(scrub('uncaught_error', error), isFatal));

  // Its own rejection hook watches a Promise polyfill that Hermes does not use.
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, rejection) => reportError('unhandled_rejection', rejection),
  });

  return (code, error) => recordError(crashlytics, scrub(code, error), code);
}

/** A failing reporter must never reach the user. */
function quietly<T>(work: () => T): T | undefined {
  try {
    return work();
  } catch {
    return undefined;
  }
}

// Started on import, so that errors during the first render are covered.
const send = quietly(startCrashlytics);

export const reportError: ReportError = (code, error) => {
  if (send) quietly(() => send(code, error));
  else if (__DEV__) console.warn(code, error);
};
