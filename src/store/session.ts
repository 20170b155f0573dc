import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppThunk } from '.';
import { toApiError } from './api/apiError';
import { baseApi } from './api/baseApi';
import type { Me, Token } from './api/generated';
import { getAuthorizationHeaders } from './api/httpClient';
import {
  profileLoaded,
  selectToken,
  sessionEnded,
  sessionRefused,
  sessionRestoreFailed,
  sessionStarted,
  tokenRenewed,
} from './slices/sessionSlice';

const PROFILE_STORAGE_KEY = 'session.profile';
const TOKEN_TIME_STORAGE_KEY = 'session.tokenIssuedAt';
const TOKEN_RENEWAL_AGE_MS = 24 * 60 * 60 * 1000;

function fetchProfile(token: string): AppThunk<Promise<Me>> {
  return async (_dispatch, _getState, { httpClient }) => {
    try {
      return (await httpClient.get<Me>('/me', { headers: getAuthorizationHeaders(token) })).data;
    } catch (error) {
      throw toApiError(error);
    }
  };
}

/** Signs in with a new token, or switches to another membership's. Rejects with an ApiError, changing nothing. */
export function startSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    const me = await dispatch(fetchProfile(token));
    // In this order, a crash between the writes cannot pair a token with another member's profile.
    await AsyncStorage.removeItem(PROFILE_STORAGE_KEY);
    await adapters.tokenStorage.writeToken(token);
    await AsyncStorage.setItem(PROFILE_STORAGE_KEY, JSON.stringify(me));
    await AsyncStorage.setItem(TOKEN_TIME_STORAGE_KEY, String(Date.now()));
    // The reset comes first, or it would drop the subscriptions that the new session starts.
    dispatch(baseApi.util.resetApiState());
    dispatch(sessionStarted({ token, me }));
  };
}

/** Needs no network when the profile was stored by an earlier run. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    try {
      const token = await adapters.tokenStorage.readToken();
      if (!token) {
        dispatch(sessionEnded());
        return;
      }
      const storedProfile = await AsyncStorage.getItem(PROFILE_STORAGE_KEY);
      if (storedProfile) dispatch(sessionStarted({ token, me: JSON.parse(storedProfile) as Me }));
      else await dispatch(startSession(token));
    } catch (error) {
      if (toApiError(error).status === 401) await dispatch(endRefusedSession());
      else dispatch(sessionRestoreFailed());
    }
  };
}

export function saveProfile(me: Me): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(profileLoaded(me));
    await AsyncStorage.setItem(PROFILE_STORAGE_KEY, JSON.stringify(me));
  };
}

/** Reloads the member, company and memberships. Rejects with an ApiError. */
export function refreshSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    if (!token) return;
    const me = await dispatch(fetchProfile(token));
    if (selectToken(getState()) === token) await dispatch(saveProfile(me));
  };
}

/** Replaces a token that is over a day old, so that an app in use never reaches the token's expiry. */
export function renewTokenIfDue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters, httpClient }) => {
    const oldToken = selectToken(getState());
    const tokenAgeMs = Date.now() - Number(await AsyncStorage.getItem(TOKEN_TIME_STORAGE_KEY));
    if (!oldToken || tokenAgeMs < TOKEN_RENEWAL_AGE_MS) return;
    // After a failure the old token is still valid, and the next return to the foreground tries again.
    const response = await httpClient.post<Token>('/auth/renew').catch(() => null);
    if (!response || selectToken(getState()) !== oldToken) return;
    dispatch(tokenRenewed(response.data.token));
    await Promise.all([
      adapters.tokenStorage.writeToken(response.data.token),
      AsyncStorage.setItem(TOKEN_TIME_STORAGE_KEY, String(Date.now())),
    ]);
  };
}

/** Forgets the session on this phone. The outbox keeps its items. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    dispatch(sessionEnded());
    dispatch(baseApi.util.resetApiState());
    await Promise.all([adapters.tokenStorage.deleteToken(), AsyncStorage.removeItem(PROFILE_STORAGE_KEY)]);
  };
}

/** Ends the session after a 401, and records why for the sign-in screen. */
export function endRefusedSession(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const cleanup = dispatch(endSession());
    dispatch(sessionRefused());
    await cleanup;
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    // Signing out must work offline, where the deleted token is left to expire instead of being revoked.
    const revocation = httpClient.post('/auth/signout').catch(() => undefined);
    await Promise.all([dispatch(endSession()), revocation]);
  };
}
