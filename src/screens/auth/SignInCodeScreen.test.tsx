import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectToken } from '../../store/slices/sessionSlice';
import { buildMe, createErrorResponse, NETWORK_FAILURE, renderScreen, type FakeRoutes } from '../../testing';
import { SignInCodeScreen } from './SignInCodeScreen';

function renderCodeScreen(routes: FakeRoutes = {}): ReturnType<typeof renderScreen> {
  return renderScreen(SignInCodeScreen, {
    role: null,
    params: { email: 'sam@example.com' },
    http: {
      'POST /auth/code': null,
      'POST /auth/verify': { token: 'new-token' },
      'GET /me': buildMe('driver'),
      ...routes,
    },
  });
}

function enterCode(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
}

afterEach(() => jest.useRealTimers());

test('the sixth digit signs in', async () => {
  const { store } = renderCodeScreen();

  enterCode('407123');

  await waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));
});

test.each(['407 123', '٤٠٧١٢٣'])('the entry "%s" is sent as six Latin digits', async (text) => {
  const { http, store } = renderCodeScreen();

  enterCode(text);

  await waitFor(() => expect(selectToken(store.getState())).not.toBeNull());
  expect(http.getRequests('POST /auth/verify')[0]?.body).toMatchObject({ code: '407123' });
});

test('a short code cannot be submitted', () => {
  renderCodeScreen();

  enterCode('407');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('a wrong code is worded', async () => {
  renderCodeScreen({ 'POST /auth/verify': createErrorResponse(422, 'invalid_sign_in_code') });

  enterCode('000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
});

test('a retry after a failed profile request does not redeem the code again', async () => {
  const { http, store } = renderCodeScreen({ 'GET /me': NETWORK_FAILURE });
  enterCode('407123');
  await screen.findByText(/Can’t reach the server/);
  http.setRoutes({ 'GET /me': buildMe('driver') });

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await waitFor(() => expect(selectToken(store.getState())).toBe('new-token'));
  expect(http.getRequests('POST /auth/verify')).toHaveLength(1);
});

test('resending is disabled during the countdown', () => {
  jest.useFakeTimers();
  renderCodeScreen();

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByRole('button', { name: 'Send again in 0:42' })).toBeDisabled();
});

test('a new code can be requested after the countdown', async () => {
  jest.useFakeTimers();
  const { http } = renderCodeScreen();
  act(() => jest.advanceTimersByTime(45_000));

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  await screen.findByText('A new code is on its way.');
  expect(http.getRequests('POST /auth/code')).toHaveLength(1);
});
