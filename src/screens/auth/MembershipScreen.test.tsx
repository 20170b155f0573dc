import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Me, Membership } from '../../store/api';
import { selectToken } from '../../store/slices/sessionSlice';
import { buildMe, renderScreen } from '../../testing';
import { MembershipScreen } from './MembershipScreen';

const UNINVITED: Me = { email: 'sam@example.com', member: null, company: null, memberships: [] };

const MEMBERSHIPS: Membership[] = [
  { id: 'member-1', role: 'driver', company_id: 'company-1', company_name: 'Riverton Couriers' },
  { id: 'member-2', role: 'admin', company_id: 'company-2', company_name: 'Harbor Freight' },
];

test('checking again says when there is still no invitation', async () => {
  renderScreen(MembershipScreen, { me: UNINVITED, http: { 'GET /me': UNINVITED } });

  fireEvent.press(screen.getByRole('button', { name: 'Check again' }));

  expect(await screen.findByText('No invitation yet.')).toBeOnTheScreen();
});

test('checking again lists a company that has since invited the address', async () => {
  renderScreen(MembershipScreen, { me: UNINVITED, http: { 'GET /me': { ...UNINVITED, memberships: MEMBERSHIPS } } });

  fireEvent.press(screen.getByRole('button', { name: 'Check again' }));

  expect(await screen.findByText('Riverton Couriers')).toBeOnTheScreen();
});

test('choosing a company starts a session for that membership', async () => {
  const { http, store } = renderScreen(MembershipScreen, {
    me: { ...UNINVITED, memberships: MEMBERSHIPS },
    http: { 'POST /auth/switch': { token: 'bound-token' }, 'GET /me': buildMe('admin') },
  });

  fireEvent.press(screen.getByText('Harbor Freight'));

  await waitFor(() => expect(selectToken(store.getState())).toBe('bound-token'));
  expect(http.getRequests('POST /auth/switch')[0]?.body).toEqual({ member_id: 'member-2' });
});
