import { LONG_NAMES, test } from './support';

test('new task', async ({ company, openPhone }) => {
  await company.addCustomer(LONG_NAMES.customer);
  const phone = await openPhone(company.dispatcher);
  await phone.captureAfter('editor-empty', 'dispatcher:list.newTask');
  await phone.captureSheet('editor-driver', 'editor:driver.label');
  await phone.captureAfter('editor-stop', 'editor:stops.add');
  await phone.captureAfter('editor-stop-invalid', 'editor:stop.save');
  await phone.captureAfter('editor-customer', 'customers:customer');
  await phone.tapText(LONG_NAMES.customer);
  await phone.fill('editor:address.label', 'Nowhere Lane');
  await phone.find('editor:address.noMatch').waitFor();
  await phone.capture('editor-address-unmatched');
  await phone.fill('editor:address.label', '8941 Cole Drive, Arvada');
  await phone.find('editor:address.precision.street').waitFor();
  await phone.capture('editor-address-suggestions');
  await phone.captureAfter('editor-pin', 'editor:address.precision.street');
  await phone.captureAfter('editor-discard', 'common:actions.back');
});

test('edit task', async ({ company, day, openPhone }) => {
  const phone = await openPhone(company.dispatcher);
  await phone.tapText(day.task.ref);
  await phone.captureAfter('editor', 'common:actions.more', 'dispatcher:menu.edit');
  await phone.capture('editor-end', { atEnd: true });
  await phone.captureAfter('editor-stop-menu', 'editor:stops.menu');
  await phone.captureSheet('editor-stop-position', 'editor:stops.moveToPosition');
  await phone.tapText(day.task.stops[4].address);
  await phone.fill('editor:codes.label', LONG_NAMES.code);
  await phone.captureAfter('editor-stop-filled', 'editor:codes.add');
  await phone.capture('editor-stop-end', { atEnd: true });
  await phone.tap('editor:stop.save');
  await phone.captureSaveStates('editor', 'editor:task.saveChanges');
});

test('customer records', async ({ company, day, openPhone }) => {
  const phone = await openPhone(company.dispatcher);
  await phone.tap('device:tabs.People');
  await phone.captureLoadStates('customers', () => phone.tap('people:customerRecords.title'));
  await phone.tapText(LONG_NAMES.customer);
  await phone.page.getByText(day.task.stops[0].address).first().waitFor();
  await phone.capture('customer-record');
  await phone.captureSheet('customer-form', 'customers:editCustomer');
});
