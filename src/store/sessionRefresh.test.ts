import { waitFor } from '@testing-library/react-native';

import { buildMe, createTestStore, TEST_COMPANY } from '../testing';
import { api } from './api';
import { startSession } from './session';
import { startSessionRefresh } from './sessionRefresh';
import { selectCompany } from './slices/sessionSlice';

test('a change of the company’s settings reaches the session', async () => {
  const company = { ...TEST_COMPANY, time_zone: 'Europe/Paris' };
  const { store, http } = createTestStore({
    role: null,
    http: { 'GET /me': buildMe('admin'), 'PATCH /company': company },
  });
  const stopRefresh = startSessionRefresh(store);
  await store.dispatch(startSession('token'));

  http.setRoutes({ 'GET /me': { ...buildMe('admin'), company } });
  await store.dispatch(api.endpoints.updateCompany.initiate({ companyUpdate: { time_zone: company.time_zone } }));

  await waitFor(() => expect(selectCompany(store.getState())?.time_zone).toBe('Europe/Paris'));
  stopRefresh();
});
