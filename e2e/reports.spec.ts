import { readFile } from 'node:fs/promises';

import { expect, test } from './support';

test('the report counts a delivered and a failed stop', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 2 });
  await company.driver.deliver(task.stops[0]!);
  await company.driver.fail(task.stops[1]!);
  const page = await openApp(company.dispatcher);

  await page.getByRole('tab', { name: 'Reports' }).click();

  await expect(page.getByText('1 of 2 delivered')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Recipient absent' })).toBeVisible();
});

test('the export opens the share sheet with the stops', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask({ stops: 1 });
  await company.driver.deliver(task.stops[0]!, { receiver_name: 'Grace Liu' });
  const page = await openApp(company.dispatcher);
  await page.getByRole('tab', { name: 'Reports' }).click();

  await page.getByRole('button', { name: 'Export stops' }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByText('CSV file').click()]);

  expect(await readFile(await download.path(), 'utf8')).toContain('Grace Liu');
});
