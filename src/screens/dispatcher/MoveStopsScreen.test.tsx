import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api, type Move, type Task } from '../../store/api';
import { createErrorResponse, NETWORK_FAILURE, renderScreen } from '../../testing';
import { buildEditableStop } from '../../testing/editorFixtures';
import { createLostResponseRoute } from '../../testing/lostResponseRoute';
import { buildOfficeTask, buildPage, buildTaskSummary, LENA, mockOfficeClock } from '../../testing/officeFixtures';
import { MoveStopsScreen } from './MoveStopsScreen';

const MOVE_ROUTE = 'POST /office/tasks/task-1/move';
const TARGET = buildTaskSummary({ id: 'task-2', ref: 'R-2042', driver: LENA });
const STOPS = [buildEditableStop(1, { status: 'delivered' }), buildEditableStop(2), buildEditableStop(3)];
const RELOAD_OPTIONS = { forceRefetch: true, subscribe: false };

function renderMove(taskFields: Partial<Task> = {}, stopId?: string) {
  return renderScreen(MoveStopsScreen, {
    role: 'dispatcher',
    params: { taskId: 'task-1', stopId },
    http: {
      'GET /tasks/task-1': buildOfficeTask({ stops: STOPS, ...taskFields }),
      'GET /tasks': buildPage(
        buildTaskSummary(),
        TARGET,
        buildTaskSummary({ id: 'task-3', ref: 'R-2043', status: 'draft' }),
      ),
      [MOVE_ROUTE]: TARGET,
    },
  });
}

async function chooseTarget(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Task, Choose' }));
  fireEvent.press(screen.getByText('R-2042 · Lena Marsh'));
}

mockOfficeClock();

test('the chosen unfinished stops move to the chosen task', async () => {
  const { http, isScreenOpen } = renderMove();
  await chooseTarget();

  fireEvent.press(screen.getByText('Recipient 2'));
  fireEvent.press(screen.getByRole('button', { name: 'Move 1 stop' }));

  await screen.findByText('1 stop moved to R-2042');
  expect(http.getRequests(MOVE_ROUTE)[0]?.body).toMatchObject({ target_task_id: 'task-2', stop_ids: ['stop-3'] });
  expect(isScreenOpen()).toBe(false);
});

test('a given stop is the only one selected', async () => {
  renderMove({}, 'stop-3');

  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/Recipient 3/);
});

test('neither the task itself nor a draft is offered as the target', async () => {
  renderMove();

  fireEvent.press(await screen.findByRole('button', { name: 'Task, Choose' }));

  expect(screen.getAllByRole('radio', { name: /R-20/ })).toHaveLength(1);
});

test('a missing target is reported at its field', async () => {
  renderMove();
  await screen.findByRole('button', { name: 'Task, Choose' });

  fireEvent.press(screen.getByRole('button', { name: 'Move 2 stops' }));

  expect(await screen.findByText('Choose a task.')).toBeOnTheScreen();
});

test('a retry after a lost response repeats the same request', async () => {
  const { http } = renderMove();
  http.setRoutes({ [MOVE_ROUTE]: NETWORK_FAILURE });
  await chooseTarget();
  fireEvent.press(screen.getByRole('button', { name: 'Move 2 stops' }));
  await screen.findByText(/Can’t reach the server/);

  http.setRoutes({ [MOVE_ROUTE]: TARGET });
  fireEvent.press(screen.getByRole('button', { name: 'Move 2 stops' }));

  await screen.findByText('2 stops moved to R-2042');
  const [firstBody, secondBody] = http.getRequests(MOVE_ROUTE).map(({ body }) => body as Move);
  expect(secondBody).toEqual(firstBody);
});

describe('after a move was saved and its response was lost', () => {
  async function renderLostMove() {
    const rendered = renderMove();
    rendered.http.setRoutes({ [MOVE_ROUTE]: createLostResponseRoute(TARGET) });
    await chooseTarget();
    fireEvent.press(screen.getByRole('button', { name: 'Move 2 stops' }));
    await screen.findByText(/Can’t reach the server/);
    return rendered;
  }

  function submitChangedMove(): void {
    fireEvent.press(screen.getByText('Recipient 2'));
    fireEvent.press(screen.getByRole('button', { name: 'Move 1 stop' }));
  }

  test('a changed move reports the one that was saved', async () => {
    await renderLostMove();

    submitChangedMove();

    expect(await screen.findByText(/^2 stops moved to R-2042\. The changes/)).toBeOnTheScreen();
  });

  test('the report leads to the task that received the stops', async () => {
    const { navigations } = await renderLostMove();
    submitChangedMove();

    fireEvent.press(await screen.findByRole('button', { name: 'Open that task' }));

    await waitFor(() => expect(navigations).toEqual([{ name: 'TaskMonitor', params: { taskId: 'task-2' } }]));
  });

  test('a retry succeeds although the reloaded task has no stop left', async () => {
    const { http, store } = await renderLostMove();
    http.setRoutes({ 'GET /tasks/task-1': buildOfficeTask({ status: 'completed', stops: STOPS.slice(0, 1) }) });
    await act(() => store.dispatch(api.endpoints.getTask.initiate({ taskId: 'task-1' }, RELOAD_OPTIONS)));

    fireEvent.press(screen.getByRole('button', { name: 'Move 2 stops' }));

    expect(await screen.findByText('2 stops moved to R-2042')).toBeOnTheScreen();
  });
});

test('after a refusal, a stop that the driver has finished leaves the list', async () => {
  const { http } = renderMove();
  await chooseTarget();
  http.setRoutes({
    [MOVE_ROUTE]: createErrorResponse(409, 'stop_not_editable'),
    'GET /tasks/task-1': buildOfficeTask({ stops: STOPS.slice(0, 2) }),
  });

  fireEvent.press(screen.getByRole('button', { name: 'Move 2 stops' }));

  expect(await screen.findByRole('button', { name: 'Move 1 stop' })).toBeOnTheScreen();
});

test('emptying a task that is not accepted offers Reassign instead', async () => {
  renderMove({ status: 'assigned', stops: [buildEditableStop(1)] });

  fireEvent.press(await screen.findByRole('button', { name: 'Reassign' }));

  expect(await screen.findByText('Reassign R-2041')).toBeOnTheScreen();
});

test('a task with no unfinished stop says so', async () => {
  renderMove({ status: 'completed', stops: STOPS.slice(0, 1) });

  expect(await screen.findByText('Nothing left to move')).toBeOnTheScreen();
});
