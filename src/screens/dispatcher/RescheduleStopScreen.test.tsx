import { fireEvent, screen } from '@testing-library/react-native';

import type { Task } from '../../store/api';
import { createErrorResponse, renderScreen } from '../../testing';
import { createLostResponseRoute } from '../../testing/lostResponseRoute';
import {
  buildAttempt,
  buildFeedback,
  buildPage,
  buildStopDetail,
  buildStopWithTask,
  buildTaskSummary,
  mockOfficeClock,
  SAM,
} from '../../testing/officeFixtures';
import { RescheduleStopScreen } from './RescheduleStopScreen';

const RESCHEDULE_ROUTE = 'POST /office/stops/stop-1/reschedule';

function renderReschedule(taskFields: Partial<Task> = {}) {
  const stop = buildStopWithTask({ status: 'partial', expected_codes: ['PK-1', 'PK-2'] }, taskFields);
  const feedback = buildFeedback({ outcome: 'partial', undelivered_codes: ['PK-2'] });
  return renderScreen(RescheduleStopScreen, {
    role: 'dispatcher',
    params: { stopId: 'stop-1' },
    http: {
      'GET /office/stops/stop-1': buildStopDetail(stop, [buildAttempt({ feedback })]),
      'GET /tasks': buildPage(),
      [RESCHEDULE_ROUTE]: buildTaskSummary({ ref: 'R-2041-B' }),
    },
  });
}

async function pressReschedule(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Reschedule' }));
}

mockOfficeClock();

test('a partial stop lists only its undelivered packages', async () => {
  renderReschedule();

  expect(await screen.findByText('To deliver: PK-2')).toBeOnTheScreen();
});

test('the default is a new task for tomorrow with the same driver', async () => {
  const { http } = renderReschedule();

  await pressReschedule();

  await screen.findByText('Stop rescheduled in R-2041-B');
  expect(http.getRequests(RESCHEDULE_ROUTE)[0]?.body).toMatchObject({
    new_task: { ref: 'R-2041-B', delivery_date: '2027-01-13', driver_id: SAM.id },
  });
});

test('a deactivated driver is not the default', async () => {
  renderReschedule({ driver: { ...SAM, active: false } });

  await pressReschedule();

  expect(await screen.findByText('Choose a driver.')).toBeOnTheScreen();
});

test('a reference in use is reported, and the form keeps it', async () => {
  const { http } = renderReschedule();
  http.setRoutes({ [RESCHEDULE_ROUTE]: createErrorResponse(409, 'reference_exists') });
  fireEvent.changeText(await screen.findByLabelText('Reference'), 'R-7');

  await pressReschedule();

  expect(await screen.findByText('Another task on this date has this reference.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('R-7')).toBeOnTheScreen();
});

test('an edit after a lost response reports the task that was created', async () => {
  const { http } = renderReschedule();
  http.setRoutes({ [RESCHEDULE_ROUTE]: createLostResponseRoute(buildTaskSummary({ ref: 'R-2041-B' })) });
  await pressReschedule();
  await screen.findByText(/Can’t reach the server/);

  fireEvent.changeText(screen.getByLabelText('Reference'), 'R-7');
  await pressReschedule();

  expect(await screen.findByText(/^Stop rescheduled in R-2041-B\. The changes/)).toBeOnTheScreen();
});

test('a day with no open task leads back to a new one', async () => {
  renderReschedule();

  fireEvent.press(await screen.findByRole('radio', { name: 'Existing task' }));
  fireEvent.press(await screen.findByText('No other task is open on that day.'));

  expect(screen.getByRole('radio', { name: 'New task' })).toBeChecked();
});
