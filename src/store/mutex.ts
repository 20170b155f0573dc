export type Mutex = {
  /** Runs `operation` once the earlier ones have settled, and settles as it does. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
};

export function createMutex(): Mutex {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(operation) {
      const result = lastOperation.then(operation);
      lastOperation = result.catch(() => undefined);
      return result;
    },
  };
}
