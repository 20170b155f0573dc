import { advanceTime, type FakeDriverPhone } from '../../testing/fakeDriverPhone';
import { buildApiError, type FakeDriverServer } from '../../testing/fakeDriverServer';
import { launchDriverPhone } from '../../testing/launchDriverPhone';
import { api } from '../api';
import type { FeedbackEntry, ReceiptEntry } from './proofActions';
import { selectInterruptedStop } from './selectors';
import { selectSyncIssues } from './syncIssues';

const SIGNATURE: ReceiptEntry = { mode: 'signature', receiverName: 'Jo', imageUri: 'signature-of-stop-1' };
const FAILURE: FeedbackEntry = {
  category: 'refused',
  outcome: 'failed',
  note: '',
  photoUris: [],
  undeliveredCodes: [],
};

/** The driver has arrived at stop 1 when the phone learns that the office has withdrawn it. */
async function interruptArrivedStop(): Promise<{ phone: FakeDriverPhone; server: FakeDriverServer }> {
  const { phone, server } = await launchDriverPhone();
  await phone.arrive('stop-1');
  await advanceTime();
  server.tasks = server.tasks.map((task) => ({ ...task, stops: task.stops.filter(({ id }) => id !== 'stop-1') }));
  server.getRefusal = (action) => ('attempt_id' in action ? buildApiError(409, 'stop_withdrawn', true) : undefined);
  phone.store.dispatch(api.util.invalidateTags(['tasks']));
  await advanceTime();
  return { phone, server };
}

test('a receipt for an interrupted stop is sent under its attempt, with its image', async () => {
  const { phone, server } = await interruptArrivedStop();

  await phone.actions.saveReceipt('stop-1', SIGNATURE);
  await advanceTime();

  expect(server.actions.at(-1)).toMatchObject({ type: 'receipt', attempt_id: server.actions[0]?.id });
  expect([...server.media.values()]).toEqual(['signature-of-stop-1']);
});

test('feedback for an interrupted stop becomes a sync conflict', async () => {
  const { phone } = await interruptArrivedStop();

  await phone.actions.fileFeedback('stop-1', FAILURE);
  await advanceTime();

  expect(selectSyncIssues(phone.store.getState())).toMatchObject([{ isSentToOffice: true }]);
});

test('an interrupted stop keeps the proof that is saved for it through later snapshots', async () => {
  const { phone } = await interruptArrivedStop();

  await phone.actions.saveReceipt('stop-1', SIGNATURE);
  await advanceTime();

  expect(selectInterruptedStop(phone.store.getState())?.stop.attempt?.receipt).toMatchObject({ receiver_name: 'Jo' });
});

test('an interrupted stop takes no more proof once the driver goes to another stop', async () => {
  const { phone } = await interruptArrivedStop();

  await phone.actions.goToStop('stop-2');

  await expect(phone.actions.saveReceipt('stop-1', SIGNATURE)).rejects.toMatchObject({ error_code: 'not_found' });
});

test('a stop that the driver completes is not interrupted', async () => {
  const { phone } = await launchDriverPhone(1);

  await phone.deliver('stop-1');
  await advanceTime();

  expect(selectInterruptedStop(phone.store.getState())).toBeUndefined();
});
