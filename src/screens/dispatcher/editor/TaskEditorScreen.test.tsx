import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Task, TaskEdit } from '../../../store/api';
import {
  createErrorResponse,
  NETWORK_FAILURE,
  renderScreen,
  type FakeRequest,
  type FakeRoutes,
} from '../../../testing';
import { buildEditableStop as buildStop, buildEditableTask as buildTask } from '../../../testing/editorFixtures';
import { TaskEditorScreen } from './TaskEditorScreen';

const SAVE_ROUTE = 'PUT /tasks/:id';

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function openEditor(task: Task, routes: FakeRoutes = {}, params: object = { taskId: task.id }) {
  const http = { 'GET /tasks/:id': task, [SAVE_ROUTE]: task, 'POST /tasks': task, ...routes };
  const rendered = renderScreen(TaskEditorScreen, { params, http });
  await screen.findByLabelText('Reference');

  /** Presses a save button, and returns the body of the request that it sends. */
  async function saveTask(buttonName: string, route = SAVE_ROUTE): Promise<TaskEdit> {
    const requestIndex = rendered.http.getRequests(route).length;
    pressButton(buttonName);
    await waitFor(() => expect(rendered.http.getRequests(route).length).toBeGreaterThan(requestIndex));
    await waitFor(() => expect(screen.queryByRole('button', { busy: true })).toBeNull());
    return rendered.http.getRequests(route)[requestIndex]?.body as TaskEdit;
  }

  return { ...rendered, saveTask };
}

async function editFirstStop(fillFields: () => void): Promise<void> {
  pressButton(/^Stop 1,/);
  await screen.findByLabelText('Contact phone');
  fillFields();
  pressButton('Save stop');
}

async function saveFirstStop(fillFields: () => void): Promise<void> {
  await editFirstStop(fillFields);
  await waitFor(() => expect(screen.queryByLabelText('Contact phone')).toBeNull());
}

describe('a new task', () => {
  const openNewTask = (routes?: FakeRoutes) =>
    openEditor(buildTask({ status: 'draft' }), routes, { date: '2030-05-01' });

  test('needs only a reference to be saved as a draft', async () => {
    const { saveTask } = await openNewTask();
    fillField('Reference', ' R-7 ');

    const body = await saveTask('Save draft', 'POST /tasks');

    expect(body).toMatchObject({ ref: 'R-7', delivery_date: '2030-05-01', stops: [], publish: false });
  });

  test('keeps each stop that Next stop leaves', async () => {
    const { saveTask } = await openNewTask();
    fillField('Reference', 'R-7');
    pressButton('Add stop');
    fillField('Address', '1 Alder Street');

    pressButton('Next stop');
    await screen.findByRole('heading', { name: 'Stop 2' });
    fillField('Address', '2 Alder Street');
    pressButton('Save stop');
    await waitFor(() => expect(screen.queryByLabelText('Address')).toBeNull());

    const body = await saveTask('Save draft', 'POST /tasks');
    expect(body.stops?.map(({ address }) => address)).toEqual(['1 Alder Street', '2 Alder Street']);
  });

  test('says in the stop form that a typed address has no pin', async () => {
    await openNewTask();
    pressButton('Add stop');

    fillField('Address', '1 Alder Street');

    expect(await screen.findByText('Needs a confirmed pin')).toBeOnTheScreen();
  });

  test.each([
    ['admin', 1],
    ['dispatcher', 0],
  ] as const)('offers the role %s %d ways to invite a missing driver', async (role, expectedCount) => {
    renderScreen(TaskEditorScreen, { role, http: { 'GET /members': { items: [], next_cursor: null } } });

    pressButton(/^Driver/);

    await screen.findByText(/no active driver/);
    expect(screen.queryAllByRole('button', { name: 'Invite a driver' })).toHaveLength(expectedCount);
  });

  test('is not sent without a reference', async () => {
    const { http } = await openNewTask();

    pressButton('Save draft');

    expect(await screen.findByText('Enter a reference.')).toBeOnTheScreen();
    expect(http.getRequests('POST /tasks')).toEqual([]);
  });

  test('is sent again unchanged, client id included, after a failed save', async () => {
    const { saveTask } = await openNewTask({ 'POST /tasks': NETWORK_FAILURE });
    fillField('Reference', 'R-7');
    const firstBody = await saveTask('Save draft', 'POST /tasks');
    await screen.findByText(/Can’t reach the server/);

    expect(await saveTask('Save draft', 'POST /tasks')).toEqual(firstBody);
  });

  test('says so when its reference is taken', async () => {
    const { saveTask } = await openNewTask({ 'POST /tasks': createErrorResponse(422, 'reference_exists') });
    fillField('Reference', 'R-7');

    await saveTask('Save draft', 'POST /tasks');

    expect(await screen.findByText('Another task on this date has this reference.')).toBeOnTheScreen();
  });

  test('asks before its input is discarded', async () => {
    const { goBack } = await openNewTask();
    fillField('Reference', 'R-7');

    await act(async () => goBack());

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a new task that is edited after its response was lost', () => {
  /** The server creates the task from the first body, and refuses its client id with any other. */
  async function publishAndLoseResponse() {
    const createdTask = buildTask({ id: 'task-2', status: 'assigned', stops: [buildStop(1, { id: 'created-stop' })] });
    let firstBody: string | undefined;
    function createTask({ body }: FakeRequest): unknown {
      if (firstBody === JSON.stringify(body)) return createdTask;
      if (firstBody) return createErrorResponse(409, 'client_id_reused');
      firstBody = JSON.stringify(body);
      return NETWORK_FAILURE;
    }
    const original = buildTask({ stops: [buildStop(1)] });
    const editor = await openEditor(original, { 'POST /tasks': createTask }, { duplicateTaskId: original.id });
    await editor.saveTask('Publish', 'POST /tasks');
    return editor;
  }

  test('is saved as an edit of the task that was created', async () => {
    const { http, saveTask } = await publishAndLoseResponse();
    fillField('Reference', 'R-9');

    await saveTask('Publish');

    expect(http.getRequests(SAVE_ROUTE)).toMatchObject([{ path: '/tasks/task-2', body: { ref: 'R-9', version: 1 } }]);
  });

  test('edits its published stop instead of replacing it', async () => {
    const { saveTask } = await publishAndLoseResponse();
    await saveFirstStop(() => fillField('Contact phone', '(202) 555-0199'));

    expect((await saveTask('Publish')).stops).toMatchObject([{ id: 'created-stop', contact_phone: '+12025550199' }]);
  });
});

describe('a draft', () => {
  test.each([
    ['no stop', { stops: [] }, 'Add a stop to publish'],
    ['no driver', { driver: null }, 'Choose an active driver to publish'],
    [
      'a stop with no pin',
      { stops: [buildStop(1), buildStop(2, { lat: null, lng: null })] },
      'Finish stop 2 to publish',
    ],
  ])('with %s cannot be published, and says why', async (_case, overrides, reason) => {
    await openEditor(buildTask({ status: 'draft', ...overrides }));

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  test('is saved in its new order', async () => {
    const { saveTask } = await openEditor(buildTask({ status: 'draft' }));
    pressButton('Options for stop 3');
    pressButton('Move to position');
    fillField('Position', '1');
    pressButton('Move');

    const { stops } = await saveTask('Save draft');

    expect(stops.map(({ id }) => id)).toEqual(['stop-3', 'stop-1', 'stop-2']);
  });

  test('of 500 stops mounts only the rows in view', async () => {
    await openEditor(
      buildTask({ status: 'draft', stops: Array.from({ length: 500 }, (_, index) => buildStop(index + 1)) }),
    );

    expect(screen.getAllByText(/Alder Street$/).length).toBeLessThan(40);
  });
});

describe('a stop', () => {
  test('with an invalid phone is not saved', async () => {
    await openEditor(buildTask());

    await editFirstStop(() => fillField('Contact phone', '555 01'));

    expect(await screen.findByText('That number is too short.')).toBeOnTheScreen();
  });

  test('has its phone sent in E.164', async () => {
    const { saveTask } = await openEditor(buildTask());

    await saveFirstStop(() => fillField('Contact phone', '(202) 555-0142'));

    expect((await saveTask('Save changes')).stops[0]?.contact_phone).toBe('+12025550142');
  });

  test('keeps pasted codes and a code that was typed but not added', async () => {
    const { saveTask } = await openEditor(buildTask());

    await saveFirstStop(() => {
      fillField('Package code', 'PK-1\nPK-2');
      fillField('Package code', 'PK-3');
    });

    expect((await saveTask('Save changes')).stops[0]?.expected_codes).toEqual(['PK-1', 'PK-2', 'PK-3']);
  });

  test('with a window that ends before it starts is not saved', async () => {
    await openEditor(buildTask({ stops: [buildStop(1, { window_start: '10:00' })] }));

    await editFirstStop(() => {
      pressButton(/^Latest/);
      fireEvent(screen.getByTestId('date-time-picker'), 'confirm', '09:00');
    });

    expect(await screen.findByText('Choose a time after the earliest.')).toBeOnTheScreen();
  });
});

describe('a published task', () => {
  test('cannot open a stop that has started', async () => {
    await openEditor(buildTask({ status: 'in_progress', stops: [buildStop(1, { status: 'arrived' })] }));

    expect(screen.getByRole('button', { name: /^Stop 1,/ })).toBeDisabled();
  });

  test('does not send its withdrawn and moved stops', async () => {
    const withdrawnStop = buildStop(1, { withdrawn_at: '2027-01-12T10:00:00Z' });
    const movedStop = buildStop(2, { status: 'failed', close_reason: 'moved' });
    const { saveTask } = await openEditor(buildTask({ stops: [withdrawnStop, movedStop, buildStop(3)] }));

    expect((await saveTask('Save changes')).stops.map(({ id }) => id)).toEqual(['stop-3']);
  });

  test('keeps its edits through a 409, and merges them onto the newer version', async () => {
    const { http, saveTask } = await openEditor(buildTask(), {
      [SAVE_ROUTE]: createErrorResponse(409, 'stale_version'),
    });
    fillField('Reference', 'R-9');
    http.setRoutes({
      'GET /tasks/:id': buildTask({ version: 2, stops: [1, 2, 3, 4].map((number) => buildStop(number)) }),
    });
    await saveTask('Save changes');

    fireEvent.press(await screen.findByText('Merge changes'));
    await screen.findByText('4 Alder Street');

    expect(await saveTask('Save changes')).toMatchObject({ ref: 'R-9', version: 2, stops: { length: 4 } });
  });
});

describe('a duplicate', () => {
  const original = buildTask({
    delivery_date: '2090-05-01',
    stops: [buildStop(1, { status: 'delivered', expected_codes: ['PK-1'] })],
  });
  const openDuplicate = () => openEditor(original, {}, { duplicateTaskId: original.id });

  test('is a new task for the next day, without the parcels', async () => {
    const { saveTask } = await openDuplicate();

    expect(await saveTask('Publish', 'POST /tasks')).toMatchObject({
      delivery_date: '2090-05-02',
      stops: [{ id: null, address: '1 Alder Street', expected_codes: [] }],
    });
  });

  test('takes the parcels on request', async () => {
    const { saveTask } = await openDuplicate();

    fireEvent.press(screen.getByText('Copy them'));

    expect((await saveTask('Publish', 'POST /tasks')).stops[0]?.expected_codes).toEqual(['PK-1']);
  });
});
