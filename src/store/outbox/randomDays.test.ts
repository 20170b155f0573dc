/** Runs random driver days through random faults. The seed is fixed, so a failure repeats. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { isStopActive } from '../../domain/driverTasks';
import { FAKE_POSITION } from '../../testing';
import { advanceTime, type FakeDriverPhone } from '../../testing/fakeDriverPhone';
import { buildApiError, type FakeDriverServer, type Fault } from '../../testing/fakeDriverServer';
import { launchDriverPhone } from '../../testing/launchDriverPhone';
import { api, type DriverStop } from '../api';
import { selectDriverTasks } from './selectors';

const STOP_COUNT = 5;
const UNAUTHORIZED = buildApiError(401, 'unauthorized');

/** A taken action as the test itself recorded it. An image's content is its source URI. */
type ActionRecord = { type: string; at: string; images: string[] };
type Choice = { type: string; images?: string[]; run(): Promise<unknown> };

const requestFates = fc.array(
  fc.record({
    delayMs: fc.constantFrom(0, 300, 4000),
    fault: fc.constantFrom<Fault | undefined>(
      ...Array<undefined>(6).fill(undefined),
      'lost_request',
      'lost_response',
      buildApiError(503, 'service_unavailable'),
      UNAUTHORIZED,
    ),
  }),
  { minLength: 20, maxLength: 80 },
);

const daySteps = fc.array(
  fc.record({
    choice: fc.nat(),
    pauseMs: fc.constantFrom(0, 200, 6000, 130_000),
    interruption: fc.constantFrom('none', 'none', 'none', 'restart', 'refetch'),
  }),
  { minLength: 15, maxLength: 40 },
);

function getStops(phone: FakeDriverPhone): DriverStop[] {
  return selectDriverTasks(phone.store.getState())?.[0]?.stops ?? [];
}

function listAttemptChoices({ actions }: FakeDriverPhone, { id, status, attempt }: DriverStop, step: number): Choice[] {
  const images = [`image-${step}-a`, `image-${step}-b`];
  const buildFeedbackChoice = (outcome: 'retry' | 'failed'): Choice => ({
    type: 'feedback',
    images,
    run: () =>
      actions.fileFeedback(id, { category: 'other', outcome, note: '', photoUris: images, undeliveredCodes: [] }),
  });
  if (status === 'underway') {
    const arrive = { type: 'arrived', run: () => actions.arriveAtStop(id, FAKE_POSITION) };
    return [
      arrive,
      arrive,
      buildFeedbackChoice('retry'),
      { type: 'stop_released', run: () => actions.releaseStop(id) },
    ];
  }
  const receipt = {
    type: 'receipt',
    images: images.slice(0, 1),
    run: () => actions.saveReceipt(id, { mode: 'signature', receiverName: 'Jo', imageUri: images[0] }),
  };
  const scan = { type: 'scanned', run: () => actions.scanPackage(id, `CODE-${step}`) };
  const complete = { type: 'completed', run: () => actions.completeStop(id) };
  if (attempt?.feedback) return [complete, { type: 'feedback_withdrawn', run: () => actions.withdrawFeedback(id) }];
  return attempt?.receipt ? [complete, complete, receipt] : [receipt, scan, buildFeedbackChoice('failed')];
}

function listChoices(phone: FakeDriverPhone, step: number): Choice[] {
  const stops = getStops(phone);
  const activeStop = stops.find(isStopActive);
  if (activeStop) return listAttemptChoices(phone, activeStop, step);
  if (!stops.some(({ status }) => status === 'pending')) return [];
  return stops.flatMap(({ id, status, is_reopenable }) => {
    if (is_reopenable) return { type: 'stop_reopened', run: () => phone.actions.reopenStop(id) };
    return status === 'pending' ? { type: 'stop_underway', run: () => phone.actions.goToStop(id) } : [];
  });
}

function describeProgress(stops: DriverStop[]): unknown[] {
  return stops.map(({ status, attempt_count, attempt }) => [
    status,
    attempt_count,
    attempt?.scans.length,
    attempt?.receipt?.captured_at,
    attempt?.feedback?.created_at,
  ]);
}

function listReceivedActions(server: FakeDriverServer): ActionRecord[] {
  return server.actions.map((action) => {
    const feedbackKeys = action.type === 'feedback' ? action.feedback.photo_keys : [];
    const keys = action.type === 'receipt' ? [action.receipt.image_key ?? ''] : feedbackKeys;
    return { type: action.type, at: action.at, images: keys.map((key) => server.media.get(key) ?? 'not uploaded') };
  });
}

test('each action reaches the server once, in order, with its original time and its own images', async () => {
  const property = fc.asyncProperty(daySteps, requestFates, async (steps, fates) => {
    await AsyncStorage.clear();
    const { phone, server } = await launchDriverPhone(STOP_COUNT);
    const remainingFates = [...fates];
    let launchCount = 0;
    server.getFault = async () => {
      const { delayMs = 0, fault } = remainingFates.shift() ?? {};
      const launchCountAtStart = launchCount;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      // A killed app never handles its response.
      if (launchCount !== launchCountAtStart) await new Promise(() => undefined);
      if (fault === UNAUTHORIZED) phone.signOut();
      return fault;
    };

    const takenActions: ActionRecord[] = [];
    for (const [step, { choice, pauseMs, interruption }] of steps.entries()) {
      const choices = listChoices(phone, step);
      const chosen = choices[choice % choices.length];
      if (!chosen) break;
      takenActions.push({ type: chosen.type, at: new Date().toISOString(), images: chosen.images ?? [] });
      await chosen.run();
      const progress = describeProgress(getStops(phone));

      await advanceTime(pauseMs);
      if (interruption === 'refetch') phone.store.dispatch(api.util.invalidateTags(['tasks']));
      if (interruption === 'restart') {
        launchCount += 1;
        await phone.launch();
      }
      while (!phone.store.getState().session.token) await phone.signIn();
      // Whatever happened meanwhile, the screen shows the same work.
      expect(describeProgress(getStops(phone))).toEqual(progress);
    }

    remainingFates.length = 0;
    await advanceTime(5000);
    await phone.signIn();
    await advanceTime(300_000);
    expect(listReceivedActions(server)).toEqual(takenActions);
    expect(describeProgress(getStops(phone))).toEqual(describeProgress(server.tasks[0]?.stops ?? []));
  });

  await fc.assert(property, { seed: 20270112, numRuns: 40 });
});
