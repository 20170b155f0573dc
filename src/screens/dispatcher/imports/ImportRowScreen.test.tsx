import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ImportStop } from '../../../store/api';
import { NETWORK_FAILURE, renderScreen } from '../../../testing';
import {
  buildImportStop,
  buildImportTask,
  buildPage,
  IMPORT_ID,
  INVALID_PHONE_STOP,
} from '../../../testing/importFixtures';
import { ImportRowScreen } from './ImportRowScreen';

const CHANGE_ROUTE = 'PATCH /imports/:id/stops/:row';
const STREET_MATCH_STOP = buildImportStop({ state: 'to_check', pin_status: 'unconfirmed', precision: 'street' });

async function renderRow(
  stop: ImportStop,
  saved: object = buildImportStop(),
): Promise<ReturnType<typeof renderScreen>> {
  const rendered = renderScreen(ImportRowScreen, {
    role: 'dispatcher',
    params: { importId: IMPORT_ID, rowNumber: stop.row_number },
    http: {
      'GET /imports/:id/stops/:row': stop,
      'GET /imports/:id/tasks': buildPage(buildImportTask()),
      [CHANGE_ROUTE]: saved,
    },
  });
  await screen.findByText('N-7');
  return rendered;
}

async function submit(rendered: ReturnType<typeof renderScreen>, buttonName: string): Promise<unknown> {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await waitFor(() => expect(rendered.isScreenOpen()).toBe(false));
  return rendered.http.getRequests(CHANGE_ROUTE)[0]?.body;
}

function typePhone(text: string): void {
  fireEvent.changeText(screen.getByLabelText(/^Contact phone/), text);
}

test('a fix sends only the changed value', async () => {
  const rendered = await renderRow(INVALID_PHONE_STOP);

  typePhone('860 555 0111');

  expect(await submit(rendered, 'Save')).toEqual({ values: { contact_phone: '860 555 0111' } });
});

test('a fix that is still wrong keeps the row open with its error', async () => {
  const { isScreenOpen } = await renderRow(INVALID_PHONE_STOP, INVALID_PHONE_STOP);
  typePhone('555 01 ');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('“555 01” is not a phone number')).toBeOnTheScreen();
  expect(isScreenOpen()).toBe(true);
});

test('a failed save keeps what was typed', async () => {
  await renderRow(INVALID_PHONE_STOP, NETWORK_FAILURE);
  typePhone('860 555 0111');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(/Can’t reach the server/);
  expect(screen.getByLabelText(/^Contact phone/)).toHaveDisplayValue('860 555 0111');
});

test('a street match that is confirmed unmoved stays approximate', async () => {
  const rendered = await renderRow(STREET_MATCH_STOP);

  expect(await submit(rendered, 'Confirm pin')).toMatchObject({ pin: { lat: 41.5, is_approximate: true } });
});

test('a dragged pin is exact', async () => {
  const rendered = await renderRow(STREET_MATCH_STOP);

  fireEvent(screen.getByTestId('map-pin'), 'move', { lat: 41.6, lng: -72.6 });

  expect(await submit(rendered, 'Save')).toMatchObject({ pin: { lat: 41.6, lng: -72.6, is_approximate: false } });
});

test('a row can be skipped', async () => {
  const rendered = await renderRow(INVALID_PHONE_STOP, buildImportStop({ state: 'skipped' }));

  expect(await submit(rendered, 'Skip row')).toEqual({ is_skipped: true });
});
