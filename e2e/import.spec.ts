import type { Page } from '@playwright/test';

import { expect, test } from './support';
import { getButton, getVisibleText } from './support/driverApp';

// The bundled address data has the first two houses, and Cole Drive without number 8941.
const KNOWN_ADDRESS = '7717 Everett Street, Arvada';
const OTHER_KNOWN_ADDRESS = '7645 Marshall Street, Arvada';
const STREET_ONLY_ADDRESS = '8941 Cole Drive, Arvada';

async function uploadFile(page: Page, name: string, content: string): Promise<void> {
  await getButton(page, 'Import a file').first().click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose a file').click()]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

function buildCsv(rows: string[][]): string {
  return rows.map((cells) => cells.join(';')).join('\r\n');
}

test('upload, fix a row, confirm a pin and publish, and the driver gets the task', async ({ company, openApp }) => {
  const taskCells = ['N-7', company.getDate(), company.driver.email, 'Signature'];
  const page = await openApp(company.dispatcher);
  await uploadFile(
    page,
    'monday.csv',
    buildCsv([
      ['Route', 'Date', 'Driver', 'Receipt', 'Customer', 'Address', 'Phone'],
      [...taskCells, 'Ridge Dental', KNOWN_ADDRESS, '303 555 0111'],
      [...taskCells, 'Oak Hardware', OTHER_KNOWN_ADDRESS, '555 01'],
      [...taskCells, 'Harbor Café', STREET_ONLY_ADDRESS, ''],
    ]),
  );
  await expect(getVisibleText(page, 'Fix or skip row 3 to publish')).toBeVisible();

  await getButton(page, /Row 3 · Oak Hardware/).click();
  await page.getByLabel('Contact phone').fill('303 555 0112');
  await getButton(page, 'Save').click();
  await getButton(page, /Row 4 · Harbor Café/).click();
  await getButton(page, 'Confirm pin').click();
  await getButton(page, 'Publish 1 task').click();

  await expect(getVisibleText(page, '1 task published')).toBeVisible();
  const driverPage = await openApp(company.driver);
  await expect(getVisibleText(driverPage, 'N-7')).toBeVisible();
  await expect(getButton(driverPage, /^Accept/)).toBeVisible();
});

test('a file with no date, receipt or driver is asked for each once', async ({ company, openApp }) => {
  const page = await openApp(company.dispatcher);
  await uploadFile(
    page,
    'orders.csv',
    buildCsv([
      ['Shipping Name', 'Shipping Address1'],
      ['Kim Park', KNOWN_ADDRESS],
      ['Ira Bell', OTHER_KNOWN_ADDRESS],
    ]),
  );

  await getButton(page, /^Delivery date/).click();
  await page.getByTestId('date-time-input').fill(company.getDate(1));
  await getButton(page, 'Done').click();
  await page.getByRole('checkbox', { name: 'Signature' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Assign a driver to orders').click();
  await page.getByRole('radio', { name: /Sam Okafor/ }).click();
  await getButton(page, 'Publish 1 task').click();
  await getButton(page, 'See the task').click();

  await expect(getVisibleText(page, 'orders')).toBeVisible();
});

test('a large file is checked by the worker and reaches its review', async ({ company, openApp }) => {
  const rows = Array.from({ length: 600 }, (_, index) => [company.getDate(), 'Code', `Guest ${index}`, KNOWN_ADDRESS]);
  const page = await openApp(company.dispatcher);

  await uploadFile(page, 'event.csv', buildCsv([['Date', 'Receipt', 'Name', 'Address'], ...rows]));

  await expect(getVisibleText(page, '600 stops in 2 tasks')).toBeVisible({ timeout: 90_000 });
  await expect(getVisibleText(page, 'event (2)')).toBeVisible();
});

test('a file that is not a spreadsheet is refused in plain words', async ({ company, openApp }) => {
  const page = await openApp(company.dispatcher);

  await uploadFile(page, 'invoice.csv', '%PDF-1.7');

  await expect(page.getByRole('alert')).toContainText('This isn’t a spreadsheet');
});
