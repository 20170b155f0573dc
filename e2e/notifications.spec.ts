import { expect, test } from './support';

test('a declined task is listed under the bell, and opens its monitor', async ({ company, openApp }) => {
  const task = await company.createTask();
  await company.driver.decline(task, 'Van is in the workshop');
  const page = await openApp(company.dispatcher);

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /^Unread, Sam Okafor declined T-101/ }).click();

  await expect(page.getByRole('heading', { name: task.ref, exact: true })).toBeVisible();
});

test('marking all as read clears the count on the bell', async ({ company, openApp }) => {
  await company.createTask();
  await company.createTask();
  const page = await openApp(company.driver);
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();

  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
