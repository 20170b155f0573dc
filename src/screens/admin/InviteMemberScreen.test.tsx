import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, renderScreen, type FakeRoutes } from '../../testing';
import { InviteMemberScreen } from './InviteMemberScreen';

function renderFilledForm(routes: FakeRoutes = {}): ReturnType<typeof renderScreen> {
  const rendered = renderScreen(InviteMemberScreen, { role: 'admin', http: { 'POST /members/invite': {}, ...routes } });
  fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'Lena Marsh');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'lena@example.com');
  return rendered;
}

function sendInvitation(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Send invitation' }));
}

test('an invitation carries the chosen role', async () => {
  const { http, isScreenOpen } = renderFilledForm();
  fireEvent.press(screen.getByRole('radio', { name: /^Dispatcher/ }));

  sendInvitation();

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(http.getRequests('POST /members/invite')[0]?.body).toEqual({
    display_name: 'Lena Marsh',
    email: 'lena@example.com',
    role: 'dispatcher',
    customer_id: null,
  });
});

test('an invitation with no name leaves the name to the server', async () => {
  const { http, isScreenOpen } = renderFilledForm();
  fireEvent.changeText(screen.getByLabelText('Name (optional)'), ' ');

  sendInvitation();

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(http.getRequests('POST /members/invite')[0]?.body).not.toHaveProperty('display_name');
});

test('the customer role needs a linked customer', async () => {
  const { http } = renderFilledForm();
  fireEvent.press(screen.getByRole('radio', { name: /^Customer/ }));

  sendInvitation();

  expect(await screen.findByText('Choose a customer.')).toBeOnTheScreen();
  expect(http.getRequests('POST /members/invite')).toEqual([]);
});

test('a duplicate address is reported once and keeps the form', async () => {
  renderFilledForm({ 'POST /members/invite': createErrorResponse(409, 'member_exists') });

  sendInvitation();

  expect(await screen.findByText(/already in your company/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Lena Marsh');
});
