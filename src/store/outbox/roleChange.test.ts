import { advanceTime } from '../../testing/fakeDriverPhone';
import { buildApiError } from '../../testing/fakeDriverServer';
import { launchDriverPhone } from '../../testing/launchDriverPhone';
import { selectDriverTasks, selectIsSendingBlocked, selectUnsentCount } from './selectors';

/** An admin makes the driver a dispatcher while a delivery is unsent. The phone first learns of it from a 403. */
async function changeRoleWithUnsentProof() {
  const { phone, server } = await launchDriverPhone();
  server.getFault = () => buildApiError(403, 'forbidden');
  await phone.deliver('stop-1');
  await advanceTime(60_000);
  await phone.changeRole('dispatcher');
  return { phone, server };
}

test("a former driver's items count as unsent", async () => {
  const { phone } = await changeRoleWithUnsentProof();

  expect(selectUnsentCount(phone.store.getState())).toBe(4);
});

test("a former driver's items count as unsent after a restart", async () => {
  const { phone } = await changeRoleWithUnsentProof();

  await phone.launch();

  expect(selectUnsentCount(phone.store.getState())).toBe(4);
});

test.each([
  ['dispatcher', true],
  ['driver', false],
] as const)("a %s's unsent items are blocked: %s", async (role, isBlocked) => {
  const { phone } = await changeRoleWithUnsentProof();

  await phone.changeRole(role);

  expect(selectIsSendingBlocked(phone.store.getState())).toBe(isBlocked);
});

test('a former driver sends no requests', async () => {
  const { server } = await changeRoleWithUnsentProof();
  server.requests.length = 0;

  await advanceTime(10 * 60_000);

  expect(server.requests).toEqual([]);
});

test('a former driver has no tasks', async () => {
  const { phone } = await changeRoleWithUnsentProof();

  expect(selectDriverTasks(phone.store.getState())).toBeUndefined();
});

test('the proof is sent as soon as the member is a driver again', async () => {
  const { phone, server } = await changeRoleWithUnsentProof();
  server.getFault = () => undefined;

  await phone.changeRole('driver');

  expect([server.tasks[0]?.stops[0]?.status, [...server.media.values()]]).toEqual([
    'delivered',
    ['signature-of-stop-1'],
  ]);
});

test('the tasks are refetched when the member is a driver again', async () => {
  const { phone, server } = await launchDriverPhone();
  await phone.changeRole('dispatcher');
  server.tasks = [];

  await phone.changeRole('driver');

  expect(selectDriverTasks(phone.store.getState())).toEqual([]);
});
