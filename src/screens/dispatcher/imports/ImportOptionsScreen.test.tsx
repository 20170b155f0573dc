import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../testing';
import { buildImport, IMPORT_ID } from '../../../testing/importFixtures';
import { ImportOptionsScreen } from './ImportOptionsScreen';

async function renderChangedOptions(): Promise<ReturnType<typeof renderScreen>> {
  const detail = buildImport({ grouping: 'none', groupings: ['driver', 'none'] });
  const rendered = renderScreen(ImportOptionsScreen, {
    role: 'dispatcher',
    params: { importId: IMPORT_ID },
    http: { 'GET /imports/:id': detail, 'PATCH /imports/:id': detail },
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'One task per driver' }));
  return rendered;
}

test('a saved change closes the screen', async () => {
  const { http, isScreenOpen } = await renderChangedOptions();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(http.getRequests('PATCH /imports/:id')[0]?.body).toMatchObject({ grouping: 'driver' });
});

test('leaving with an unsaved change asks first', async () => {
  await renderChangedOptions();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
