import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createFakeAdapters, renderScreen, type FakeRoutes } from '../../../testing';
import { buildImport, buildPage, IMPORT_ID } from '../../../testing/importFixtures';
import { ImportScreen } from './ImportScreen';

const FILE = { uri: 'file:///cache/monday.csv', name: 'Mon day.csv', mimeType: 'text/csv', sizeBytes: 900 };

async function chooseFile(file: typeof FILE, http: FakeRoutes = {}): Promise<ReturnType<typeof renderScreen>> {
  const adapters = createFakeAdapters();
  jest.mocked(adapters.files.pickDocument).mockResolvedValue(file);
  const rendered = renderScreen(ImportScreen, {
    role: 'dispatcher',
    adapters,
    http: { 'GET /imports': buildPage(), 'POST /imports': buildImport(), ...http },
  });
  await screen.findByText('Upload');
  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
  return rendered;
}

test('an uploaded file opens its review', async () => {
  const { navigations, http } = await chooseFile(FILE);

  await waitFor(() => expect(navigations).toEqual([{ name: 'ImportReview', params: { importId: IMPORT_ID } }]));
  expect(http.getRequests('POST /imports')[0]?.params).toMatchObject({ file_name: 'Mon day.csv' });
});

test('an oversized file is refused without being sent', async () => {
  const { http } = await chooseFile({ ...FILE, sizeBytes: 11 * 1024 * 1024 });

  expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
  expect(http.getRequests('POST /imports')).toEqual([]);
});

test('a refusal names the row at which reading stopped', async () => {
  const fieldErrors = [{ field: 'file.31', message: 'unexpected end of data' }];

  await chooseFile(FILE, {
    'POST /imports': createErrorResponse(422, 'import_malformed_csv', { field_errors: fieldErrors }),
  });

  expect(await screen.findByText(/^Row 31: A quotation mark/)).toBeOnTheScreen();
});
