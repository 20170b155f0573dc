/** The driver's screens after the office has changed a stop or a task, and after the server has failed. */
import { drawSignature } from '../support/driverApp';
import { moveStop } from '../support/office';
import { LONG_NAMES, test } from './support';

test.beforeEach(({ company }) => company.driver.send('PATCH', '/me', { push_enabled: false }));

test('driver whose arrived stop is moved', async ({ company, openPhone }) => {
  const { stops } = await company.createAcceptedTask({ stops: [{ recipient_name: LONG_NAMES.recipient }, {}] });
  await company.driver.arrive(stops[0]);
  const phone = await openPhone(company.driver);
  await phone.tap('driver:tasks.continue', 'driver:run.continueDelivery');
  await phone.capture('execution-one-mode');
  await moveStop(company, stops[0]);
  await phone.find('driver:interrupted.noProof').waitFor();
  await phone.capture('stop-interrupted');
  await phone.tap('common:receiptMode.signature', 'driver:receipt.useName');
  await drawSignature(phone.page);
  await phone.capture('receipt-interrupted');
  await phone.tap('common:actions.save');
  await phone.find('driver:interrupted.proofSaved').waitFor();
  await phone.capture('stop-interrupted-signed');
  await phone.captureAfter('run-sent-to-office', 'driver:closed.backToRun');
});

test('driver whose underway stop is moved', async ({ company, openPhone }) => {
  const { stops } = await company.createAcceptedTask({ stops: 2 });
  await company.driver.goToStop(stops[0]);
  const phone = await openPhone(company.driver);
  await phone.tap('driver:tasks.continue');
  await phone.tapText('Harbor Café');
  await phone.capture('execution-underway');
  await moveStop(company, stops[0]);
  await phone.find('driver:closed.removedTitle').waitFor();
  await phone.capture('stop-closed');
});

test('driver whose task is cancelled', async ({ company, openPhone }) => {
  const task = await company.createAcceptedTask();
  const phone = await openPhone(company.driver);
  await phone.tap('driver:tasks.start');
  await company.dispatcher.send('POST', `/tasks/${task.id}/cancel`);
  await phone.find('driver:closed.taskTitle').waitFor();
  await phone.capture('task-closed');
  await phone.captureAfter('history-cancelled', 'driver:closed.backToTasks', 'device:tabs.History');
  await phone.captureAfter('past-task-cancelled', 'common:status.cancelled');
});

test('driver whose updates fail', async ({ company, openPhone }) => {
  await company.createAcceptedTask({ stops: 2 });
  const phone = await openPhone(company.driver);
  await phone.tap('driver:tasks.start');
  await phone.waitUntilSettled();
  await phone.network.setMode('fail');
  await phone.captureAfter('run-retrying', 'driver:run.goToStop');
  await phone.captureAfter('sync-retrying', 'sync:waiting');
  await phone.page.route('**/events/*', (route) =>
    route.fulfill({ status: 422, json: { error_code: 'invalid_request', message: '', field_errors: [] } }),
  );
  await phone.network.setMode('pass');
  await phone.tap('sync:status.sendNow');
  await phone.find('sync:issue.discard').waitFor();
  await phone.capture('sync-refused');
  await phone.captureAfter('sync-discard', 'sync:issue.discard');
});
