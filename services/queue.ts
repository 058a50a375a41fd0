/** Returns a function that runs tasks one after another, whether or not the earlier ones fail. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Returns `task` such that a call made while it runs joins that run, as the second tap of a double tap must. */
export function joinedWhileRunning<Args extends unknown[], T>(task: (...args: Args) => Promise<T>) {
  let running: Promise<T> | undefined;
  return (...args: Args): Promise<T> => (running ??= task(...args).finally(() => (running = undefined)));
}
