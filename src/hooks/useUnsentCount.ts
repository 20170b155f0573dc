import { useAppSelector } from '../store/hooks';
import { selectUnsentCount } from '../store/outbox/selectors';

/** The number of the signed-in driver's actions that have not reached the server. */
export function useUnsentCount(): number {
  return useAppSelector(selectUnsentCount);
}
