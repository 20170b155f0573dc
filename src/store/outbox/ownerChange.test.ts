/** Work that is still running when another member signs in must stay with its owner. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { advanceTime, type FakeDriverPhone } from '../../testing/fakeDriverPhone';
import { holdQueueLoad } from '../../testing/holdQueueLoad';
import { launchDriverPhone } from '../../testing/launchDriverPhone';

function resolveAfterOneSecond(): Promise<undefined> {
  return new Promise((resolve) => setTimeout(resolve, 1000));
}

async function switchToOtherDriver(phone: FakeDriverPhone): Promise<void> {
  phone.signOut();
  await phone.signIn('member-other');
}

test("one driver's late load is not given to the next driver", async () => {
  const { phone } = await launchDriverPhone();
  phone.disconnect();
  await phone.arrive('stop-1');
  const finishLoad = holdQueueLoad();
  await phone.launch();
  await switchToOtherDriver(phone);

  await finishLoad();

  expect(phone.getItems()).toEqual([]);
});

test("one driver's late load failure is not shown to the next driver", async () => {
  const { phone } = await launchDriverPhone();
  jest.mocked(AsyncStorage.getAllKeys).mockImplementationOnce(async () => {
    await resolveAfterOneSecond();
    throw new Error('database is locked');
  });
  await phone.launch();
  await switchToOtherDriver(phone);
  holdQueueLoad();

  await advanceTime(1000);

  expect(phone.store.getState().outbox.loadStatus).toBe('loading');
});

test("one driver's late save is not shown to the next driver", async () => {
  const { phone } = await launchDriverPhone();
  jest.mocked(AsyncStorage.setItem).mockImplementationOnce(resolveAfterOneSecond);
  void phone.actions.goToStop('stop-1');
  await advanceTime();
  await switchToOtherDriver(phone);
  holdQueueLoad();

  await advanceTime(1000);

  expect(phone.getItems()).toEqual([]);
});

test('an answer that arrives after a sign-out is stored for its owner', async () => {
  const { phone, server } = await launchDriverPhone();
  server.getFault = resolveAfterOneSecond;
  await phone.actions.goToStop('stop-1');
  phone.signOut();
  await advanceTime(1000);

  await phone.signIn();

  expect(server.countRequests('sendAction')).toBe(1);
});

test("an item is not sent under the next member's token after a direct switch", async () => {
  const { phone, server } = await launchDriverPhone();
  server.failOnce('sendAction', 'lost_request');
  await phone.actions.goToStop('stop-1');
  await advanceTime();
  // The item is due, and its timer has not fired yet.
  jest.setSystemTime(Date.now() + 60_000);

  await phone.signIn('member-other');

  expect(server.actions).toEqual([]);
});
