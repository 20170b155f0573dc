import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Me } from '../api';

export type SessionState = {
  /** `restoreFailed`: a token may be stored, but it is unreadable or its profile could not be loaded. */
  status: 'restoring' | 'restoreFailed' | 'signedOut' | 'signedIn';
  token: string | null;
  me: Me | null;
};

const initialState: SessionState = { status: 'restoring', token: null, me: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<{ token: string; me: Me }>): SessionState => ({
      status: 'signedIn',
      ...payload,
    }),
    sessionEnded: (): SessionState => ({ status: 'signedOut', token: null, me: null }),
    sessionRestoreFailed: (): SessionState => ({ status: 'restoreFailed', token: null, me: null }),
    tokenRenewed: (state, { payload }: PayloadAction<string>) => {
      state.token = payload;
    },
    profileLoaded: (state, { payload }: PayloadAction<Me>) => {
      state.me = payload;
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectToken: (state) => state.token,
    selectMe: (state) => state.me,
    selectMember: (state) => state.me?.member ?? null,
    selectCompany: (state) => state.me?.company ?? null,
  },
});

export const { sessionStarted, sessionEnded, sessionRestoreFailed, tokenRenewed, profileLoaded } = sessionSlice.actions;
export const { selectSessionStatus, selectToken, selectMe, selectMember, selectCompany } = sessionSlice.selectors;
