/** Settles as `work` does, or rejects as soon as `signal` aborts. */
export function abortable<Result>(signal: AbortSignal, work: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancel = () =>
      reject(Object.assign(new Error('Recognition was cancelled'), { name: 'AbortError' }));
    if (signal.aborted) return cancel();
    signal.addEventListener('abort', cancel);
    work()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', cancel));
  });
}
