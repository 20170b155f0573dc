import type { Page } from '@playwright/test';

import type { Task, TaskSummaryPage } from '../src/store/api/generated';
import { expect, test, type TestCompany } from './support';
import { chooseDriver, chooseTaskAction, openMonitor } from './support/dispatcherApp';
import { getButton, getVisibleText } from './support/driverApp';
import { chooseAddress, confirmDialog, getField, pickDateTime, startStop } from './support/editorApp';

async function getOnlyTask(company: TestCompany, date = company.getDate()): Promise<Task> {
  const { items } = await company.dispatcher.send<TaskSummaryPage>('GET', `/tasks?delivery_date=${date}`);
  expect(items).toHaveLength(1);
  return company.getTask(items[0]!);
}

async function startTask(page: Page): Promise<void> {
  await getButton(page, 'New task').click();
  await getField(page, 'Reference').fill('R-2044');
}

async function saveTask(page: Page, buttonName: string): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(getField(page, 'Reference')).toBeHidden();
}

async function editPublishedTask(page: Page, task: Task): Promise<void> {
  await openMonitor(page, task);
  await chooseTaskAction(page, 'Edit task');
}

test('acceptance check 1: an empty company publishes its first task, with two stops', async ({ company, openApp }) => {
  const page = await openApp(company.dispatcher);
  await expect(page.getByText('No tasks yet — create your first task.')).toBeVisible();

  await startTask(page);
  await chooseDriver(page, company.driver.name);
  for (const address of ['7717 Everett Street, Arvada', '5634 Kipling Parkway, Arvada']) {
    await startStop(page);
    await chooseAddress(page, address, 'Exact address');
    await getButton(page, 'Save stop').click();
  }
  await saveTask(page, 'Publish');

  const taskCard = page.getByRole('button').filter({ hasText: 'R-2044' });
  await expect(taskCard).toContainText('Assigned');
  await expect(taskCard).toContainText('2 stops');
});

test('a stop is saved with a new customer and every detail', async ({ company, openApp }) => {
  const page = await openApp(company.dispatcher);
  await startTask(page);
  await getButton(page, 'Add stop').click();

  await getButton(page, /^Customer, /).click();
  await page.getByRole('searchbox').fill('Oak Hardware');
  await getButton(page, /^New customer/).click();
  await getField(page, 'Phone').fill('303 555 0142');
  await getButton(page, 'Save customer').click();
  await expect(getButton(page, 'Customer, Oak Hardware')).toBeVisible();
  await chooseAddress(page, '39.8123, -105.0912', 'These coordinates');
  await getField(page, 'Package code').fill('PK-1\nPK-2');
  await getButton(page, 'Scan codes').click();
  await getButton(page, 'Allow camera').click();
  await page.getByTestId('scanner-input').fill('PK-3');
  await page.keyboard.press('Enter');
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: 'Code' }).click();
  await pickDateTime(page, 'Latest', '12:30');
  await getField(page, 'Notes for the driver').fill('Side door');
  await getField(page, 'Recipient name').fill('Jo Rivera');
  await getField(page, 'Order reference').fill('PO-7');
  await getButton(page, 'Save stop').click();
  await saveTask(page, 'Save draft');

  expect((await getOnlyTask(company)).stops).toMatchObject([
    {
      customer: { name: 'Oak Hardware' },
      lat: 39.8123,
      lng: -105.0912,
      contact_phone: '+13035550142',
      expected_codes: ['PK-1', 'PK-2', 'PK-3'],
      allowed_receipt_modes: ['signature', 'code'],
      window_end: '12:30',
      notes: 'Side door',
      recipient_name: 'Jo Rivera',
      order_reference: 'PO-7',
    },
  ]);
});

test('an address with no match stays as typed, with a pin placed and dragged by hand', async ({ company, openApp }) => {
  const task = await company.createTask({ publish: false });
  const page = await openApp(company.dispatcher);
  await getVisibleText(page, task.ref).click();
  await startStop(page);

  await getField(page, 'Address').fill('Zzyqx Qwxv');
  await expect(page.getByText(/^No match/)).toBeVisible();
  const map = page.getByRole('group', { name: 'Map of the delivery point' });
  await map.click();
  await page.getByRole('img', { name: 'Delivery pin' }).hover();
  await page.mouse.down();
  const mapBox = (await map.boundingBox())!;
  await page.mouse.move(mapBox.x + mapBox.width - 20, mapBox.y + mapBox.height / 2, { steps: 10 });
  await page.mouse.up();
  await getButton(page, 'Save stop').click();
  await saveTask(page, 'Save draft');

  // The map starts on the first stop, so only the drag can put the pin east of it.
  const [firstStop, newStop] = (await company.getTask(task)).stops;
  expect(newStop?.address).toBe('Zzyqx Qwxv');
  expect(newStop!.lng! - firstStop!.lng!).toBeGreaterThan(0.001);
});

test('a past address fills in a new stop', async ({ company, openApp }) => {
  const [pastStop] = (await company.createTask({ date: company.getDate(1), stops: [{ notes: 'Ring twice' }] })).stops;
  const page = await openApp(company.dispatcher);
  await startTask(page);
  await startStop(page);

  await getVisibleText(page, pastStop!.address).click();

  await expect(getVisibleText(page, 'Pin confirmed')).toBeVisible();
  await expect(getField(page, 'Notes for the driver')).toHaveValue('Ring twice');
});

test('a save that fails offline keeps the form, and succeeds after reconnecting', async ({ company, openApp }) => {
  const page = await openApp(company.dispatcher);
  await startTask(page);

  await page.context().setOffline(true);
  await getButton(page, 'Save draft').click();
  await expect(page.getByText(/Can’t reach the server/)).toBeVisible();
  await page.context().setOffline(false);
  await saveTask(page, 'Save draft');

  expect((await getOnlyTask(company)).ref).toBe('R-2044');
});

test('a task that is edited after its response was lost is saved once', async ({ company, openApp }) => {
  const page = await openApp(company.dispatcher);
  await startTask(page);
  await chooseDriver(page, company.driver.name);
  await startStop(page);
  await chooseAddress(page, '7717 Everett Street, Arvada', 'Exact address');
  await getButton(page, 'Save stop').click();
  await page.route('**/tasks', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getButton(page, 'Publish').click();
  await expect(page.getByText(/Can’t reach the server/)).toBeVisible();

  await getField(page, 'Reference').fill('R-2045');
  await saveTask(page, 'Publish');

  expect(await getOnlyTask(company)).toMatchObject({ ref: 'R-2045', stops: [{ number: 1, withdrawn_at: null }] });
});

test('the suggested order is saved with the draft', async ({ company, openApp }) => {
  const latitudes = [39.81, 39.84, 39.82, 39.83];
  const task = await company.createTask({ publish: false, stops: latitudes.map((lat) => ({ lat, lng: -105.08 })) });
  const page = await openApp(company.dispatcher);
  await getVisibleText(page, task.ref).click();

  await getButton(page, 'Suggested order').click();
  await saveTask(page, 'Save draft');

  const savedLatitudes = (await company.getTask(task)).stops.map(({ lat }) => lat);
  expect([savedLatitudes, [...savedLatitudes].reverse()]).toContainEqual([39.81, 39.82, 39.83, 39.84]);
});

test('a deleted draft leaves the list', async ({ company, openApp }) => {
  const task = await company.createTask({ publish: false });
  const page = await openApp(company.dispatcher);
  await getVisibleText(page, task.ref).click();

  await getButton(page, 'Delete draft').click();
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('No tasks yet — create your first task.')).toBeVisible();
});

test('a running task has one stop withdrawn and another added', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  await company.driver.goToStop(task.stops[0]!);
  const page = await openApp(company.dispatcher);
  await editPublishedTask(page, task);

  await getButton(page, 'Options for stop 2').click();
  await getButton(page, 'Remove stop').click();
  await confirmDialog(page, 'Remove stop');
  await startStop(page);
  await chooseAddress(page, '39.82, -105.09', 'These coordinates');
  await getButton(page, 'Save stop').click();
  await saveTask(page, 'Save changes');

  const activeStops = (await company.getTask(task)).stops.filter((stop) => !stop.withdrawn_at);
  expect(activeStops.map(({ number, status }) => [number, status])).toEqual([
    [1, 'underway'],
    [3, 'pending'],
  ]);
});

test('two dispatchers edit one task, and merging keeps both changes', async ({ company, openApp }) => {
  const task = await company.createTask();
  const [firstPage, secondPage] = [await openApp(company.dispatcher), await openApp(company.admin)];
  await editPublishedTask(firstPage, task);
  await editPublishedTask(secondPage, task);
  await getField(firstPage, 'Reference').fill('R-9');
  await pickDateTime(secondPage, 'Delivery date', company.getDate(2));
  await saveTask(secondPage, 'Save changes');

  await getButton(firstPage, 'Save changes').click();
  await getVisibleText(firstPage, 'Merge changes').click();
  await expect(firstPage.getByText('Merge changes')).toBeHidden();
  await saveTask(firstPage, 'Save changes');

  expect(await company.getTask(task)).toMatchObject({ ref: 'R-9', delivery_date: company.getDate(2) });
});

test('a task is duplicated to another date', async ({ company, openApp }) => {
  const task = await company.createTask({ stops: 2 });
  const page = await openApp(company.dispatcher);
  await openMonitor(page, task);

  await chooseTaskAction(page, 'Duplicate');
  await pickDateTime(page, 'Delivery date', company.getDate(7));
  await saveTask(page, 'Publish');

  const copy = await getOnlyTask(company, company.getDate(7));
  expect(copy.stops.map(({ address }) => address)).toEqual(task.stops.map(({ address }) => address));
});
