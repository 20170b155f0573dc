import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../shared';

interface PendingAction {
  run: () => Promise<void>;
  isPending: boolean;
}

/** Runs `action` once however often its button is pressed meanwhile, and shows its failure in a toast. */
export function usePendingAction(action: () => Promise<unknown>): PendingAction {
  const { showError } = useToast();
  const { run, isRunning } = useAsyncAction(() => action().catch(showError));
  return { run, isPending: isRunning };
}
