import type { Page } from '@playwright/test';

import type { EventPage, StopDetail, Task } from '../src/store/api/generated';
import { expect, test, type TestCompany } from './support';
import { arriveAtStop, completeWithSignature, getButton, getVisibleText, openRun } from './support/driverApp';
import { getInstallationUrls } from './support/installation';

const DELIVERY_EVENT_TYPES = ['stop_underway', 'arrived', 'receipt', 'completed'];

/** Goes offline with the task's run open, and delivers its first stop. */
async function deliverOffline(page: Page, task: Task): Promise<void> {
  await openRun(page);
  await page.context().setOffline(true);
  await arriveAtStop(page, task.stops[0]!);
  await completeWithSignature(page, 'Grace Liu');
  await expect(getVisibleText(page, '1 of 2 stops done')).toBeVisible();
}

async function listStopEvents(company: TestCompany, task: Task) {
  const { items } = await company.dispatcher.send<EventPage>('GET', `/tasks/${task.id}/events`);
  // The timeline lists the latest event first.
  return items.filter(({ stop }) => stop !== null).reverse();
}

async function waitForDelivery(company: TestCompany, task: Task): Promise<void> {
  await expect.poll(async () => (await company.getTask(task)).stops[0]?.status, { timeout: 45_000 }).toBe('delivered');
}

test('acceptance check 9: offline sync', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  const page = await openApp(company.driver);

  await deliverOffline(page, task);
  await expect(getButton(page, 'Offline · 4 updates saved on this phone')).toBeVisible();
  expect(await listStopEvents(company, task)).toEqual([]);

  const reconnectedAt = Date.now();
  await page.context().setOffline(false);
  await waitForDelivery(company, task);

  const events = await listStopEvents(company, task);
  expect(events.map(({ type }) => type)).toEqual(DELIVERY_EVENT_TYPES);
  expect(events.filter(({ at }) => Date.parse(at) > reconnectedAt)).toEqual([]);
  await expect(getButton(page, /^Offline/)).toBeHidden();
});

test('a stop completed offline survives a restart with no network, then syncs', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  const page = await openApp(company.driver);
  await deliverOffline(page, task);

  // A phone has the app installed, but the browser must download it again, so only the API stays unreachable.
  const apiPattern = `${getInstallationUrls().api}/**`;
  await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(false);
  await page.reload();
  await openRun(page);
  await expect(getVisibleText(page, '1 of 2 stops done')).toBeVisible();
  await expect(getButton(page, 'Offline · 4 updates saved on this phone')).toBeVisible();

  await page.unroute(apiPattern);
  await waitForDelivery(company, task);

  expect((await listStopEvents(company, task)).map(({ type }) => type)).toEqual(DELIVERY_EVENT_TYPES);
});

test('proof for a task cancelled while the driver is offline is sent to the office', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  const page = await openApp(company.driver);
  await deliverOffline(page, task);
  await company.dispatcher.send('POST', `/tasks/${task.id}/cancel`);

  await page.context().setOffline(false);
  await getButton(page, 'Sent to the office · 1 stop to review').click();

  await expect(getVisibleText(page, 'The office cancelled this task.')).toBeVisible();
  const { attempts } = await company.dispatcher.send<StopDetail>('GET', `/office/stops/${task.stops[0]?.id}`);
  expect(attempts).toMatchObject([{ conflict_status: 'open', receipt: { receiver_name: 'Grace Liu' } }]);
});

test('proof waits while its driver has another role, and syncs once they are a driver again', async ({
  company,
  openApp,
}) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  const page = await openApp(company.driver);
  await deliverOffline(page, task);
  const rolePath = `/members/${company.driver.id}/role`;
  await company.admin.send('PUT', rolePath, { role: 'dispatcher' });

  await page.context().setOffline(false);
  await getButton(page, 'Show updates').click();
  await expect(getVisibleText(page, 'Stop completed')).toBeVisible();

  await company.admin.send('PUT', rolePath, { role: 'driver' });
  await waitForDelivery(company, task);

  expect((await listStopEvents(company, task)).map(({ type }) => type)).toEqual(DELIVERY_EVENT_TYPES);
});

test('a stop that goes underway gives the office a position and an ETA', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  const page = await openApp(company.driver);
  await openRun(page);

  await getButton(page, /^Go to this stop/)
    .first()
    .click();

  await expect.poll(async () => (await company.getTask(task)).stops.filter(({ eta }) => eta).length).toBe(2);
  const { position } = await company.dispatcher.send<{ position: unknown }>('GET', `/tasks/${task.id}/position`);
  expect(position).toMatchObject({ stop_id: expect.any(String) });
});
