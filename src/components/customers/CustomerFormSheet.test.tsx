import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, NETWORK_FAILURE, renderScreen } from '../../testing';
import { CustomerFormSheet } from './CustomerFormSheet';

function submitForm(textByLabel: Record<string, string>, response: object = { id: 'customer-1' }) {
  const form = <CustomerFormSheet initialName="Corner Pharmacy" onSaved={jest.fn()} onClose={jest.fn()} />;
  const { http } = renderScreen(form, { http: { 'POST /customers': response } });
  for (const [label, text] of Object.entries(textByLabel)) fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save customer' }));
  return http;
}

test('the phone is sent in E.164 and empty fields as null', async () => {
  const http = submitForm({ Phone: '202 555 0142' });

  await waitFor(() =>
    expect(http.requests[0]?.body).toEqual({
      id: expect.any(String),
      name: 'Corner Pharmacy',
      phone: '+12025550142',
      email: null,
      account_number: null,
    }),
  );
});

test('an invalid e-mail address blocks saving', async () => {
  const http = submitForm({ 'Contact e-mail': 'reception' });

  expect(await screen.findByText('That isn’t an e-mail address.')).toBeOnTheScreen();
  expect(http.requests).toEqual([]);
});

test('a taken account number is reported', async () => {
  submitForm({ 'Account number': 'A-1' }, createErrorResponse(422, 'account_number_exists'));

  expect(await screen.findByText('Another customer has this account number.')).toBeOnTheScreen();
});

test('a failed save keeps what was typed', async () => {
  submitForm({ 'Account number': 'A-1' }, NETWORK_FAILURE);

  await screen.findByText(/Can’t reach the server/);

  expect(screen.getByLabelText('Account number')).toHaveDisplayValue('A-1');
});

test('a retry carries the id of the first try', async () => {
  const http = submitForm({}, NETWORK_FAILURE);
  await screen.findByText(/Can’t reach the server/);

  fireEvent.press(screen.getByRole('button', { name: 'Save customer' }));

  await waitFor(() => expect(http.requests).toHaveLength(2));
  expect(http.requests[1]?.body).toEqual(http.requests[0]?.body);
});
