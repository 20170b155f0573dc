import { expect, test } from './support';
import { getVisibleText } from './support/driverApp';
import { getInstallationUrls } from './support/installation';

test('with websockets blocked, the task list still follows changes', async ({ company, openApp }) => {
  const firstTask = await company.createTask();
  const page = await openApp(company.dispatcher);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(getVisibleText(page, firstTask.ref)).toBeVisible();

  const secondTask = await company.createTask();

  await expect(getVisibleText(page, secondTask.ref)).toBeVisible();
});

test('with the server unreachable, a restart opens the cached task list', async ({ company, openApp }) => {
  const task = await company.createTask();
  const page = await openApp(company.dispatcher);
  await page.waitForFunction((ref) => localStorage.getItem('persist:readCache')?.includes(ref), task.ref);

  await page.route(`${getInstallationUrls().api}/**`, (route) => route.abort());
  await page.reload();

  await expect(getVisibleText(page, task.ref)).toBeVisible();
});
