import { LONG_NAMES, test } from './support';

test('new task', async ({ company, openPhone }) => {
  await company.addCustomer(LONG_NAMES.customer);
  const phone = await openPhone(company.dispatcher);
  await phone.captureAfter('editor-empty', 'dispatcher:list.newTask');
  await phone.captureAfter('editor-invalid', 'editor:task.saveDraft');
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
  await phone.captureAfter('editor-time-picker', 'editor:window.start');
  await phone.tap('common:actions.cancel', 'editor:stop.save');
  await phone.captureSaveStates('editor', 'editor:task.saveChanges');
});

test('draft and duplicate', async ({ company, openPhone }) => {
  const task = await company.createTask({ stops: [{ expected_codes: ['PK-88190'] }, {}, {}] });
  const draft = await company.createTask({ stops: [{}, { lat: null, lng: null }], driver: null, publish: false });
  const phone = await openPhone(company.dispatcher);
  await phone.tapText(draft.ref);
  await phone.capture('editor-draft', { atEnd: true });
  await phone.tap('editor:stops.add', 'customers:customer');
  await phone.page.getByRole('radio').first().click();
  await phone.capture('editor-past-addresses');
  await phone.tap('common:actions.back', 'common:form.discard');
  await phone.captureAfter('editor-delete', 'editor:delete.action');
  await phone.tap('common:actions.delete');
  await phone.tapText(task.ref);
  await phone.captureAfter('editor-duplicate', 'common:actions.more', 'dispatcher:menu.duplicate');
});

test('edit of a task that has changed', async ({ company, openPhone }) => {
  const task = await company.createTask({ stops: 2 });
  const otherDriver = await company.addDriver(LONG_NAMES.driver);
  const phone = await openPhone(company.dispatcher);
  await phone.tapText(task.ref);
  await phone.tap('common:actions.more', 'dispatcher:menu.edit');
  await phone.fill('editor:task.reference', LONG_NAMES.ref);
  await company.admin.send('POST', `/tasks/${task.id}/reassign`, { driver_id: otherDriver.id });
  await phone.captureAfter('editor-conflict', 'editor:task.saveChanges');
});

test('customer records', async ({ company, day, openPhone }) => {
  const phone = await openPhone(company.dispatcher);
  await phone.tap('device:tabs.People');
  await phone.captureLoadStates('customers', () => phone.tap('people:customerRecords.title'));
  await phone.tapText(LONG_NAMES.customer);
  await phone.page.getByText(day.task.stops[0].address).first().waitFor();
  await phone.capture('customer-record');
  await phone.captureSheet('customer-form', 'customers:editCustomer');
  await phone.goBack();
  await phone.search('Harbor Café');
  await phone.find('common:states.noMatches').waitFor();
  await phone.capture('customers-no-match');
  await phone.tap('customers:newCustomer');
  await phone.fill('customers:form.phone', '555 01');
  await phone.captureAfter('customer-form-invalid', 'customers:form.save');
  await phone.fill('customers:form.phone', '');
  await phone.captureAfter('customer-record-empty', 'customers:form.save');
});
