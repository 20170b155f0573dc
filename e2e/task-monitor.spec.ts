import { DEPOT, expect, test } from './support';
import { getStopRow, openMonitor, openStop, openTimeline } from './support/dispatcherApp';
import { getButton, getVisibleText } from './support/driverApp';

const MINUTE_MS = 60_000;

test('an open monitor follows the driver’s work', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  const page = await openApp(company.dispatcher);
  await openMonitor(page, task);
  await openTimeline(page);

  await company.driver.deliver(task.stops[0]!);

  await expect(getVisibleText(page, 'Delivered to Harbor Café')).toBeVisible();
  await expect(getButton(page, 'Stop 1, Delivered')).toBeVisible();
});

test('a stop’s signature loads in the viewer', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask();
  await company.driver.deliver(task.stops[0]!);
  const page = await openApp(company.dispatcher);
  await openMonitor(page, task);

  const sheet = await openStop(page, task.stops[0]!);
  await getButton(sheet, /^Enlarge/).click();

  const image = page.getByRole('dialog', { name: 'Signature · Grace Liu' }).locator('img');
  await expect.poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(0);
});

test('one tap moves the pin to a far arrival', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask();
  await company.driver.arrive(task.stops[0]!, DEPOT);
  const page = await openApp(company.dispatcher);
  await openMonitor(page, task);

  const sheet = await openStop(page, task.stops[0]!);
  await getButton(sheet, /Move pin$/).click();

  await expect(sheet).toContainText('The pin is now there');
  expect((await company.getTask(task)).stops[0]!).toMatchObject(DEPOT);
});

test('15 minutes with no position show its age and a stale ETA', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask();
  const stop = task.stops[0]!;
  const page = await openApp(company.dispatcher);
  await company.driver.goToStop(stop);
  const eta = new Date(Date.now() + 30 * MINUTE_MS).toISOString();
  await company.driver.sendPosition(stop, DEPOT, { etas: [{ stop_id: stop.id, eta }] });

  await page.clock.setSystemTime(Date.now() + 15 * MINUTE_MS);
  // While Playwright installs its clock, a running page can read 1970 as today.
  await page.reload();
  await openMonitor(page, task);

  await expect(getVisibleText(page, /^Sam Okafor · seen 1\d min ago$/)).toBeVisible();
  await expect(getStopRow(page, stop)).toContainText(/ETA last updated 1\d min ago/);
});
