import AsyncStorage from '@react-native-async-storage/async-storage';

import { advanceTime } from '../../testing/fakeDriverPhone';
import { LAUNCH_TIME, launchDriverPhone } from '../../testing/launchDriverPhone';
import { removeItems } from './itemChanges';
import { loadOutbox } from './loadOutbox';
import { syncNow } from './outboxWorker';
import { selectUnsentCount } from './selectors';

async function listItemKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('outbox/'));
}

test('an action is stored before it is confirmed', async () => {
  const { phone } = await launchDriverPhone();

  const actionId = await phone.actions.goToStop('stop-1');

  expect(await listItemKeys()).toEqual([`outbox/member-driver/${actionId}`]);
});

test('an action is confirmed while the server has not answered', async () => {
  const { phone, server } = await launchDriverPhone();
  server.getFault = () => new Promise(() => undefined);

  await phone.deliver('stop-1');

  expect(phone.getStop('stop-1')?.status).toBe('delivered');
});

test('an action that cannot be stored is rejected and not shown', async () => {
  const { phone } = await launchDriverPhone();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(phone.actions.goToStop('stop-1')).rejects.toMatchObject({ error_code: 'storage_failed' });

  expect(phone.getStop('stop-1')?.status).toBe('pending');
});

test('an action whose write is rejected but kept by the storage is not sent after a restart', async () => {
  const { phone, server } = await launchDriverPhone();
  jest.mocked(AsyncStorage.setItem).mockImplementationOnce(async (key, json) => {
    await AsyncStorage.multiSet([[key, json]]);
    throw new Error('Failed to write manifest file.');
  });
  await phone.actions.goToStop('stop-1').catch(() => undefined);

  await phone.launch();

  expect(server.actions).toEqual([]);
});

test('a receipt whose image cannot be stored is rejected', async () => {
  const { phone } = await launchDriverPhone();
  jest.mocked(phone.adapters.files.saveMedia).mockRejectedValueOnce(new Error('No space left on device'));

  await expect(phone.deliver('stop-1')).rejects.toMatchObject({ error_code: 'storage_failed' });
});

test('a receipt that cannot be stored leaves no image behind', async () => {
  const { phone } = await launchDriverPhone();
  await phone.arrive('stop-1');
  await advanceTime();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  const receipt = { mode: 'signature', receiverName: 'Jo', imageUri: 'signature' } as const;
  await phone.actions.saveReceipt('stop-1', receipt).catch(() => undefined);

  expect(phone.files.size).toBe(0);
});

test('an acknowledged item is not sent again after a restart', async () => {
  const { phone, server } = await launchDriverPhone();
  await phone.actions.goToStop('stop-1');
  await advanceTime();

  await phone.launch();

  expect(server.countRequests('sendAction')).toBe(1);
});

test('sending goes on when an acknowledgement cannot be stored', async () => {
  const { phone, server } = await launchDriverPhone();
  phone.disconnect();
  await phone.arrive('stop-1');
  await advanceTime();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await phone.reconnect();

  expect(server.getActionTypes()).toEqual(['stop_underway', 'arrived']);
});

test('an item that cannot be deleted keeps its image', async () => {
  const { phone } = await launchDriverPhone();
  await phone.deliver('stop-1');
  jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('database is locked'));

  await phone.store.dispatch(removeItems(phone.getItems())).catch(() => undefined);

  expect(phone.files.size).toBe(1);
});

test('a loaded outbox is not read again', async () => {
  const { phone } = await launchDriverPhone();
  jest.mocked(AsyncStorage.getAllKeys).mockClear();

  await phone.store.dispatch(loadOutbox());

  expect(AsyncStorage.getAllKeys).not.toHaveBeenCalled();
});

test('a new action writes only its own key, however many are queued', async () => {
  const { phone } = await launchDriverPhone();
  phone.disconnect();
  await phone.deliver('stop-1');
  await advanceTime();
  jest.mocked(AsyncStorage.setItem).mockClear();

  const actionId = await phone.actions.goToStop('stop-2');

  expect(jest.mocked(AsyncStorage.setItem).mock.calls).toEqual([
    [expect.stringContaining(`${actionId}`), expect.any(String)],
  ]);
});

test('a cold start with no network shows the cached task with the queued work', async () => {
  const { phone } = await launchDriverPhone();
  phone.disconnect();
  await phone.deliver('stop-1');

  await phone.launch();

  expect(['stop-1', 'stop-2'].map((id) => phone.getStop(id)?.status)).toEqual(['delivered', 'pending']);
});

test('a stop completed before the app is killed mid-upload has one receipt, with its original time', async () => {
  const { phone, server } = await launchDriverPhone();
  server.getFault = (kind) => (kind === 'uploadMedia' ? new Promise(() => undefined) : undefined);
  await phone.deliver('stop-1');
  await advanceTime(40 * 60_000);
  server.getFault = () => undefined;

  await phone.launch();

  expect(server.actions.filter(({ type }) => type === 'receipt')).toMatchObject([{ at: LAUNCH_TIME }]);
});

test('actions taken after a restart are sent after the stored ones', async () => {
  const { phone, server } = await launchDriverPhone();
  phone.disconnect();
  await phone.arrive('stop-1');
  await phone.launch();
  await phone.actions.releaseStop('stop-1');
  await phone.launch();

  await phone.reconnect();

  expect(server.getActionTypes()).toEqual(['stop_underway', 'arrived', 'stop_released']);
});

test('a failed load refuses new actions instead of passing for an empty queue', async () => {
  const { phone } = await launchDriverPhone();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('database is locked'));

  await phone.launch();

  await expect(phone.actions.goToStop('stop-1')).rejects.toMatchObject({ error_code: 'storage_failed' });
});

test('the items are sent once a failed load has been retried', async () => {
  const { phone, server } = await launchDriverPhone();
  phone.disconnect();
  await phone.arrive('stop-1');
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('database is locked'));
  await phone.launch();
  await phone.reconnect();

  phone.store.dispatch(syncNow());
  await advanceTime();

  expect(server.getActionTypes()).toEqual(['stop_underway', 'arrived']);
});

test.each([
  ['damaged', '{"version":1,"it'],
  ['in a newer format', '{"version":2,"item":{}}'],
])('an item that is %s stays in storage and counts as unsent', async (_description, json) => {
  await AsyncStorage.setItem('outbox/member-driver/unreadable', json);

  const { phone } = await launchDriverPhone();

  expect(selectUnsentCount(phone.store.getState())).toBe(1);
  expect(await AsyncStorage.getItem('outbox/member-driver/unreadable')).toBe(json);
});

test('another driver on the same phone sees and sends nothing of the first', async () => {
  const { phone, server } = await launchDriverPhone();
  phone.disconnect();
  await phone.deliver('stop-1');
  phone.signOut();
  server.tasks = [];

  await phone.signIn('member-other');
  expect(phone.getStop('stop-1')).toBeUndefined();
  await phone.reconnect();

  expect([phone.getItems(), server.actions]).toEqual([[], []]);
});

test("items survive a sign-out, and are sent under their owner's token", async () => {
  const { phone, server } = await launchDriverPhone();
  phone.disconnect();
  await phone.deliver('stop-1');
  phone.signOut();
  await phone.signIn('member-other');
  phone.signOut();
  await phone.reconnect();

  await phone.signIn('member-driver');

  const writes = server.requests.filter(({ kind }) => kind !== 'fetchSnapshot');
  expect(new Set(writes.map(({ token }) => token))).toEqual(new Set(['token-of-member-driver']));
  expect(server.actions).toHaveLength(4);
});
