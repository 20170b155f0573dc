import type { Locator, Page } from '@playwright/test';

import type { StopInput, Task } from '../src/store/api/generated';
import { expect, test, type TestCompany } from './support';
import { openMonitor, openStop, openTimeline } from './support/dispatcherApp';
import {
  arriveAtStop,
  completeWithSignature,
  getButton,
  getGoButton,
  getVisibleText,
  openArrivedStop,
  openRun,
  reportIssue,
  scanCode,
} from './support/driverApp';
import { expectImageToLoad } from './support/images';

/** The task has a second stop, so that finishing the first does not end it. */
async function createArrivedTask(company: TestCompany, firstStop: StopInput = {}): Promise<Task> {
  const task = await company.createAcceptedTask({ stops: [firstStop, {}] });
  await company.driver.arrive(task.stops[0]);
  return task;
}

async function openFirstStop(officePage: Page, task: Task): Promise<Locator> {
  await openMonitor(officePage, task);
  return openStop(officePage, task.stops[0]);
}

async function saveCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Receipt code' }).fill(code);
  await getButton(page, 'Save').click();
}

async function takePhoto(page: Page): Promise<void> {
  await getButton(page, 'Allow camera').click();
  await getButton(page, 'Take photo').click();
}

test('acceptance check 6: allowed receipt modes', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: [{ allowed_receipt_modes: ['signature'] }] });
  const driverPage = await openApp(company.driver);
  await openRun(driverPage);

  await arriveAtStop(driverPage, task.stops[0]);
  await expect(getButton(driverPage, /^(Signature|Photo of slip|Code)$/)).toHaveText([/Signature/]);
  await completeWithSignature(driverPage, 'Grace Liu');
  await expect(getButton(driverPage, /100 Everett Street/)).toContainText('Delivered');

  const customerPage = await openApp(company.customer);
  await getButton(customerPage, /100 Everett Street/).click();
  await expect(getVisibleText(customerPage, 'Signed by Grace Liu')).toBeVisible();
  await expectImageToLoad(getButton(customerPage, 'Enlarge the receipt').locator('img'));
});

test('acceptance check 7: failed stop', async ({ company, openApp }) => {
  const task = await createArrivedTask(company);
  const driverPage = await openApp(company.driver);
  await openArrivedStop(driverPage);

  await reportIssue(driverPage, 'Recipient absent', 'Failed', 'Shutter down, no answer');
  await getButton(driverPage, 'Complete').click();

  await expect(getButton(driverPage, /100 Everett Street/)).toContainText('Failed');
  await expect.poll(async () => (await company.getTask(task)).stops[0].status).toBe('failed');
  const stopSheet = await openFirstStop(await openApp(company.dispatcher), task);
  await expect(stopSheet).toContainText('Recipient absent');
  await expect(stopSheet).toContainText('Shutter down, no answer');
});

test('acceptance check 8: scanning', async ({ company, openApp }) => {
  const task = await createArrivedTask(company, { expected_codes: ['PK-88213', 'PK-88214'] });
  const driverPage = await openApp(company.driver);
  await openArrivedStop(driverPage);
  await getButton(driverPage, 'Scan').click();
  await getButton(driverPage, 'Allow camera').click();

  await scanCode(driverPage, 'PK-88213');
  await scanCode(driverPage, 'ZZ-404');

  await expect(getVisibleText(driverPage, /^Scanned \d+:\d\d\s[AP]M$/)).toHaveCount(1);
  await expect(getVisibleText(driverPage, 'Not for this stop')).toBeVisible();
  const stopSheet = await openFirstStop(await openApp(company.dispatcher), task);
  await expect(stopSheet).toContainText('1 of 2 scanned');
  await expect(stopSheet).toContainText(/ZZ-404.*Not expected/);
});

test('acceptance check 11: location denied', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask();
  const driverPage = await openApp(company.driver, { location: null });
  await openRun(driverPage);
  await getGoButton(driverPage, task.stops[0]).click();

  await getButton(driverPage, 'Arrive').click();

  await expect(getVisibleText(driverPage, /· No location$/)).toBeVisible();
  const officePage = await openApp(company.dispatcher);
  await openMonitor(officePage, task);
  await openTimeline(officePage);
  await expect(getVisibleText(officePage, 'Arrived at Harbor Café')).toBeVisible();
  await expect(getVisibleText(officePage, 'No location')).toBeVisible();
});

test('an arrival far from the pin is confirmed, and flagged to the office', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask();
  await company.driver.goToStop(task.stops[0]);
  const driverPage = await openApp(company.driver);
  await openRun(driverPage);

  await getButton(driverPage, 'Arrive').click();
  await getButton(driverPage.getByRole('alertdialog', { name: 'Far from delivery point' }), 'Arrive here').click();

  const stopSheet = await openFirstStop(await openApp(company.dispatcher), task);
  await expect(stopSheet).toContainText(/Arrived 9\d\d m from the pin/);
});

test('a wrong receipt code is shown at once, and the retyped one is verified', async ({ company, openApp }) => {
  const task = await createArrivedTask(company, { allowed_receipt_modes: ['code'] });
  const driverPage = await openApp(company.driver);
  await openArrivedStop(driverPage);
  await getButton(driverPage, 'Code').click();

  // The server's codes have 6 digits, so 4 can never match.
  await saveCode(driverPage, '1234');
  await getButton(driverPage, 'Retype').click();
  await saveCode(driverPage, task.stops[0].receipt_code ?? '');

  await expect(getVisibleText(driverPage, 'Code verified')).toBeVisible();
  await getButton(driverPage, 'Complete').click();
  await expect(await openFirstStop(await openApp(company.dispatcher), task)).toContainText('Code verified');
});

test('a code entered offline completes the stop, and its mismatch is flagged later', async ({ company, openApp }) => {
  const task = await createArrivedTask(company, { allowed_receipt_modes: ['code'] });
  const driverPage = await openApp(company.driver);
  await openArrivedStop(driverPage);
  await driverPage.context().setOffline(true);
  await getButton(driverPage, 'Code').click();

  await saveCode(driverPage, '1234');
  await getButton(driverPage, 'Complete').click();
  await expect(getVisibleText(driverPage, '1 of 2 stops done')).toBeVisible();
  await driverPage.context().setOffline(false);

  await expect(await openFirstStop(await openApp(company.dispatcher), task)).toContainText('Code did not match');
});

test('a photo of the slip reaches the office with its remark', async ({ company, openApp }) => {
  const task = await createArrivedTask(company, { allowed_receipt_modes: ['photo_slip'] });
  const driverPage = await openApp(company.driver);
  await openArrivedStop(driverPage);

  await getButton(driverPage, 'Photo of slip').click();
  await takePhoto(driverPage);
  await getButton(driverPage, 'Use the name Harbor Café').click();
  await getButton(driverPage, 'Add a remark').click();
  await driverPage.getByRole('textbox', { name: 'Remark' }).fill('box dented');
  await getButton(driverPage, 'Save').click();
  await getButton(driverPage, 'Complete').click();

  const stopSheet = await openFirstStop(await openApp(company.dispatcher), task);
  await expect(stopSheet).toContainText('Remark: box dented');
  await expectImageToLoad(stopSheet.locator('img').first());
});

test('a partial delivery reaches the office with its photo and its packages', async ({ company, openApp }) => {
  const task = await createArrivedTask(company, { expected_codes: ['PK-1', 'PK-2'] });
  const driverPage = await openApp(company.driver);
  await openArrivedStop(driverPage);

  await getButton(driverPage, 'Report issue').click();
  await driverPage.getByRole('radio', { name: 'Partial' }).first().click();
  await getButton(driverPage, 'Add a photo').click();
  await takePhoto(driverPage);
  await driverPage.getByRole('checkbox', { name: 'PK-2' }).click();
  await getButton(driverPage, 'Send report').click();
  await completeWithSignature(driverPage, 'Grace Liu');
  await getButton(driverPage, 'Complete anyway').click();

  await expect.poll(async () => (await company.getTask(task)).stops[0].status).toBe('partial');
  const stopSheet = await openFirstStop(await openApp(company.dispatcher), task);
  await expect(stopSheet).toContainText('Not delivered: PK-2');
  await expect(stopSheet.locator('img')).toHaveCount(2);
});

test('a failure is withdrawn when the door opens, and the history keeps it', async ({ company, openApp }) => {
  const task = await createArrivedTask(company);
  const driverPage = await openApp(company.driver);
  await openArrivedStop(driverPage);
  await reportIssue(driverPage, 'Recipient absent', 'Failed');

  await getButton(driverPage, 'Withdraw').click();
  await getButton(driverPage, 'Withdraw report').click();
  await completeWithSignature(driverPage, 'Grace Liu');

  const officePage = await openApp(company.dispatcher);
  await openMonitor(officePage, task);
  await openTimeline(officePage);
  await expect(getVisibleText(officePage, 'Delivered to Harbor Café')).toBeVisible();
  await expect(getVisibleText(officePage, 'Issue withdrawn at Harbor Café')).toBeVisible();
});
