import { useState } from 'react';

interface AsyncAction<Args extends unknown[]> {
  /** Never rejects: a failure is stored in `error`. */
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
  error: unknown;
}

/** Tracks the progress and the failure of an action that takes several asynchronous steps. */
export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => Promise<void>): AsyncAction<Args> {
  const [state, setState] = useState<{ isRunning: boolean; error?: unknown }>({ isRunning: false });

  async function run(...args: Args): Promise<void> {
    setState({ isRunning: true });
    try {
      await action(...args);
      setState({ isRunning: false });
    } catch (error) {
      setState({ isRunning: false, error });
    }
  }

  return { run, isRunning: state.isRunning, error: state.error };
}
