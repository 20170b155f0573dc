/** Kills the app at each storage write of a day in turn. The driver then goes on from what the phone shows. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { FAKE_POSITION } from '../../testing';
import { advanceTime, type FakeDriverPhone } from '../../testing/fakeDriverPhone';
import type { FakeDriverServer } from '../../testing/fakeDriverServer';
import { launchDriverPhone } from '../../testing/launchDriverPhone';

const STOP_IDS = ['stop-1', 'stop-2'];
const DELIVERY_TYPES = ['stop_underway', 'arrived', 'receipt', 'completed'];

const STEPS = STOP_IDS.flatMap((stopId): ((phone: FakeDriverPhone) => Promise<unknown>)[] => [
  ({ actions }) => actions.goToStop(stopId),
  ({ actions }) => actions.arriveAtStop(stopId, FAKE_POSITION),
  ({ actions }) => actions.saveReceipt(stopId, { mode: 'signature', receiverName: 'Jo', imageUri: `image-${stopId}` }),
  ({ actions }) => actions.completeStop(stopId),
]);

type KilledDay = { server: FakeDriverServer; lostStepCount: number; storedSequences: number[] };

/** The mock's `setItem` and `removeItem` also go through these two. */
const writeMocks = [AsyncStorage.multiSet, AsyncStorage.multiRemove] as jest.Mock[];
const writeFunctions = writeMocks.map((mock) => mock.getMockImplementation());

function restoreWrites(): void {
  writeMocks.forEach((mock, index) => mock.mockImplementation(writeFunctions[index]));
}

/** No write returns from `killIndex` on. That one reaches the disk if `isWritten`. */
function killAtWrite(killIndex: number, isWritten: boolean): { isKilled(): boolean } {
  let writeCount = 0;
  writeMocks.forEach((mock, index) =>
    mock.mockImplementation(async (entries: unknown) => {
      const writeIndex = writeCount++;
      if (writeIndex < killIndex || (writeIndex === killIndex && isWritten)) await writeFunctions[index]?.(entries);
      if (writeIndex >= killIndex) await new Promise(() => undefined);
    }),
  );
  return { isKilled: () => writeCount > killIndex };
}

function countShownSteps(phone: FakeDriverPhone): number {
  const attempts = STOP_IDS.map((stopId) => phone.getStop(stopId)?.attempt);
  return attempts
    .flatMap((attempt) => [attempt, attempt?.arrived_at, attempt?.receipt, attempt?.ended_at])
    .filter(Boolean).length;
}

/** Stop 1 is delivered offline, and stop 2 online. Resolves to undefined if the day has no write at `killIndex`. */
async function runKilledDay(killIndex: number, isWritten: boolean): Promise<KilledDay | undefined> {
  await AsyncStorage.clear();
  const { phone, server } = await launchDriverPhone(STOP_IDS.length);
  phone.disconnect();
  const { isKilled } = killAtWrite(killIndex, isWritten);
  let confirmedCount = 0;
  for (const [index, takeStep] of STEPS.entries()) {
    if (index === DELIVERY_TYPES.length) await phone.reconnect();
    void takeStep(phone).then(() => (confirmedCount += 1));
    await advanceTime(1000);
    if (isKilled()) break;
  }
  restoreWrites();
  if (!isKilled()) return undefined;

  phone.disconnect();
  await phone.launch();
  const shownCount = countShownSteps(phone);
  for (const takeStep of STEPS.slice(shownCount)) await takeStep(phone);
  await phone.launch();
  const storedSequences = phone.getItems().map(({ sequence }) => sequence);
  await phone.reconnect();
  return { server, lostStepCount: Math.max(0, confirmedCount - shownCount), storedSequences };
}

describe.each([
  ['before', false],
  ['after', true],
])('a kill just %s any storage write', (_description, isWritten) => {
  const days: KilledDay[] = [];

  beforeAll(async () => {
    let day = await runKilledDay(0, isWritten);
    while (day) {
      days.push(day);
      day = await runKilledDay(days.length, isWritten);
    }
    // Each step is written, and then acknowledged.
    expect(days.length).toBeGreaterThan(STEPS.length * 2);
  });

  test('leaves each confirmed action on the screen', () => {
    expect(days.filter(({ lostStepCount }) => lostStepCount > 0)).toEqual([]);
  });

  test('gives no two items the same sequence number', () => {
    for (const { storedSequences } of days) expect(storedSequences).toEqual([...new Set(storedSequences)]);
  });

  test('sends each action once and in order', () => {
    for (const { server } of days) expect(server.getActionTypes()).toEqual([...DELIVERY_TYPES, ...DELIVERY_TYPES]);
  });

  test('sends each receipt with its image', () => {
    for (const { server } of days) expect([...server.media.values()]).toEqual(['image-stop-1', 'image-stop-2']);
  });
});
