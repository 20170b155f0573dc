import type { Page } from '@playwright/test';

import { createEmailAddress, expect, readSignInCode, test, TestCompany } from './support';

async function signIn(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await readSignInCode(email));
}

test('an e-mailed code opens the home screen of the role', async ({ company, openApp }) => {
  const page = await openApp(null);

  await signIn(page, company.dispatcher.email);

  await expect(page.getByRole('tab', { name: 'People' })).toBeVisible();
});

test('an address with no membership gets in once it is invited', async ({ company, openApp }) => {
  const email = createEmailAddress();
  const page = await openApp(null);
  await signIn(page, email);
  await expect(page.getByText('Ask your company for an invitation')).toBeVisible();

  await company.admin.send('POST', '/members/invite', { email, role: 'driver' });
  await page.getByRole('button', { name: 'Check again' }).click();
  await page.getByRole('button', { name: /Riverton Couriers/ }).click();

  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
});

test('a member of two companies chooses one, and switches in Settings', async ({ company, openApp }) => {
  const otherCompany = await TestCompany.create('Harbor Freight');
  await otherCompany.addMember('driver', 'Dana Reyes', { email: company.dispatcher.email });
  const page = await openApp(null);
  await signIn(page, company.dispatcher.email);
  await page.getByRole('button', { name: /Riverton Couriers/ }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Switch company/ }).click();
  await page.getByRole('button', { name: /Harbor Freight/ }).click();

  await expect(page.getByRole('tab', { name: 'History' })).toBeVisible();
});
