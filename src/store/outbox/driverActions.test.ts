import { buildDriverStop, buildDriverTask, FAKE_POSITION } from '../../testing';
import { advanceTime } from '../../testing/fakeDriverPhone';
import { CORRECT_RECEIPT_CODE } from '../../testing/fakeDriverServer';
import { launchDriverPhone } from '../../testing/launchDriverPhone';
import type { DriverTask } from '../api';
import type { FeedbackEntry } from './proofActions';
import { selectDriverTasks } from './selectors';

const ABSENT: FeedbackEntry = {
  category: 'recipient_absent',
  outcome: 'failed',
  note: '',
  photoUris: [],
  undeliveredCodes: [],
};

/** Launches with no network, so that each result is the phone's own. */
async function launchOffline(taskOverrides?: Partial<DriverTask>) {
  const { phone, server } = await launchDriverPhone();
  if (taskOverrides) {
    server.tasks = [buildDriverTask(taskOverrides)];
    await phone.launch();
  }
  phone.disconnect();
  const getTask = () => selectDriverTasks(phone.store.getState())?.[0];
  return { phone, server, actions: phone.actions, getTask };
}

describe('tasks', () => {
  test('an assigned task is accepted offline', async () => {
    const { actions, getTask } = await launchOffline({ status: 'assigned' });
    await actions.acceptTask('task-1');
    expect(getTask()?.status).toBe('accepted');
  });

  test('a task cannot be declined without a reason', async () => {
    const { actions } = await launchOffline({ status: 'assigned' });
    await expect(actions.declineTask('task-1', '  ')).rejects.toMatchObject({ error_code: 'invalid_request' });
  });

  test("a task cannot start before its date in the company's time zone", async () => {
    const { actions } = await launchOffline({ delivery_date: '2027-01-13' });
    jest.setSystemTime(new Date('2027-01-13T04:59:00Z'));
    await expect(actions.goToStop('stop-1')).rejects.toMatchObject({ error_code: 'task_scheduled' });
  });

  test('a task from an earlier date can start', async () => {
    const { actions, getTask } = await launchOffline({ delivery_date: '2027-01-11' });
    await actions.goToStop('stop-1');
    expect(getTask()?.status).toBe('in_progress');
  });

  test('the first stop underway starts the task', async () => {
    const { actions, getTask } = await launchOffline();
    await actions.goToStop('stop-3');
    expect(getTask()?.status).toBe('in_progress');
  });

  test('the last completed stop completes the task', async () => {
    const { phone, getTask } = await launchOffline({ stops: [buildDriverStop(1)] });
    await phone.deliver('stop-1');
    expect(getTask()?.status).toBe('completed');
  });

  test('ending the route fails the unfinished stops as not attempted', async () => {
    const { phone, actions, getTask } = await launchOffline();
    await phone.deliver('stop-1');
    await actions.endRoute('task-1');
    expect(getTask()?.stops.map((stop) => stop.close_reason)).toEqual([null, 'not_attempted', 'not_attempted']);
  });
});

describe('stops', () => {
  test('a double tap saves one action', async () => {
    const { phone, actions } = await launchOffline();
    await Promise.allSettled([actions.goToStop('stop-1'), actions.goToStop('stop-1')]);
    expect(phone.getItems()).toHaveLength(1);
  });

  test('a second stop cannot go underway', async () => {
    const { actions } = await launchOffline();
    await actions.goToStop('stop-1');
    await expect(actions.goToStop('stop-2')).rejects.toMatchObject({ error_code: 'another_stop_active' });
  });

  test('an action is saved after one that was refused', async () => {
    const { phone, actions } = await launchOffline();
    await Promise.allSettled([actions.completeStop('stop-1'), actions.goToStop('stop-1')]);
    expect(phone.getStop('stop-1')?.status).toBe('underway');
  });

  test('an action carries the latest fix', async () => {
    const { phone, actions } = await launchOffline();
    await actions.locateArrival('stop-1');
    await actions.goToStop('stop-1');
    expect(phone.getItems()[0]?.action.position).toEqual({ lat: FAKE_POSITION.lat, lng: FAKE_POSITION.lng });
  });

  test('a released stop is pending with no attempt counted', async () => {
    const { phone, actions } = await launchOffline();
    await actions.goToStop('stop-1');
    await actions.releaseStop('stop-1');
    expect(phone.getStop('stop-1')).toMatchObject({ status: 'pending', attempt_count: 0 });
  });

  test('the arrival fix waits 5 s at most, and says when it is far from the pin', async () => {
    const { phone, actions } = await launchOffline({ stops: [buildDriverStop(1, { lat: FAKE_POSITION.lat + 0.01 })] });
    expect(await actions.locateArrival('stop-1')).toMatchObject({ isFar: true });
    expect(phone.adapters.location.getCurrentPosition).toHaveBeenCalledWith(5000);
  });

  test('an arrival with no fix is flagged, even if an earlier fix is known', async () => {
    const { phone, actions } = await launchOffline();
    await actions.goToStop('stop-1');
    await actions.locateArrival('stop-1');
    await actions.arriveAtStop('stop-1', null);
    expect(phone.getStop('stop-1')?.attempt?.arrival_flags).toEqual(['no_location']);
  });

  test('a receipt in a mode that the stop does not allow is refused', async () => {
    const { phone, actions } = await launchOffline({
      stops: [buildDriverStop(1, { allowed_receipt_modes: ['signature'] })],
    });
    await phone.arrive('stop-1');
    await expect(actions.saveReceipt('stop-1', { mode: 'code', receiverName: '', code: '1234' })).rejects.toMatchObject(
      {
        error_code: 'receipt_mode_not_allowed',
      },
    );
  });

  test.each([
    [CORRECT_RECEIPT_CODE, true],
    ['0000', false],
  ])("the receipt with code %s gets the server's result %s", async (code, isVerified) => {
    const { phone, actions } = await launchOffline();
    await phone.arrive('stop-1');
    await actions.saveReceipt('stop-1', { mode: 'code', receiverName: '', code });
    await phone.reconnect();
    expect(phone.getStop('stop-1')?.attempt?.receipt?.code_verified).toBe(isVerified);
  });
});

describe('feedback', () => {
  test('a stop delivered on its second attempt is delivered', async () => {
    const { phone, actions } = await launchOffline();
    await phone.arrive('stop-1');
    await actions.fileFeedback('stop-1', { ...ABSENT, outcome: 'retry' });
    await phone.deliver('stop-1');
    expect(phone.getStop('stop-1')).toMatchObject({ status: 'delivered', attempt_count: 2 });
  });

  test('withdrawn feedback no longer completes the stop', async () => {
    const { phone, actions } = await launchOffline();
    await phone.arrive('stop-1');
    await actions.fileFeedback('stop-1', ABSENT);
    await actions.withdrawFeedback('stop-1');
    await expect(actions.completeStop('stop-1')).rejects.toMatchObject({ error_code: 'receipt_required' });
  });

  test('a failed stop can be reopened and delivered, and the server gets both attempts', async () => {
    const { phone, server, actions } = await launchOffline();
    await phone.arrive('stop-1');
    await actions.fileFeedback('stop-1', ABSENT);
    await actions.completeStop('stop-1');
    await actions.reopenStop('stop-1');
    await phone.deliver('stop-1');
    await phone.reconnect();
    expect(phone.getStop('stop-1')?.status).toBe('delivered');
    expect(server.getActionTypes().filter((type) => type === 'completed')).toHaveLength(2);
  });

  test.each([
    ['before', false],
    ['after', true],
  ])('feedback changed %s its upload keeps its photo', async (_description, isUploaded) => {
    const { phone, server, actions } = await launchOffline();
    await phone.arrive('stop-1');
    await actions.fileFeedback('stop-1', { ...ABSENT, photoUris: ['door'] });
    const keptPhotoKeys = phone.getStop('stop-1')?.attempt?.feedback?.photo_keys;
    if (isUploaded) await phone.reconnect();

    await actions.fileFeedback('stop-1', { ...ABSENT, keptPhotoKeys, photoUris: ['bell'] });
    await advanceTime();
    await phone.reconnect();

    const photoKeys = server.tasks[0]?.stops[0]?.attempt?.feedback?.photo_keys;
    expect(photoKeys?.map((key) => server.media.get(key))).toEqual(['door', 'bell']);
  });
});

describe('scans', () => {
  test("another stop's code is saved as unmatched, and names that stop", async () => {
    const { phone, actions } = await launchOffline();
    await phone.arrive('stop-1');
    expect(await actions.scanPackage('stop-1', 'PK-2')).toMatchObject({ otherStop: { number: 2 } });
    expect(phone.getStop('stop-1')?.attempt?.scans).toMatchObject([{ code: 'PK-2', matched: false }]);
  });

  test('a package that is scanned twice is saved once', async () => {
    const { phone, actions } = await launchOffline();
    await phone.arrive('stop-1');
    await actions.scanPackage('stop-1', 'PK-1');
    expect(await actions.scanPackage('stop-1', ']C0pk-1')).toMatchObject({ expectedCode: 'PK-1', isDuplicate: true });
    expect(phone.getStop('stop-1')?.attempt?.scans).toHaveLength(1);
  });

  test('an unexpected code that is scanned twice is saved once', async () => {
    const { phone, actions } = await launchOffline();
    await phone.arrive('stop-1');
    await actions.scanPackage('stop-1', 'OTHER');
    expect(await actions.scanPackage('stop-1', 'OTHER')).toMatchObject({ isDuplicate: true });
  });

  test('a code is saved without its NUL padding', async () => {
    const { phone, actions } = await launchOffline();
    await phone.arrive('stop-1');
    await actions.scanPackage('stop-1', 'PK-1\0\0');
    expect(phone.getStop('stop-1')?.attempt?.scans).toMatchObject([{ code: 'PK-1' }]);
  });

  test('a code that two stops expect is loaded once for each', async () => {
    const stops = [1, 2].map((number) => buildDriverStop(number, { expected_codes: ['SKU-7'] }));
    const { actions, getTask } = await launchOffline({ stops });
    await actions.loadPackage('task-1', 'SKU-7');
    await actions.loadPackage('task-1', 'SKU-7');
    expect(getTask()?.stops.map((stop) => stop.loaded_codes)).toEqual([['SKU-7'], ['SKU-7']]);
  });

  test('a load scan that no stop expects saves nothing', async () => {
    const { phone, actions } = await launchOffline();
    expect(await actions.loadPackage('task-1', 'UNKNOWN')).toEqual({ isDuplicate: false });
    expect(phone.getItems()).toEqual([]);
  });
});
