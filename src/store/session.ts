import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppThunk } from '.';
import { toApiError } from './api/apiError';
import { baseApi } from './api/baseApi';
import { getAuthorizationHeaders } from './api/httpClient';
import type { Me } from './api/sessionTypes';
import { profileLoaded, selectToken, sessionEnded, sessionRestoreFailed, sessionStarted } from './slices/sessionSlice';

const PROFILE_STORAGE_KEY = 'session.profile';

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
    dispatch(sessionStarted({ token, me }));
    dispatch(baseApi.util.resetApiState());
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
      if (toApiError(error).status === 401) await dispatch(endSession());
      else dispatch(sessionRestoreFailed());
    }
  };
}

/** Reloads the member, company and memberships. Rejects with an ApiError. */
export function refreshSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const token = selectToken(getState());
    if (!token) return;
    const me = await dispatch(fetchProfile(token));
    if (selectToken(getState()) !== token) return;
    dispatch(profileLoaded(me));
    await AsyncStorage.setItem(PROFILE_STORAGE_KEY, JSON.stringify(me));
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

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    // Signing out must work offline, where the deleted token is left to expire instead of being revoked.
    const revocation = httpClient.post('/auth/signout').catch(() => undefined);
    await Promise.all([dispatch(endSession()), revocation]);
  };
}
