import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinates } from '../../domain/distance';
import { sessionEnded } from '../slices/sessionSlice';

/** An older fix no longer says where an action took place. */
const MAX_RECENT_AGE_MS = 120_000;

type PositionState = { position: Coordinates | null; receivedAt: number };

const initialState: PositionState = { position: null, receivedAt: 0 };

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    positionReceived: (state, { payload }: PayloadAction<Coordinates & { receivedAt: number }>) => {
      const { lat, lng, receivedAt } = payload;
      if (state.position?.lat !== lat || state.position.lng !== lng) state.position = { lat, lng };
      state.receivedAt = receivedAt;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectPosition: (state) => state.position,
    selectRecentPosition: (state, nowMs: number) =>
      Math.abs(nowMs - state.receivedAt) <= MAX_RECENT_AGE_MS ? state.position : null,
  },
});

export const { positionReceived } = positionSlice.actions;
export const { selectPosition, selectRecentPosition } = positionSlice.selectors;
