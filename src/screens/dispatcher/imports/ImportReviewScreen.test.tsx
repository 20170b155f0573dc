import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ImportDetail } from '../../../store/api';
import { NETWORK_FAILURE, renderScreen, type FakeRoutes } from '../../../testing';
import {
  buildImport,
  buildImportTask,
  buildPage,
  IMPORT_ID,
  INVALID_PHONE_STOP,
} from '../../../testing/importFixtures';
import { ImportReviewScreen } from './ImportReviewScreen';

const COMMIT_ROUTE = 'POST /imports/:id/commit';
const IMPORT_WITH_ERROR = buildImport({ counts: { to_fix_count: 1, invalid_count: 1 } });
const ERROR_ROUTES = { 'GET /imports/:id/stops': buildPage(INVALID_PHONE_STOP) };

function renderReview(detail: ImportDetail, http: FakeRoutes = {}): ReturnType<typeof renderScreen> {
  return renderScreen(ImportReviewScreen, {
    role: 'dispatcher',
    params: { importId: IMPORT_ID },
    http: {
      'GET /imports/:id': detail,
      'GET /imports/:id/stops': buildPage(),
      'GET /imports/:id/tasks': buildPage(buildImportTask()),
      [COMMIT_ROUTE]: detail,
      ...http,
    },
  });
}

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not returned, because it can wait for a dialog.
  await act(async () => void fireEvent.press(button));
}

test('an error shows its row, column and value', async () => {
  renderReview(IMPORT_WITH_ERROR, ERROR_ROUTES);

  expect(await screen.findByText('Row 14 · Oak Hardware')).toBeOnTheScreen();
  expect(screen.getByText('Phone: “555 01” is not a phone number')).toBeOnTheScreen();
});

test('a row to fix disables publishing and says so', async () => {
  renderReview(IMPORT_WITH_ERROR, ERROR_ROUTES);

  expect(await screen.findByText('Fix or skip row 14 to publish')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish 1 task' })).toBeDisabled();
});

test('drafts leave out rows with errors only after a question', async () => {
  const { http } = renderReview(IMPORT_WITH_ERROR, ERROR_ROUTES);

  await pressButton('Save as drafts');
  await screen.findByText('Leave out 1 row with errors?');
  expect(http.getRequests(COMMIT_ROUTE)).toEqual([]);
  await pressButton('Save the rest');

  await waitFor(() => expect(http.getRequests(COMMIT_ROUTE)[0]?.body).toEqual({ publish: false, skip_invalid: true }));
});

test('publishing shows what was created', async () => {
  const { http } = renderReview(buildImport());
  await screen.findByText('N-7');
  http.setRoutes({
    'GET /imports/:id': buildImport({ status: 'published', created_task_count: 1, created_stop_count: 3 }),
  });

  await pressButton('Publish 1 task');

  expect(await screen.findByText('1 task published')).toBeOnTheScreen();
});

test('a failed publish keeps the review and shows the failure', async () => {
  renderReview(buildImport(), { [COMMIT_ROUTE]: NETWORK_FAILURE });

  await pressButton('Publish 1 task');

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByText('3 stops in 1 task')).toBeOnTheScreen();
});

test('a file that already created tasks asks before it does so again', async () => {
  const earlierUpload = buildImport({ status: 'published', created_task_count: 2 });
  const { http } = renderReview(buildImport({ earlier_upload: earlierUpload }));

  await pressButton('Publish 1 task');

  expect(await screen.findByText('Import this file again?')).toBeOnTheScreen();
  expect(http.getRequests(COMMIT_ROUTE)).toEqual([]);
});

test('an ambiguous date offers both readings and preselects neither', async () => {
  renderReview(buildImport({ questions: ['date_order'], ambiguous_date: '03/04/2027' }));

  expect(await screen.findByRole('radio', { name: /April/ })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: /March/ })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('the answers to all questions go in one request', async () => {
  const detail = buildImport({ questions: ['date_order', 'receipt_modes'], ambiguous_date: '03/04/2027' });
  const { http } = renderReview(detail, { 'PATCH /imports/:id': detail });

  fireEvent.press(await screen.findByRole('radio', { name: /April/ }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Code' }));
  await pressButton('Continue');

  await waitFor(() =>
    expect(http.getRequests('PATCH /imports/:id').map(({ body }) => body)).toEqual([
      { date_order: 'day_first', default_receipt_modes: ['code'] },
    ]),
  );
});

test('a file with no dates takes tomorrow in one press', async () => {
  renderReview(buildImport({ questions: ['default_date'] }));

  fireEvent.press(await screen.findByRole('radio', { name: 'Tomorrow' }));

  expect(screen.getByRole('button', { name: /^Delivery date, Tomorrow/ })).toBeOnTheScreen();
});

test('a large file shows its progress', async () => {
  renderReview(buildImport({ status: 'checking', counts: { checked_count: 2500, total_count: 10_000 } }));

  expect(await screen.findByText('2,500 of 10,000')).toBeOnTheScreen();
});

test('a file that the job refused says why', async () => {
  renderReview(buildImport({ status: 'failed', error_code: 'import_too_many_rows' }));

  expect(await screen.findByText(/more than 20,000 rows/)).toBeOnTheScreen();
});
