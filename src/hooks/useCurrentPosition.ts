import { useEffect } from 'react';

import type { Coordinates } from '../domain/distance';
import { runWhileVisible } from '../services/appVisibility';
import { useAppSelector, useAppStore } from '../store/hooks';
import { locateDevice } from '../store/tracking/locateDevice';
import { selectPosition, selectRecentPosition } from '../store/tracking/positionSlice';

const CHECK_INTERVAL_MS = 30_000;

/**
 * The latest fix, or null. Before a task starts nothing is tracked, so the hook takes fixes itself, and sends none.
 * Call it once per screen: rows read `selectPosition`.
 */
export function useCurrentPosition(): Coordinates | null {
  const store = useAppStore();

  useEffect(() => {
    function locateIfOutdated(): void {
      if (!selectRecentPosition(store.getState(), Date.now())) void store.dispatch(locateDevice());
    }

    return runWhileVisible(() => {
      locateIfOutdated();
      const timer = setInterval(locateIfOutdated, CHECK_INTERVAL_MS);
      return () => clearInterval(timer);
    });
  }, [store]);

  return useAppSelector(selectPosition);
}
