import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { refreshSession, signOut } from '../../store/session';
import { createErrorResponse, renderScreen } from '../../testing';
import { SignInScreen } from './SignInScreen';

function submitEmail(email: string): void {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

test('a code is requested for the trimmed, lowercase address', async () => {
  const { http, navigations } = renderScreen(SignInScreen, { role: null, http: { 'POST /auth/code': null } });

  submitEmail(' Sam@Example.com ');

  await waitFor(() => expect(navigations).toEqual([{ name: 'SignInCode', params: { email: 'sam@example.com' } }]));
  expect(http.getRequests('POST /auth/code')[0]?.body).toEqual({ email: 'sam@example.com', language: 'en' });
});

test('an invalid address is refused without a request', async () => {
  const { http } = renderScreen(SignInScreen, { role: null });

  submitEmail('sam');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(http.requests).toEqual([]);
});

test('an SMTP failure is worded and keeps the address', async () => {
  renderScreen(SignInScreen, { role: null, http: { 'POST /auth/code': createErrorResponse(503, 'mail_unavailable') } });

  submitEmail('sam@example.com');

  expect(await screen.findByText(/The e-mail couldn’t be sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('sam@example.com');
});

test('a session that the server refused is explained', async () => {
  const { store } = renderScreen(SignInScreen, { http: { 'GET /me': createErrorResponse(401, 'unauthorized') } });

  await act(() => expect(store.dispatch(refreshSession())).rejects.toMatchObject({ status: 401 }));

  expect(screen.getByText('You were signed out')).toBeOnTheScreen();
});

test('a voluntary sign-out needs no explanation', async () => {
  const { store } = renderScreen(SignInScreen, { http: { 'POST /auth/signout': null } });

  await act(() => store.dispatch(signOut()));

  expect(screen.queryByText('You were signed out')).toBeNull();
});
