import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Me } from '../api';

export type SessionState = {
  /** `restoreFailed`: a token may be stored, but it is unreadable or its profile could not be loaded. */
  status: 'restoring' | 'restoreFailed' | 'signedOut' | 'signedIn';
  token: string | null;
  me: Me | null;
  /** True from a 401 that ended the session until the session next starts or ends. */
  wasRefused?: boolean;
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
    sessionRefused: (state) => {
      state.wasRefused = true;
    },
    tokenRenewed: (state, { payload }: PayloadAction<string>) => {
      state.token = payload;
    },
    profileLoaded: (state, { payload }: PayloadAction<Me>) => {
      state.me = payload;
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectWasSessionRefused: (state) => state.wasRefused === true,
    selectToken: (state) => state.token,
    selectMe: (state) => state.me,
    selectMember: (state) => state.me?.member ?? null,
    selectCompany: (state) => state.me?.company ?? null,
  },
});

export const { sessionStarted, sessionEnded, sessionRestoreFailed, sessionRefused, tokenRenewed, profileLoaded } =
  sessionSlice.actions;
export const { selectSessionStatus, selectWasSessionRefused, selectToken, selectMe, selectMember, selectCompany } =
  sessionSlice.selectors;
