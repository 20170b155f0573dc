import { expect, test } from './support';
import { openMonitor, openTimeline } from './support/dispatcherApp';
import { getButton, getGoButton, getVisibleText, openRun } from './support/driverApp';

const LIVE_UPDATE_TIMEOUT_MS = 5000;

test('acceptance check 2: accept a task', async ({ company, openApp }) => {
  const task = await company.createTask();
  const driverPage = await openApp(company.driver);
  const officePage = await openApp(company.dispatcher);
  await openMonitor(officePage, task);
  await openTimeline(officePage);
  await expect(getVisibleText(officePage, 'Published to Sam Okafor')).toBeVisible();

  await getButton(driverPage, 'Accept').click();

  // The status chip and the timeline's event.
  await expect(getVisibleText(officePage, 'Accepted')).toHaveCount(2, { timeout: LIVE_UPDATE_TIMEOUT_MS });
  await expect(officePage.getByRole('alert')).toContainText(/Sam.* accepted T-101/);
  await expect(getVisibleText(driverPage, 'Accepted')).toBeVisible();
});

test('acceptance check 3: decline a task', async ({ company, openApp }) => {
  const task = await company.createTask();
  const driverPage = await openApp(company.driver);

  await getButton(driverPage, 'Decline').click();
  await getButton(driverPage, 'Decline task').click();
  await expect(getVisibleText(driverPage, 'Give a reason to decline this task.')).toBeVisible();
  expect((await company.getTask(task)).status).toBe('assigned');

  await driverPage.getByRole('textbox', { name: 'Reason' }).fill('The van is in the shop');
  await getButton(driverPage, 'Decline task').click();
  await expect(getVisibleText(driverPage, 'No tasks right now')).toBeVisible();

  const officePage = await openApp(company.dispatcher);
  await openMonitor(officePage, task);
  await expect(getVisibleText(officePage, 'Declined').first()).toBeVisible();
  await expect(getVisibleText(officePage, /The van is in the shop/).first()).toBeVisible();
});

test('acceptance check 4: a task for a future date cannot be started', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ date: company.getDate(1) });
  const page = await openApp(company.driver);

  await getButton(page, /^T-101/).click();

  await expect(getGoButton(page, task.stops[0])).toBeDisabled();
  await expect(getVisibleText(page, /^Scheduled for \w{3}, \w{3} \d{1,2}/)).toBeVisible();
});

test('acceptance check 5: free stop order', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 3 });
  const page = await openApp(company.driver);
  await openRun(page);

  await getGoButton(page, task.stops[2]).click();

  await expect(getVisibleText(page, 'Underway')).toBeVisible();
  await expect
    .poll(() => company.getTask(task))
    .toMatchObject({
      status: 'in_progress',
      stops: [{ status: 'pending' }, { status: 'pending' }, { status: 'underway' }],
    });
  await expect(getButton(page, /^Go to this stop/)).toHaveCount(0);
  await getButton(page, /100 Everett Street/).click();
  await expect(getGoButton(page, task.stops[0])).toBeDisabled();
});

test('a task cancelled while the list is open leaves it, and the driver is told', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask();
  const page = await openApp(company.driver);
  await expect(getButton(page, 'Start')).toBeVisible();
  await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();

  await company.dispatcher.send('POST', `/tasks/${task.id}/cancel`);

  await expect(page.getByRole('alert')).toContainText('T-101 was cancelled');
  await expect(getVisibleText(page, 'No tasks right now')).toBeVisible();
});

test('a task reassigned while its run is open says so, and leads back to the list', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask();
  const otherDriver = await company.addDriver('Lena Fischer');
  const page = await openApp(company.driver);
  await openRun(page);

  await company.dispatcher.send('POST', `/tasks/${task.id}/reassign`, { driver_id: otherDriver.id });

  await expect(getVisibleText(page, 'This task is no longer on your list')).toBeVisible();
  await getButton(page, 'Back to my tasks').click();
  await expect(getVisibleText(page, 'No tasks right now')).toBeVisible();
});
