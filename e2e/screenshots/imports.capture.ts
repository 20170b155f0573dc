import { LONG_NAMES, test } from './support';
import type { Phone } from './support/phone';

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
  await phone.goBack();
  await phone.captureAfter('import-options', 'imports:grouping.task_ref');
  await phone.goBack();
  await phone.tapText(LONG_NAMES.customer);
  await phone.capture('import-row');
  await phone.tap('imports:row.skip');
  await phone.tapText('Harbor Café');
  await phone.capture('import-row-pin');
  await phone.captureAfter('import-tasks', 'imports:row.confirmPin');
  await phone.tapText(LONG_NAMES.ref);
  await phone.capture('import-task');
  await phone.goBack();
  await phone.captureSaveStates('import', 'imports:commit.publish');
  await phone.captureAfter('import-published', 'imports:commit.publish');
});
