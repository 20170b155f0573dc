import { useRef, useState } from 'react';

interface AsyncAction<Args extends unknown[]> {
  /** Does nothing while the action is running. Never rejects: a failure is stored in `error`. */
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
  error: unknown;
}

/** Tracks the progress and the failure of an action that takes several asynchronous steps. */
export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>): AsyncAction<Args> {
  const [state, setState] = useState<{ isRunning: boolean; error?: unknown }>({ isRunning: false });

  // A second press can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true });
    try {
      await action(...args);
      setState({ isRunning: false });
    } catch (error) {
      setState({ isRunning: false, error });
    }
    isRunningRef.current = false;
  }

  return { run: runAction, isRunning: state.isRunning, error: state.error };
}
