import axios from 'axios';

import type { AppThunk } from '../../src/store';
import { startSession } from '../../src/store/session';
import { previewConfig } from './previewConfig';

/** Goes through the real sign-in flow, reading the e-mailed code from the development mailbox. */
export function signInAsDemoAccount(email: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    await httpClient.post('/auth/code', { email });
    const mail = await axios.get<{ code: string }>(`${previewConfig.mailboxUrl}/sign-in-code`, { params: { email } });
    const verification = await httpClient.post<{ token: string }>('/auth/verify', { email, code: mail.data.code });
    await dispatch(startSession(verification.data.token));
  };
}
