import type { ReportError } from './types';

/** Crashlytics has no browser version. */
export const reportError: ReportError = (code, error) => console.warn(code, error);
