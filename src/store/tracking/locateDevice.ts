import type { AppThunk } from '..';
import type { Coordinates } from '../../domain/distance';
import { positionReceived } from './positionSlice';

const FIX_TIMEOUT_MS = 5000;

/** Takes one fix and stores it. Resolves to null without permission, or without a fix within 5 s. */
export function locateDevice(): AppThunk<Promise<Coordinates | null>> {
  return async (dispatch, _getState, { adapters }) => {
    const fix = await adapters.location.getCurrentPosition(FIX_TIMEOUT_MS);
    if (!fix) return null;
    const position = { lat: fix.lat, lng: fix.lng };
    dispatch(positionReceived({ ...position, receivedAt: Date.now() }));
    return position;
  };
}
