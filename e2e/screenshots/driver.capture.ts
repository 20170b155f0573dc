import { setLocation } from '../support';
import type { BusyDay } from '../support/busyDay';
import { drawSignature, scanCode } from '../support/driverApp';
import { LONG_NAMES, test } from './support';
import type { Phone } from './support/phone';

async function arriveAtUnderwayStop(phone: Phone, { task }: BusyDay): Promise<void> {
  await setLocation(phone.page, task.stops[3]);
  await phone.tap('driver:tasks.continue', 'driver:arrive.action');
}

test('driver with no tasks', async ({ company, openPhone }) => {
  const phone = await openPhone(company.driver);
  await phone.capture('driver-tasks-empty');
  await phone.captureAfter('history-empty', 'device:tabs.History');
  await phone.captureAfter('sync-empty', 'device:tabs.Settings', 'settings:sync.title');
});

test('driver tasks', async ({ day, openPhone }) => {
  const phone = await openPhone(day.driver, { isLoading: true });
  await phone.captureLoadStates('driver-tasks');
  await phone.captureOffline('driver-tasks');
  await phone.captureSheet('decline', 'driver:tasks.decline');
  await phone.captureAfter('run-scheduled', 'driver:tasks.scheduledFor');
  await phone.goBack();
  await phone.tapText('T-103');
  await phone.capture('run-assigned');
  await phone.goBack();
  await phone.captureLoadStates('history', () => phone.tap('device:tabs.History'));
  await phone.captureLoadStates('past-task', () => phone.tapText('T-101'));
});

test('driver run', async ({ day, openPhone }) => {
  const phone = await openPhone(day.driver);
  await phone.captureAfter('run', 'driver:tasks.continue');
  await phone.capture('run-end', { atEnd: true });
  await phone.captureSheet('run-sort', 'driver:sort.suggested');
  await phone.tapText('Ridge Dental');
  await phone.captureSheet('run-stop');
  await phone.tapText('112 Kipling');
  await phone.captureSheet('run-stop-failed');
  await phone.tapText('100 Everett');
  await phone.captureSheet('run-stop-delivered');
  await phone.captureAfter('run-menu', 'common:actions.more');
  await phone.captureAfter('run-end-route', 'driver:endRoute.action');
  await phone.captureAfter('run-map', 'driver:endRoute.cancel', 'driver:map.open');
  await phone.goBack();
  await phone.captureAfter('arrive-far', 'driver:arrive.action');
  await phone.captureAfter('run-idle', 'driver:arrive.farCancel', 'driver:run.chooseAnother');
  await phone.captureAfter('run-map-idle', 'driver:map.open');
  await phone.goBack();
  await phone.tap('common:actions.more', 'driver:endRoute.action');
  await phone.captureAfter('run-ended', 'driver:endRoute.action');
});

test('driver stop', async ({ day, openPhone }) => {
  const phone = await openPhone(day.driver);
  await arriveAtUnderwayStop(phone, day);
  await phone.capture('execution');
  await phone.captureAfter('scanner-permission', 'driver:stop.scan');
  await phone.tap('driver:camera.allow');
  await scanCode(phone.page, LONG_NAMES.code);
  await scanCode(phone.page, 'PK-88302');
  await phone.capture('scanner');
  await phone.captureSheet('scanner-manual', 'driver:scanner.typeCode');
  await phone.captureAfter('receipt-code', 'common:actions.done', 'common:receiptMode.code');
  await phone.captureAfter('camera', 'common:actions.back', 'common:receiptMode.photo_slip');
  await phone.captureAfter('receipt-slip', 'common:actions.close');
  await phone.captureAfter('receipt-signature', 'common:actions.back', 'common:receiptMode.signature');
  await phone.captureAfter('receipt-signature-invalid', 'common:actions.save');
  await phone.fill('driver:receipt.receiverName', LONG_NAMES.recipient);
  await drawSignature(phone.page);
  await phone.tap('common:actions.save');
  await phone.find('driver:receipt.retake').waitFor();
  await phone.capture('execution-signed', { atEnd: true });
  await phone.captureAfter('execution-unscanned', 'driver:complete.action');
  await phone.captureAfter('run-after-stop', 'driver:complete.unscannedConfirm');
});

test('driver issue', async ({ day, openPhone }) => {
  const phone = await openPhone(day.driver);
  await arriveAtUnderwayStop(phone, day);
  await phone.captureAfter('issue', 'driver:feedback.title');
  await phone.tap('common:feedbackCategory.damaged', 'driver:feedback.addPhoto', 'driver:camera.allow');
  await phone.tap('driver:camera.shutter', 'common:feedbackOutcome.partial');
  await phone.capture('issue-partial', { atEnd: true });
  await phone.tap('common:feedbackOutcome.failed', 'driver:feedback.send');
  await phone.capture('execution-issue', { atEnd: true });
});

test('driver receipt by code and by photo', async ({ company, openPhone }) => {
  const { stops } = await company.createAcceptedTask({ stops: [{ allowed_receipt_modes: ['photo_slip', 'code'] }] });
  await company.driver.arrive(stops[0]);
  const phone = await openPhone(company.driver);
  await phone.captureAfter('run-arrived', 'driver:tasks.continue');
  await phone.captureAfter('execution-two-modes', 'driver:run.continueDelivery');
  await phone.tap('common:receiptMode.code');
  await phone.fill('driver:receipt.code', '1234');
  await phone.network.setMode('hold');
  await phone.captureAfter('receipt-code-checking', 'common:actions.save');
  await phone.network.setMode('pass');
  await phone.find('driver:receipt.codeMismatch').waitFor();
  await phone.capture('receipt-code-mismatch');
  await phone.captureAfter('execution-code-mismatch', 'driver:receipt.keepCode');
  await phone.captureAfter('execution-retake', 'driver:receipt.retake');
  await phone.captureAfter('camera-permission', 'common:receiptMode.photo_slip');
  await phone.captureAfter('receipt-slip-taken', 'driver:camera.allow', 'driver:camera.shutter');
  await phone.captureAfter('receipt-discard', 'common:actions.back');
});

test('driver with an overdue task', async ({ company, openPhone }) => {
  const stops = [{ expected_codes: ['PK-1', 'PK-2'] }, { expected_codes: [LONG_NAMES.code] }];
  await company.createAcceptedTask({ date: company.getDate(-1), stops });
  const phone = await openPhone(company.driver);
  await phone.capture('driver-tasks-overdue');
  await phone.captureAfter('run-overdue', 'driver:tasks.start');
  await phone.tap('driver:load.title', 'driver:camera.allow');
  await scanCode(phone.page, LONG_NAMES.code);
  await phone.capture('load-check');
});

test('driver who was never asked for the location', async ({ company, openPhone }) => {
  await company.createAcceptedTask();
  const phone = await openPhone(company.driver, { location: null });
  await phone.page.context().clearPermissions();
  await phone.captureAfter('run-location-request', 'driver:tasks.start');
  await phone.captureAfter('location-request', 'driver:run.goToStop');
});

test('driver with permissions denied', async ({ company, openPhone }) => {
  await company.createAcceptedTask({ stops: [{ expected_codes: ['PK-1', 'PK-2'] }, { expected_codes: ['PK-3'] }] });
  const phone = await openPhone(company.driver, { location: null });
  await phone.page.evaluate(() => localStorage.setItem('dropslip.cameraPermission', 'blocked'));
  await phone.captureAfter('run-location-denied', 'driver:tasks.start');
  await phone.captureAfter('load-check-camera-denied', 'driver:load.title');
});

test('sync conflict', async ({ company, openPhone }) => {
  const task = await company.createAcceptedTask();
  const phone = await openPhone(company.driver, { location: null });
  await phone.tap('driver:tasks.start');
  await phone.page.context().setOffline(true);
  await company.dispatcher.send('POST', `/tasks/${task.id}/cancel`);
  await phone.tap('driver:run.goToStop', 'driver:arrive.action', 'common:receiptMode.signature');
  await phone.fill('driver:receipt.receiverName', 'Grace Liu');
  await drawSignature(phone.page);
  await phone.captureAfter('run-completed-offline', 'common:actions.save', 'driver:complete.action');
  await phone.tap('common:actions.done', 'device:tabs.Settings');
  await phone.captureAfter('sync-offline', 'settings:sync.title');
  await phone.page.context().setOffline(false);
  await phone.find('sync:issue.conflictMessage').waitFor();
  await phone.capture('sync-conflict');

  const officePhone = await openPhone(company.dispatcher);
  await officePhone.captureAfter('stop-conflict', 'dispatcher:attention.banner', 'dispatcher:actions.reviewProof');
});

test('former driver', async ({ company, openPhone }) => {
  await company.createAcceptedTask();
  const phone = await openPhone(company.driver, { location: null });
  await phone.tap('driver:tasks.start');
  await phone.page.context().setOffline(true);
  await phone.tap('driver:run.goToStop', 'driver:arrive.action');
  await company.admin.send('PUT', `/members/${company.driver.id}/role`, { role: 'dispatcher' });
  await phone.page.context().setOffline(false);
  await phone.find('sync:roleChanged.show').waitFor();
  await phone.capture('role-changed');
  await phone.captureAfter('sync-role-changed', 'sync:roleChanged.show');
  await phone.captureAfter('sync-role-changed-discard', 'sync:roleChanged.discard');
});
