import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  initialState: { isOnline: true },
  reducers: {
    setOnline: (state, { payload }: PayloadAction<boolean>) => {
      state.isOnline = payload;
    },
  },
  selectors: {
    /** Whether the Dropslip server is reachable, which a phone can lack while it has a connection. */
    selectIsOnline: (state) => state.isOnline,
  },
});

export const { setOnline } = networkSlice.actions;
export const { selectIsOnline } = networkSlice.selectors;
