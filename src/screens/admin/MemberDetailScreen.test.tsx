import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Member, Role } from '../../store/api';
import { buildMe, createErrorResponse, renderScreen } from '../../testing';
import { MemberDetailScreen } from './MemberDetailScreen';

async function renderDriver(
  overrides: Partial<Member> = {},
  viewerRole: Role = 'admin',
): Promise<ReturnType<typeof renderScreen>> {
  const openTask = { id: 'task-1', ref: 'R-2041', delivery_date: '2027-01-12', status: 'accepted' };
  const rendered = renderScreen(MemberDetailScreen, {
    role: viewerRole,
    params: { memberId: 'member-driver' },
    http: {
      'GET /members/:id': buildMe('driver', overrides).member,
      'GET /members/:id/open-tasks': { items: [openTask], next_cursor: null },
      'POST /members/:id/:action': {},
    },
  });
  await screen.findByText('R-2041');
  return rendered;
}

function pressButton(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('a dispatcher cannot manage a member', async () => {
  await renderDriver({}, 'dispatcher');

  expect(screen.queryByRole('button', { name: /Change role|Deactivate/ })).toBeNull();
});

test('deactivating a driver first shows their open tasks and warns about unsent proof', async () => {
  const { http } = await renderDriver();

  pressButton('Deactivate');

  const sheet = within(await screen.findByLabelText('Deactivate Sam Okafor?'));
  expect(sheet.getByText(/Proof still on their phone syncs only if you reactivate them/)).toBeOnTheScreen();
  expect(await sheet.findByText('R-2041')).toBeOnTheScreen();
  expect(http.getRequests('POST /members/:id/deactivate')).toEqual([]);
});

test('a member who has not signed in can be invited again', async () => {
  const { http } = await renderDriver({ has_signed_in: false });

  pressButton('Send invitation again');

  await screen.findByText('Invitation sent to sam@example.com');
  expect(http.getRequests('POST /members/member-driver/resend')).toHaveLength(1);
});

test('a deactivated member can be reactivated', async () => {
  const { http } = await renderDriver({ active: false });

  pressButton('Reactivate');

  await waitFor(() => expect(http.getRequests('POST /members/member-driver/reactivate')).toHaveLength(1));
});

test('a refused role change is worded in the sheet', async () => {
  const { http } = await renderDriver();
  http.setRoutes({ 'PUT /members/:id/role': createErrorResponse(409, 'last_admin') });
  pressButton('Change role');

  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/A company needs one active admin/)).toBeOnTheScreen();
});
