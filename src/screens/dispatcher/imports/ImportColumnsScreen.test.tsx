import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { buildImport, IMPORT_ID } from '../../../testing/importFixtures';
import { ImportColumnsScreen } from './ImportColumnsScreen';

function renderColumns(): ReturnType<typeof renderScreen> {
  return renderScreen(ImportColumnsScreen, {
    role: 'dispatcher',
    params: { importId: IMPORT_ID },
    http: { 'GET /imports/:id': buildImport(), 'PATCH /imports/:id': buildImport() },
  });
}

async function chooseField(header: string, fieldLabel: string): Promise<void> {
  fireEvent.press(await screen.findByText(header));
  fireEvent.press(await screen.findByRole('radio', { name: fieldLabel }));
}

test('a corrected mapping is saved for every column', async () => {
  const { http, isScreenOpen } = renderColumns();

  await chooseField('Gate', 'Customer');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(http.getRequests('PATCH /imports/:id')[0]?.body).toEqual({ column_fields: ['address', 'customer_name'] });
});

test('a mapping without an address cannot be saved', async () => {
  renderColumns();

  await chooseField('Street', 'Not used');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
