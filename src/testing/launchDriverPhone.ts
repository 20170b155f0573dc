import { buildDriverStop, buildDriverTask } from './driverFixtures';
import { FakeDriverPhone } from './fakeDriverPhone';
import { FakeDriverServer } from './fakeDriverServer';

/** 10:00 in the test company's time zone. */
export const LAUNCH_TIME = '2027-01-12T15:00:00.000Z';

/** Switches to fake timers, and launches a phone that has fetched today's accepted task. */
export async function launchDriverPhone(stopCount = 3): Promise<{ phone: FakeDriverPhone; server: FakeDriverServer }> {
  jest.useFakeTimers({ now: new Date(LAUNCH_TIME) });
  const stops = Array.from({ length: stopCount }, (_, index) =>
    buildDriverStop(index + 1, { expected_codes: [`PK-${index + 1}`] }),
  );
  const server = new FakeDriverServer([buildDriverTask({ stops })]);
  const phone = new FakeDriverPhone(server);
  await phone.launch();
  return { phone, server };
}
