import { useRef, useState } from 'react';

import { useToast } from '../shared';

interface PendingAction {
  run: () => Promise<void>;
  isPending: boolean;
}

/** Runs `action` once however often its button is pressed meanwhile, and shows its failure in a toast. */
export function usePendingAction(action: () => Promise<unknown>): PendingAction {
  const { showError } = useToast();
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the render that disables the button.
  const isRunning = useRef(false);

  async function run(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    await action().catch(showError);
    isRunning.current = false;
    setIsPending(false);
  }

  return { run, isPending };
}
