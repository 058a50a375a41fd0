import { StoreError, type Failure } from './types';

/** A store that never answers must not hold up the next attempt. */
export function withDeadline<T>(work: Promise<T>, ms: number, reason: Failure): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new StoreError(reason)), ms);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
