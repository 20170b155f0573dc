import { DEPOT, expect, test } from './support';
import { chooseDriver, chooseTaskAction, getStopSheet, openMonitor } from './support/dispatcherApp';
import { getButton, getVisibleText, scanCode } from './support/driverApp';

test('the list filters by status, driver and day', async ({ company, openApp }) => {
  const lena = await company.addDriver('Lena Marsh');
  await company.createAcceptedTask({ ref: 'SAM-ACCEPTED' });
  await company.createTask({ ref: 'SAM-ASSIGNED' });
  await company.createTask({ ref: 'LENA-TODAY', driver: lena });
  await company.createTask({ ref: 'LENA-TOMORROW', driver: lena, date: company.getDate(1) });
  const page = await openApp(company.dispatcher);
  const references = getVisibleText(page, /^(SAM|LENA)-/);

  await page.getByRole('radio', { name: 'Assigned 2' }).click();
  await expect(references).toHaveCount(2);

  await getButton(page, 'Filter by driver').click();
  await page.getByRole('radio', { name: 'Lena Marsh' }).click();
  await expect(references).toHaveText(['LENA-TODAY']);

  await getButton(page, 'Next day').click();
  await expect(references).toHaveText(['LENA-TOMORROW']);
});

test('clearing a status filter brings the All pill back into view', async ({ company, openApp }) => {
  await company.createTask();
  const page = await openApp(company.dispatcher);
  await page.getByRole('radio', { name: 'Cancelled 0' }).click();

  await getButton(page, 'Clear filters').click();

  await expect(page.getByRole('radio', { name: 'All 1' })).toBeInViewport();
});

test('a draft that is published from a filtered list stays in view', async ({ company, openApp }) => {
  const draft = await company.createTask({ publish: false });
  const page = await openApp(company.dispatcher);
  await page.getByRole('radio', { name: /^Draft/ }).click();
  await getButton(page, new RegExp(draft.ref)).click();

  await getButton(page, 'Publish').click();

  await expect(getButton(page, new RegExp(draft.ref))).toContainText('Assigned');
});

test('a declined task is reassigned from its card', async ({ company, openApp }) => {
  const lena = await company.addDriver('Lena Marsh');
  const task = await company.createTask();
  await company.driver.decline(task, 'Van is in the workshop');
  const page = await openApp(company.dispatcher);

  await getButton(page, `Reassign ${task.ref}`).click();
  await chooseDriver(page, 'Lena Marsh');
  await getButton(page, 'Reassign task').click();

  await expect(page.getByRole('radio', { name: 'Assigned 1' })).toBeVisible();
  expect(await company.getTask(task)).toMatchObject({ status: 'assigned', driver: { id: lena.id } });
});

test('a task cancelled in the monitor shows as cancelled in the list', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask();
  const page = await openApp(company.dispatcher);
  await openMonitor(page, task);

  await chooseTaskAction(page, 'Cancel task');
  await getButton(page.getByRole('alertdialog'), 'Cancel task').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('radio', { name: 'Cancelled 1' })).toBeVisible();
});

test('the live map follows a driver’s progress and opens the task', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  const page = await openApp(company.dispatcher);
  await page.getByRole('tab', { name: 'Live' }).click();
  await expect(getVisibleText(page, 'No one is on the road')).toBeVisible();

  await company.driver.deliver(task.stops[0]!);
  await company.driver.goToStop(task.stops[1]!);
  await company.driver.sendPosition(task.stops[1]!, DEPOT);

  await expect(getVisibleText(page, '1 of 2 stops').last()).toBeVisible();
  await getButton(page, 'Position of Sam Okafor').click();
  await expect(page.getByRole('heading', { name: task.ref })).toBeVisible();
});

test('search finds a stop of another day by its phone', async ({ company, openApp }) => {
  const task = await company.createTask({ date: company.getDate(3), stops: [{}, { contact_phone: '+13035550123' }] });
  const page = await openApp(company.dispatcher);

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('(303) 555-0123');
  await getVisibleText(page, 'Priya Nair').click();

  await expect(getStopSheet(page, task.stops[1]!)).toContainText('(303) 555-0123');
});

test('search finds a stop by a scanned package', async ({ company, openApp }) => {
  await company.createTask({ stops: [{ expected_codes: ['PK-88190'] }, { expected_codes: ['PK-88213'] }] });
  const page = await openApp(company.dispatcher);
  await page.evaluate(() => localStorage.setItem('dropslip.cameraPermission', 'granted'));

  await getButton(page, 'Search').click();
  await getButton(page, 'Scan a package').click();
  await scanCode(page, ']C1pk-88213');

  await expect(getVisibleText(page, 'Priya Nair')).toBeVisible();
  await expect(getVisibleText(page, 'Harbor Café')).toBeHidden();
});
