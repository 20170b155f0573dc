import { expect, test } from './support';
import {
  chooseDriver,
  chooseTaskAction,
  getStopRow,
  getStopSheet,
  openAttention,
  openMonitor,
  openStop,
} from './support/dispatcherApp';
import {
  arriveAtStop,
  completeWithSignature,
  getButton,
  getGoButton,
  getVisibleText,
  openRun,
} from './support/driverApp';

test('chosen stops move to a running task', async ({ company, openApp }) => {
  const lena = await company.addDriver('Lena Marsh');
  const task = await company.createAcceptedTask({ stops: 3 });
  const target = await company.createAcceptedTask({ driver: lena });
  await company.driver.deliver(task.stops[0]!);
  await lena.goToStop(target.stops[0]!);
  const page = await openApp(company.dispatcher);
  await openMonitor(page, task);

  await chooseTaskAction(page, 'Move stops');
  await page.getByRole('checkbox', { name: 'Priya Nair' }).click();
  await getButton(page, 'Task, Choose').click();
  await page.getByRole('radio', { name: 'Lena Marsh' }).click();
  await getButton(page, 'Move 1 stop').click();

  await expect(getStopRow(page, task.stops[2]!)).toContainText('Moved');
  expect((await company.getTask(target)).stops.map((stop) => stop.name)).toEqual(['Harbor Café', 'Olde Town Books']);
});

test('a broken-down van’s stops move to a new task, linked to their originals', async ({ company, openApp }) => {
  await company.addDriver('Lena Marsh');
  const task = await company.createAcceptedTask({ stops: 2 });
  await company.driver.goToStop(task.stops[0]!);
  const page = await openApp(company.dispatcher);
  await openMonitor(page, task);

  await chooseTaskAction(page, 'Move stops');
  await page.getByRole('radio', { name: 'New task' }).click();
  await chooseDriver(page, 'Lena Marsh');
  await getButton(page, 'Move 2 stops').click();
  const sheet = await openStop(page, task.stops[0]!);
  await getButton(sheet, /T-101-B · Pending/).click();

  await expect(page.getByRole('heading', { name: 'T-101-B' })).toBeAttached();
  await expect(getStopSheet(page, task.stops[0]!)).toContainText('T-101 · Moved');
});

test('a failed stop leaves the attention list once it is rescheduled', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask();
  await company.driver.fail(task.stops[0]!);
  const page = await openApp(company.dispatcher);
  await openAttention(page);

  await getButton(page, 'Reschedule, Failed at Harbor Café').click();
  await getButton(page, 'Reschedule').click();

  await expect(getVisibleText(page, 'Nothing needs your attention')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Next day').click();
  await expect(getVisibleText(page, 'T-101-B')).toBeVisible();
});

test('a dismissed attention item stays away after a restart', async ({ company, openApp }) => {
  await company.createTask();
  await company.createTask();
  const page = await openApp(company.dispatcher);
  await openAttention(page);

  await getButton(page, 'Dismiss, T-101 is not accepted yet').click();
  await expect(getVisibleText(page, 'T-101 is not accepted yet')).toBeHidden();
  await page.reload();

  await expect(getVisibleText(page, '1 thing needs your attention')).toBeVisible();
});

test('the office records a delivery with a slip photo', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask();
  const page = await openApp(company.dispatcher);
  await page.evaluate(() => localStorage.setItem('dropslip.cameraPermission', 'granted'));
  await openMonitor(page, task);
  const sheet = await openStop(page, task.stops[0]!);

  await getButton(sheet, 'Record outcome').click();
  await page.getByRole('textbox', { name: 'Reason for this change' }).fill('The phone died');
  await getButton(page, 'Add a slip photo (optional)').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Save outcome').click();

  await expect(sheet).toContainText('Recorded by office');
  await expect(getButton(sheet, 'Enlarge: Photo of slip')).toBeVisible();
});

test('a corrected outcome keeps the original in the history', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  await company.driver.deliver(task.stops[0]!);
  const page = await openApp(company.dispatcher);
  await openMonitor(page, task);
  const sheet = await openStop(page, task.stops[0]!);

  await getButton(sheet, 'Correct outcome').click();
  await page.getByRole('radio', { name: 'Pending' }).click();
  await page.getByRole('textbox', { name: 'Reason for this change' }).fill('Completed the wrong stop');
  await getButton(page, 'Save outcome').click();
  await getButton(sheet, /Corrected by the office/).click();

  await expect(sheet).toContainText('Grace Liu');
  expect((await company.getTask(task)).stops[0]!.status).toBe('pending');
});

test('proof collected offline for a cancelled task is applied from its conflict', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  const stop = task.stops[0]!;
  const nextStop = task.stops[1]!;
  const driverPage = await openApp(company.driver);
  await openRun(driverPage);
  await expect(getGoButton(driverPage, stop)).toBeVisible();
  await driverPage.context().setOffline(true);
  await company.dispatcher.send('POST', `/tasks/${task.id}/cancel`);
  await arriveAtStop(driverPage, stop);
  await completeWithSignature(driverPage, 'Grace Liu');
  await expect(getGoButton(driverPage, nextStop)).toBeVisible();
  await driverPage.context().setOffline(false);

  const page = await openApp(company.dispatcher);
  await openAttention(page);
  await getButton(page, 'Review proof, Sync conflict at Harbor Café').click();
  const sheet = getStopSheet(page, stop);
  await expect(sheet).toContainText('Grace Liu');
  await getButton(sheet, 'Apply').click();

  await expect(sheet.getByText('Sync conflict')).toBeHidden();
  expect(await company.getTask(task)).toMatchObject({ status: 'cancelled', stops: [{ status: 'delivered' }, {}] });
});
