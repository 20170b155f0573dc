import type { Page } from '@playwright/test';

import { createEmailAddress, expect, listEmails, test } from './support';

async function openMember(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'People' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

test('an admin invites a user who is linked to a customer', async ({ company, openApp }) => {
  const email = createEmailAddress();
  const page = await openApp(company.admin);
  await page.getByRole('tab', { name: 'People' }).click();
  await page.getByRole('button', { name: 'Invite', exact: true }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Lena Marsh');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('radio', { name: /Customer Follows/ }).click();
  await page.getByRole('button', { name: 'Customer, Choose' }).click();
  await page.getByRole('radio', { name: 'Corner Pharmacy' }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByRole('button', { name: 'Lena Marsh Customer · Corner Pharmacy Invited' })).toBeVisible();
  await expect.poll(() => listEmails(email), { timeout: 60_000 }).toHaveLength(1);
});

test("a role change replaces the member's open screens", async ({ company, openApp }) => {
  const [adminPage, driverPage] = await Promise.all([openApp(company.admin), openApp(company.driver)]);
  await expect(driverPage.getByRole('tab', { name: 'History' })).toBeVisible();
  await openMember(adminPage, 'Sam Okafor');

  await adminPage.getByRole('button', { name: 'Change role' }).click();
  await adminPage.getByRole('radio', { name: /Dispatcher Plans/ }).click();
  await adminPage.getByRole('button', { name: 'Save' }).click();

  await expect(driverPage.getByRole('tab', { name: 'People' })).toBeVisible();
});

test('an admin sees the open tasks of a driver, then deactivates them', async ({ company, openApp }) => {
  const task = await company.createAcceptedTask();
  const page = await openApp(company.admin);
  await openMember(page, 'Sam Okafor');

  await page.getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByRole('dialog').getByText(task.ref)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();

  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  await expect(company.driver.send('GET', '/me')).rejects.toThrow('answered 401');
});
