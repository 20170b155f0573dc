import { AppState } from 'react-native';

import { advanceTime } from '../../testing/fakeDriverPhone';
import { buildApiError } from '../../testing/fakeDriverServer';
import { launchDriverPhone } from '../../testing/launchDriverPhone';
import { setOnline } from '../slices/networkSlice';
import { removeItems, resendItems } from './itemChanges';
import { syncNow } from './outboxWorker';
import { selectUnsentCount } from './selectors';
import { selectSyncIssues } from './syncIssues';

const DELIVERY_TYPES = ['stop_underway', 'arrived', 'receipt', 'completed'];

describe('retries', () => {
  test('follow at 5 s, 30 s and 2 min, then every 2 min', async () => {
    const { phone, server } = await launchDriverPhone();
    const requestSeconds: number[] = [];
    const startMs = Date.now();
    server.getFault = () => {
      requestSeconds.push((Date.now() - startMs) / 1000);
      return 'lost_request';
    };

    await phone.actions.goToStop('stop-1');
    await advanceTime(400_000);

    expect(requestSeconds).toEqual([0, 5, 35, 155, 275, 395]);
  });

  test.each([
    [null, 'timeout'],
    [500, 'server_error'],
    [503, 'service_unavailable'],
    [408, 'invalid_request'],
    [429, 'rate_limited'],
    [401, 'unauthorized'],
    [403, 'forbidden'],
    [404, 'server_error'],
  ])('follow status %s with error_code %s', async (status, errorCode) => {
    const { phone, server } = await launchDriverPhone();
    server.failOnce('sendAction', buildApiError(status, errorCode));

    await phone.arrive('stop-1');
    await advanceTime(5000);

    expect(server.getActionTypes()).toEqual(['stop_underway', 'arrived']);
  });

  test('start at once on reconnect', async () => {
    const { phone, server } = await launchDriverPhone();
    phone.disconnect();
    await phone.deliver('stop-1');

    await phone.reconnect();

    expect(server.getActionTypes()).toEqual(DELIVERY_TYPES);
  });

  test('start at once when a request fails just after a reconnect', async () => {
    const { phone, server } = await launchDriverPhone();
    phone.store.dispatch(setOnline(false));
    server.getFault = () => new Promise((resolve) => setTimeout(resolve, 1000, 'lost_request'));
    await phone.actions.goToStop('stop-1');
    await phone.reconnect();

    await advanceTime(1000);

    expect(server.getActionTypes()).toEqual(['stop_underway']);
  });

  test('start at once on a return to the foreground', async () => {
    const { phone, server } = await launchDriverPhone();
    const [, notifyAppState] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
    server.failOnce('sendAction', 'lost_request');
    await phone.actions.goToStop('stop-1');
    await advanceTime();

    notifyAppState?.('active');
    await advanceTime();

    expect(server.getActionTypes()).toEqual(['stop_underway']);
  });

  test('never drop an item for its age or its retry count', async () => {
    const { phone, server } = await launchDriverPhone();
    phone.disconnect();
    await phone.deliver('stop-1');
    await advanceTime(3 * 60 * 60_000);
    jest.setSystemTime(new Date('2028-01-12'));
    await phone.launch();

    await phone.reconnect();

    expect(server.getActionTypes()).toEqual(DELIVERY_TYPES);
  });

  test('repeat the client id after a lost response', async () => {
    const { phone, server } = await launchDriverPhone();
    server.failOnce('sendAction', 'lost_response');

    await phone.actions.goToStop('stop-1');
    await advanceTime(5000);

    expect([server.countRequests('sendAction'), server.actions.length]).toEqual([2, 1]);
  });
});

describe('images', () => {
  test('an action waits for its upload', async () => {
    const { phone, server } = await launchDriverPhone();
    server.failOnce('uploadMedia', 'lost_request');

    await phone.deliver('stop-1');
    await advanceTime();

    expect(server.getActionTypes()).toEqual(['stop_underway', 'arrived']);
  });

  test("each stop gets only its own signature when the first one's upload fails once", async () => {
    const { phone, server } = await launchDriverPhone();
    server.failOnce('uploadMedia', 'lost_request');
    await phone.deliver('stop-1');
    await phone.deliver('stop-2');

    await advanceTime(5000);

    const images = server.tasks[0]?.stops.map(({ attempt }) => server.media.get(attempt?.receipt?.image_key ?? ''));
    expect(images).toEqual(['signature-of-stop-1', 'signature-of-stop-2', undefined]);
  });

  test('an uploaded image is not uploaded again when its action is retried', async () => {
    const { phone, server } = await launchDriverPhone();
    await phone.arrive('stop-1');
    await advanceTime();
    server.failOnce('sendAction', 'lost_request');

    await phone.actions.saveReceipt('stop-1', { mode: 'signature', receiverName: 'Jo', imageUri: 'signature' });
    await advanceTime(5000);

    expect([server.countRequests('uploadMedia'), server.actions.length]).toEqual([1, 3]);
  });

  test('an image that the server no longer has is uploaded again', async () => {
    const { phone, server } = await launchDriverPhone();
    await phone.arrive('stop-1');
    await advanceTime();
    server.failOnce('sendAction', buildApiError(404, 'media_not_found'));

    await phone.actions.saveReceipt('stop-1', { mode: 'signature', receiverName: 'Jo', imageUri: 'signature' });
    await advanceTime();

    expect([server.countRequests('uploadMedia'), server.actions.length]).toEqual([2, 3]);
  });
});

describe('refusals', () => {
  async function syncDayWithRefusedFirstStop() {
    const { phone, server } = await launchDriverPhone(21);
    phone.disconnect();
    for (let number = 1; number <= 21; number++) await phone.deliver(`stop-${number}`);
    server.getRefusal = (action) =>
      (action.type === 'receipt' || action.type === 'completed') && action.stop_id === 'stop-1'
        ? buildApiError(422, 'receipt_mode_not_allowed', true)
        : undefined;
    await phone.reconnect();
    return { phone, server };
  }

  async function failFirstUpload() {
    const { phone, server } = await launchDriverPhone();
    server.failOnce('uploadMedia', buildApiError(413, 'payload_too_large'));
    await phone.arrive('stop-1');
    await phone.actions.saveReceipt('stop-1', { mode: 'photo_slip', receiverName: 'Jo', imageUri: 'slip' });
    await advanceTime();
    return { phone, server };
  }

  test('20 stops queued behind a refused receipt and Complete still sync', async () => {
    const { server } = await syncDayWithRefusedFirstStop();

    expect(server.tasks[0]?.stops.filter(({ status }) => status === 'delivered')).toHaveLength(20);
  });

  test('a stop whose Complete was refused is pending again', async () => {
    const { phone } = await syncDayWithRefusedFirstStop();

    expect(phone.getStop('stop-1')?.status).toBe('pending');
  });

  test('the refused proof of one attempt is one sync conflict, which survives a restart', async () => {
    const { phone } = await syncDayWithRefusedFirstStop();

    await phone.launch();

    expect(selectSyncIssues(phone.store.getState())).toMatchObject([
      { isSentToOffice: true, error: { error_code: 'receipt_mode_not_allowed' } },
    ]);
  });

  test('proof that is with the office does not count as unsent', async () => {
    const { phone } = await syncDayWithRefusedFirstStop();

    expect(selectUnsentCount(phone.store.getState())).toBe(0);
  });

  test('proof for a task that was cancelled while the driver was offline still reaches the server', async () => {
    const { phone, server } = await launchDriverPhone();
    phone.disconnect();
    await phone.deliver('stop-1');
    server.tasks = [];
    server.getRefusal = ({ type }) => buildApiError(409, 'task_cancelled', type === 'receipt' || type === 'completed');

    await phone.reconnect();

    expect([server.getActionTypes(), [...server.media.values()]]).toEqual([DELIVERY_TYPES, ['signature-of-stop-1']]);
  });

  test('an item that the server did not store keeps its image and counts as unsent', async () => {
    const { phone } = await failFirstUpload();

    expect([[...phone.files.values()], selectUnsentCount(phone.store.getState())]).toEqual([['slip'], 1]);
  });

  test('an attempt is not sent to the office while one of its images is only on the phone', async () => {
    const { phone, server } = await launchDriverPhone();
    phone.disconnect();
    await phone.deliver('stop-1');
    server.failOnce('uploadMedia', buildApiError(413, 'payload_too_large'));
    server.getRefusal = () => buildApiError(409, 'task_cancelled', true);

    await advanceTime(5000);

    expect(selectSyncIssues(phone.store.getState())).toMatchObject([
      { isSentToOffice: false, error: { error_code: 'payload_too_large' } },
    ]);
  });

  test('a failed item can be sent again', async () => {
    const { phone, server } = await failFirstUpload();

    await phone.store.dispatch(resendItems(phone.getItems().filter(({ status }) => status === 'failed')));
    await advanceTime();

    expect(server.getActionTypes()).toContain('receipt');
    expect(phone.getStop('stop-1')?.attempt?.receipt?.mode).toBe('photo_slip');
  });

  test('an action that a rule refused does not count as unsent', async () => {
    const { phone, server } = await launchDriverPhone();
    server.getRefusal = () => buildApiError(409, 'task_cancelled');

    await phone.actions.goToStop('stop-1');
    await advanceTime();

    expect(selectUnsentCount(phone.store.getState())).toBe(0);
  });

  test('failed items that belong to no attempt are separate issues', async () => {
    const { phone, server } = await launchDriverPhone();
    server.getRefusal = () => buildApiError(409, 'stop_withdrawn');

    await phone.actions.loadPackage('task-1', 'PK-1');
    await phone.actions.loadPackage('task-1', 'PK-2');
    await advanceTime();

    expect(selectSyncIssues(phone.store.getState())).toHaveLength(2);
  });

  test('an item whose image is missing from the phone fails, and the next one is sent', async () => {
    const { phone, server } = await launchDriverPhone();
    server.getFault = (kind) => (kind === 'uploadMedia' ? buildApiError(null, 'media_not_found') : undefined);

    await phone.deliver('stop-1');
    await advanceTime();

    expect(server.getActionTypes()).toEqual(['stop_underway', 'arrived', 'completed']);
  });

  test('a failed item that is queued again starts the retry schedule anew', async () => {
    const { phone, server } = await failFirstUpload();
    server.failOnce('uploadMedia', 'lost_request');

    await phone.store.dispatch(resendItems(phone.getItems()));
    await advanceTime(5000);

    expect(server.getActionTypes()).toContain('receipt');
  });

  test('a failed item that is queued again is not hidden by a snapshot that was on its way', async () => {
    const { phone, server } = await failFirstUpload();
    server.getFault = (kind) => new Promise((resolve) => setTimeout(resolve, kind === 'fetchSnapshot' ? 1000 : 9000));
    phone.store.dispatch(syncNow());

    await phone.store.dispatch(resendItems(phone.getItems()));
    await advanceTime(1000);

    expect(phone.getStop('stop-1')?.attempt?.receipt?.mode).toBe('photo_slip');
  });

  test('a discarded item is no longer shown, even offline', async () => {
    const { phone } = await launchDriverPhone();
    phone.disconnect();
    await phone.actions.goToStop('stop-1');

    await phone.store.dispatch(removeItems(phone.getItems()));

    expect(phone.getStop('stop-1')?.status).toBe('pending');
  });

  test('a failed item that is queued again offline is still shown after a restart', async () => {
    const { phone } = await failFirstUpload();
    phone.disconnect();
    await phone.store.dispatch(resendItems(phone.getItems().filter(({ status }) => status === 'failed')));

    await phone.launch();

    expect(phone.getStop('stop-1')?.attempt?.receipt?.mode).toBe('photo_slip');
  });

  test('an item that is discarded during its request stays discarded', async () => {
    const { phone, server } = await launchDriverPhone();
    server.getFault = () => new Promise((resolve) => setTimeout(resolve, 1000, 'lost_request'));
    await phone.actions.goToStop('stop-1');
    await phone.store.dispatch(removeItems(phone.getItems()));
    await advanceTime(1000);

    await phone.launch();

    expect(phone.getItems()).toEqual([]);
  });

  test('discarding a failed item deletes its image', async () => {
    const { phone } = await failFirstUpload();

    await phone.store.dispatch(removeItems(phone.getItems()));

    expect(phone.files.size).toBe(0);
  });
});
