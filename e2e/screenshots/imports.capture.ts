import { LONG_NAMES, test } from './support';
import type { Phone } from './support/phone';

/** Enough rows that the worker, not the request, checks them, and takes several seconds. */
const LARGE_ROW_COUNT = 2000;
const CHECK_TIMEOUT_MS = 120_000;

async function uploadFile(phone: Phone, rows: string[][]): Promise<void> {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap('imports:start.chooseFile')]);
  const buffer = Buffer.from(rows.map((cells) => cells.join(';')).join('\n'));
  await chooser.setFiles({ name: 'northwest-metro-orders-for-tuesday.csv', mimeType: 'text/csv', buffer });
}

test('import questions', async ({ company, openPhone }) => {
  const phone = await openPhone(company.dispatcher);
  await phone.captureAfter('import', 'dispatcher:list.import');
  await uploadFile(phone, [['%PDF-1.7']]);
  await phone.capture('import-refused');
  await uploadFile(phone, [
    ['Name', 'Address'],
    ['Kim Park', '7717 Everett Street, Arvada'],
  ]);
  await phone.capture('import-questions');
  await phone.goBack();
  await phone.capture('import-recent');
  await uploadFile(phone, [
    ['Name', 'Drop'],
    ['Kim Park', 'The blue house'],
  ]);
  await phone.capture('import-address-column');
  await phone.captureAfter('import-discard', 'imports:discard.action');
});

test('import progress', async ({ company, openPhone }) => {
  const rows = Array.from({ length: LARGE_ROW_COUNT }, (_, index) => [
    `R-${index % 20}`,
    company.getDate(),
    'Signature',
    `Customer ${index}`,
    `${index} Everett Street, Arvada`,
  ]);
  const phone = await openPhone(company.dispatcher);
  await phone.tap('dispatcher:list.import');
  await phone.network.setMode('hold');
  await uploadFile(phone, [['Route', 'Date', 'Receipt', 'Customer', 'Address'], ...rows]);
  await phone.capture('import-uploading');
  await phone.network.setMode('pass');
  await phone.find('imports:progress.checking').waitFor();
  await phone.network.setMode('hold');
  await phone.capture('import-progress');
  await phone.network.setMode('pass');
  await phone.find('imports:bulk.acceptPins.action').waitFor({ timeout: CHECK_TIMEOUT_MS });
  await phone.capture('import-review-large');
  await phone.captureAfter('import-accept-pins', 'imports:bulk.acceptPins.action');
  await phone.captureAfter('import-unassigned', 'imports:bulk.acceptPins.action');
});

test('import review', async ({ company, openPhone }) => {
  const taskCells = [LONG_NAMES.ref, company.getDate(), company.driver.email, 'Signature', '12 kg'];
  const phone = await openPhone(company.dispatcher);
  await phone.tap('dispatcher:list.import');
  await uploadFile(phone, [
    ['Route', 'Date', 'Driver', 'Receipt', 'Weight', 'Customer', 'Address', 'Phone'],
    [...taskCells, 'Ridge Dental', '7717 Everett Street, Arvada', '303 555 0111'],
    [...taskCells, LONG_NAMES.customer, '7645 Marshall Street, Arvada', '555 01'],
    [...taskCells, 'Harbor Café', '8941 Cole Drive, Arvada', ''],
  ]);
  await phone.capture('import-review');
  await phone.captureAfter('import-columns', 'imports:columns.matched');
  await phone.captureSheet('import-column-picker', 'imports:columns.notUsed');
  await phone.goBack();
  await phone.captureAfter('import-options', 'imports:grouping.task_ref');
  await phone.goBack();
  await phone.tapText(LONG_NAMES.customer);
  await phone.capture('import-row');
  await phone.tap('imports:row.skip');
  await phone.tapText('Harbor Café');
  await phone.capture('import-row-pin');
  await phone.captureAfter('import-row-task', 'imports:row.task');
  await phone.captureAfter('import-new-task', 'imports:task.new');
  await phone.goBack();
  await phone.captureAfter('import-tasks', 'imports:row.confirmPin');
  await phone.captureAfter('import-skipped', 'imports:review.tabs.skipped');
  await phone.tap('imports:review.tabs.tasks');
  await phone.tapText(LONG_NAMES.ref);
  await phone.capture('import-task');
  await phone.goBack();
  await phone.captureSaveStates('import', 'imports:commit.publish');
  await phone.captureAfter('import-published', 'imports:commit.publish');
});
